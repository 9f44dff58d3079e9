import { ImportRefusal } from '@tertius/core/import';
import { AppError } from '../errors';
import type { DocumentWorkers } from './workers';

/** Reads a Word file and stores nothing. The device makes the sermon, as it does from text. */
export async function importWord(workers: DocumentWorkers, file: unknown) {
  if (!(file instanceof Uint8Array)) {
    throw new AppError(415, 'invalid_request', 'Send the .docx file itself as the body.');
  }
  const reading = await workers.run('readWord', file);
  if ('manuscript' in reading) return reading;
  const { code, message } = new ImportRefusal(reading.refusal);
  throw new AppError(422, code, message);
}

import { MIME_TYPES } from '@tertius/core/export';
import { decodeText, kindOfFile, readText, titleOfFile, toSermon } from '@tertius/core/import';
import { manuscriptSchema } from '@tertius/core/schemas';
import { newId } from '@/lib/ids';
import type { Api } from '@/services/api';
import { pickFile } from '@/services/files/pickFile';
import type { PickedFile } from '@/services/files/types';

const UPLOAD_TIME_LIMIT_MS = 120_000;

async function readManuscript(api: Api, { name, bytes }: PickedFile): Promise<string> {
  if (kindOfFile(name, bytes) === 'text') return readText(decodeText(bytes));
  const { manuscript } = await api.json('POST', '/import/word', {
    body: bytes,
    contentType: MIME_TYPES.docx,
    schema: manuscriptSchema,
    timeoutMs: UPLOAD_TIME_LIMIT_MS,
  });
  return manuscript;
}

/** Asks for a file, and gives the change that makes it a sermon. Null if none is chosen. */
export async function sermonFromFile(api: Api) {
  const file = await pickFile();
  return file && toSermon(await readManuscript(api, file), titleOfFile(file.name), newId);
}

export const sermonFromText = (text: string) => toSermon(readText(text), '', newId);

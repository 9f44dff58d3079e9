import { fileNameFor, hasSomethingToExport, MIME_TYPES } from '@tertius/core/export';
import { MESSAGES, type ExportRequest } from '@tertius/core/schemas';
import { nanoid } from 'nanoid';
import { saveExportRecord } from '../../models/exportRecords';
import type { Deps } from '../deps';
import { AppError } from '../errors';
import { getSermon } from '../library/sermons';
import type { DocumentWorkers } from './workers';

/** Builds the file in memory and records the export. The file itself is never stored. */
export async function exportSermon(
  deps: Deps,
  workers: DocumentWorkers,
  userId: string,
  request: ExportRequest,
) {
  const { sermonId, format, content, paper } = request;
  const doc = await getSermon(deps, userId, sermonId);
  if (!hasSomethingToExport(doc))
    throw new AppError(422, 'nothing_to_export', MESSAGES.nothingToExport);

  const bytes = await workers.run('writeFile', { doc, format, content, paper });
  const createdAt = deps.clock.now().toISOString();
  await saveExportRecord(deps.db, {
    id: nanoid(),
    userId,
    sermonId,
    format: request.share ? 'share' : format,
    content,
    createdAt,
  });
  return {
    name: fileNameFor(doc.sermon.title, format, content),
    type: format === 'txt' ? `${MIME_TYPES.txt}; charset=utf-8` : MIME_TYPES[format],
    bytes: Buffer.from(bytes),
  };
}

import {
  buildDocument,
  fileNameFor,
  hasSomethingToExport,
  MIME_TYPES,
  paperFor,
  toPlainText,
} from '@tertius/core/export';
import type { ExportContent, ExportFormat, ExportRequest, FileFormat } from '@tertius/core/schemas';
import { setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import type { Api } from '@/services/api';
import { shareFile } from '@/services/files';
import type { Library } from '@/services/library/Library';

interface ExportChoice {
  sermonId: string;
  choice: ExportFormat;
  content: ExportContent;
  online: boolean;
  signal: AbortSignal;
}

function formatOf({ choice, online }: ExportChoice): FileFormat {
  if (choice === 'share') return online ? 'pdf' : 'txt';
  return choice === 'clipboard' ? 'txt' : choice;
}

/** Carries out one choice. Whichever side builds the document records the export. */
export async function exportSermon(
  library: Library,
  api: Api,
  request: ExportChoice,
): Promise<'done' | 'empty'> {
  const { sermonId, choice, content, signal } = request;
  library.flush();
  const doc = await library.readSermon(sermonId);
  if (!doc || !hasSomethingToExport(doc)) return 'empty';

  const format = formatOf(request);
  const share = choice === 'share';
  const file = {
    name: fileNameFor(doc.sermon.title, format, content),
    mimeType: MIME_TYPES[format],
    toSend: share,
  };

  if (format !== 'txt') {
    // The server builds from its own copy, which must first have the last keystroke.
    await library.sync();
    const paper = paperFor(getLocales()[0].regionCode);
    const body: ExportRequest = { sermonId, format, content, paper, share };
    const bytes = await api.bytes('POST', '/export', { body, signal });
    await shareFile({ ...file, content: bytes });
    return 'done';
  }

  const text = toPlainText(await buildDocument(doc, content));
  if (choice !== 'clipboard') await shareFile({ ...file, content: text });
  else if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  try {
    library.apply({ type: 'export.record', sermonId, format: choice, content });
  } catch {
    // The export itself succeeded, and the library's status reports the storage failure.
  }
  return 'done';
}

export { buildDocument, hasSomethingToExport } from './buildDocument';
export { parseDetails } from './details';
export { fileNameFor, MIME_TYPES, paperFor } from './files';
export { convertBodyToPlainText, toPlainText } from './plainText';
export type { Paragraph, ParagraphStyle, Run, SermonDocument } from './types';
export { WORDING } from './wording';

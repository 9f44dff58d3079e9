export {
  loadBook,
  loadChapter,
  loadPassage,
  loadVerses,
  type Chapter,
  type ChapterVerse,
} from './bible';
export { BOOKS, findBook, verseCount, type Book } from './books';
export { citedName, formatReference, formatReferences } from './format';
export { checkQuotations } from './quotations/checkQuotations';
export { countVerses, overlaps, referenceTo } from './ranges';
export { findReferences } from './references/findReferences';
export { parseReference, passagesOf, type ParsedReference } from './references/parseReference';
export { readStartingPassage } from './references/startingPassage';
export { findMatches, searchBible } from './search';
export type { BibleVerse, FoundReference, ScriptureCheck, TextRange } from './types';
export type { ComparedPart } from './mending/compare';
export { reviewQuotation, type Review } from './mending/reviewQuotation';
export { createRunSplitter, type Run } from './quotations/runs';

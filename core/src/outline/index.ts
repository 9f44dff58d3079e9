export { getKindOrdinal } from './getKindOrdinal';
export { outlineOf, pairNotes, withNote, type OutlineEntry } from './outlineOf';
export { minutesBehind } from './pace';

export { outlineOf, pairNotes, type OutlineEntry } from './outlineOf';
export { minutesBehind } from './pace';

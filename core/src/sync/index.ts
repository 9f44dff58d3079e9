export { applyChange, isSermonChange } from './applyChange';
export type { Merge } from './merge';
export { applyDraft, applyOutline, draftOf } from './applyDraft';
export { correctTime } from './clock';
export { mergeSermonRows, mergeThreadRows } from './pulledRows';
export { continuesTyping } from './typing';

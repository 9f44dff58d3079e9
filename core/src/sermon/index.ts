export { copyOf } from './copy';
export { estimateMinutes, isOffTarget, sermonWords, WORDS_PER_MINUTE } from './length';
export { liveDoc, liveSections } from './live';

export { parseProse } from './parseProse';
export { findPrompts } from './prompts';
export { splitSpans } from './splitSpans';
export { BULLET, textOf, type Block, type Span } from './types';

export { parseProse } from "./parseProse";
export { findPrompts } from "./prompts";
export { splitSpans } from "./splitSpans";
export { BULLET, type Block, type BlockShape, type Span } from "./types";

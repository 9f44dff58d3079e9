export { compareTexts, type ComparedRow, type Stretch } from './compareTexts';
export { tintsOf, type Tint } from './tints';

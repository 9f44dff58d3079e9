export { compareTexts, type ComparedRow, type Stretch } from './compareTexts';

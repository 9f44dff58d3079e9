export { compareTexts, type Stretch } from './compareTexts';

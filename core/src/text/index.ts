export { cleanText } from './clean';
export { fingerprint } from './fingerprint';
export { countCharacters, countWords, shorten } from './measure';

export { outlineOf, type OutlineEntry } from './outlineOf';

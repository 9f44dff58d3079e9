// A thread does not inherit the TypeScript loader, so its first file is JavaScript.
import { register } from 'tsx/esm/api';

register();

export const { readWord, writeFile } = await import('./tasks');

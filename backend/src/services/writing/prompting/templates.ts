import { readFileSync } from 'node:fs';

const cache = new Map<string, string>();

/** A file of the prompts folder. Each %name% is filled from `values`, or with the file so named. */
export function template(name: string, values: Record<string, string | number> = {}): string {
  const text =
    cache.get(name) ??
    readFileSync(new URL(`../prompts/${name}.md`, import.meta.url), 'utf8').trim();
  cache.set(name, text);
  return text.replace(/%(\w+)%/g, (_, field: string) => String(values[field] ?? template(field)));
}

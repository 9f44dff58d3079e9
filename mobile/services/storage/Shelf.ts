import type { z } from 'zod';
import { readJson } from './readJson';
import type { KeyValueStore } from './types';

/**
 * Values that never change once written, one key each. Two tabs can then add and remove at the
 * same moment without either writing over the other.
 */
export class Shelf<Value> {
  private parsed = new Map<string, Value>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** In order of name. A value that cannot be read is passed over, and left where it is. */
  entries(): [name: string, value: Value][] {
    const found = new Map<string, Value>();
    for (const key of this.store.getAllKeys().sort()) {
      if (!key.startsWith(this.prefix)) continue;
      const name = key.slice(this.prefix.length);
      const value = this.parsed.get(name) ?? readJson(this.schema, this.store.getString(key) ?? '');
      if (value !== undefined) found.set(name, value);
    }
    this.parsed = found;
    return [...found];
  }

  put(name: string, value: Value): void {
    this.store.set(this.prefix + name, JSON.stringify(value));
    this.parsed.set(name, value);
  }

  remove(name: string): void {
    this.store.remove(this.prefix + name);
  }
}

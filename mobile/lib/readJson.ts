import type { ZodType } from 'zod';

/** Gives nothing unless the text is JSON of the schema's shape. */
export function readJson<Value>(text: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

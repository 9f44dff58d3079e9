import type { z } from 'zod';

/** What a stored text holds, or undefined when it is damaged or of another shape. */
export function readJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

import { z } from 'zod';

/**
 * The JSON Schema for a server to enforce. It requires every field, even those that we can do
 * without, and leaves out the keywords that a strict server would refuse.
 */
export function replySchema(reply: z.ZodType): Record<string, unknown> {
  const schema = z.toJSONSchema(reply, { override: ({ jsonSchema }) => delete jsonSchema.default });
  delete schema.$schema;
  return schema;
}

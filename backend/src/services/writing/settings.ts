import { z } from 'zod';

const wholeNumber = (min: number, max: number) => {
  const error = `Give a whole number from ${min} to ${max}.`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

/** Reads the AI_* environment variables. */
export const aiSettings = z
  .object({
    AI_BASE_URL: z.url({
      protocol: /^https?$/,
      error: 'Give the address of a Chat Completions server, such as http://127.0.0.1:8080/v1.',
    }),
    AI_MODEL: z.string({ error: 'Name a model on that server.' }).trim().min(1),
    AI_API_KEY: z.string().trim().optional(),
    AI_CONCURRENCY: wholeNumber(1, 64).default(16),
    AI_TIMEOUT_SECONDS: z.coerce
      .number({ error: 'Give a number of seconds, up to 3600.' })
      .positive()
      .max(3600)
      .default(60),
    AI_CONTEXT_TOKENS: wholeNumber(8_192, 2_000_000).default(32_768),
    AI_TOKEN_LIMIT_FIELD: z.enum(['max_tokens', 'max_completion_tokens']).default('max_tokens'),
    AI_RESPONSE_FORMAT: z.enum(['json_schema', 'json_object', 'none']).default('json_schema'),
  })
  .transform((env) => ({
    baseUrl: env.AI_BASE_URL,
    model: env.AI_MODEL,
    apiKey: env.AI_API_KEY,
    concurrency: env.AI_CONCURRENCY,
    timeoutSeconds: env.AI_TIMEOUT_SECONDS,
    contextTokens: env.AI_CONTEXT_TOKENS,
    tokenLimitField: env.AI_TOKEN_LIMIT_FIELD,
    responseFormat: env.AI_RESPONSE_FORMAT,
  }));

export type AiSettings = z.output<typeof aiSettings>;

/** The settings that shape drafting, whichever model is behind it. */
export type WritingSettings = Pick<AiSettings, 'concurrency' | 'timeoutSeconds' | 'contextTokens'>;

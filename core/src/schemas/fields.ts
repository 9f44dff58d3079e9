import { z } from 'zod';
import { cleanText, countCharacters } from '../text';
import { LIMITS } from './limits';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Use a nanoid.');

export const timeSchema = z.iso.datetime({ offset: true });

/** Text from a person: cleaned, then held to a limit in code points. */
export function textSchema(limit: number) {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCharacters(text) <= limit, {
      error: () => `Keep this to ${limit.toLocaleString('en-US')} characters.`,
    })
    .meta({ maxLength: limit });
}

export const lengthSchema = z
  .int()
  .min(LIMITS.minMinutes)
  .max(LIMITS.maxMinutes)
  .multipleOf(LIMITS.stepMinutes);

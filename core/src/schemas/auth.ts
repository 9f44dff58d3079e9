import { z } from 'zod';
import { cleanText, countCharacters } from '../text';
import { userSchema } from './user';

export const PASSWORD = { min: 8, max: 256 } as const;
export const RESET_CODE = { digits: 8, minutes: 30 } as const;

/** Where the system browser returns to a phone after a provider's sign-in page. */
export const APP_SIGN_IN_URL = 'tertius://sign-in';

const INVALID_EMAIL = { error: 'Enter a valid e-mail address.', abort: true };

const typedEmail = z.string().trim().toLowerCase().max(254, INVALID_EMAIL);
const emailSchema = typedEmail
  .regex(z.regexes.html5Email, INVALID_EMAIL)
  .regex(/@.+\...+$/, INVALID_EMAIL);

const passwordSchema = z
  .string()
  .refine(
    (text) => countCharacters(text) >= PASSWORD.min,
    `Use at least ${PASSWORD.min} characters.`,
  )
  .refine(
    (text) => countCharacters(text) <= PASSWORD.max,
    `Use at most ${PASSWORD.max} characters.`,
  );

/** A device whose zone the server doesn't know can still sign in. */
const timeZoneHint = z.string().max(100).nullish().transform(knownTimeZone);

function knownTimeZone(timeZone?: string | null): string | undefined {
  if (!timeZone) return undefined;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const signUpRequestSchema = credentialsSchema.extend({ timeZone: timeZoneHint });
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

/** Looser than sign-up, so that every wrong address or password gets the same answer. */
export const loginRequestSchema = z.object({
  email: typedEmail.overwrite(cleanText),
  password: z.string(),
  timeZone: timeZoneHint,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const forgotPasswordRequestSchema = z.object({ email: emailSchema });

export const resetPasswordRequestSchema = credentialsSchema.extend({
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE.digits}}$`), `Enter the ${RESET_CODE.digits}-digit code.`),
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;

export const providerListSchema = z.object({ providers: z.array(providerSchema) });

export const platformStartRequestSchema = z.object({
  provider: providerSchema,
  returnTo: z.string(),
});
export type PlatformStartRequest = z.infer<typeof platformStartRequestSchema>;

export const platformAttemptSchema = z.object({
  secret: z.string(),
  nonce: z.string(),
  url: z.string().nullable(),
});
export type PlatformAttempt = z.infer<typeof platformAttemptSchema>;

export const platformRequestSchema = z.object({
  provider: providerSchema,
  identityToken: z.string(),
  secret: z.string(),
  /** Apple gives the name to the phone, once, and leaves it out of the token. */
  displayName: z.string().max(200).optional(),
  timeZone: timeZoneHint,
});
export type PlatformRequest = z.infer<typeof platformRequestSchema>;

export const platformSessionSchema = sessionSchema.extend({
  /** A new account was made although a password account has the same address. */
  separateAccount: z.boolean(),
});
export type PlatformSession = z.infer<typeof platformSessionSchema>;

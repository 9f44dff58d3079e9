import { z } from 'zod';
import { aiSettings } from './services/writing/settings';
import { StartupError } from './startupError';

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const origin = z
  .url({ protocol: /^https?$/, error: 'Give an address such as https://tertius.example.org.' })
  .transform((url) => new URL(url).origin);

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Give the addresses of reverse proxies, such as 127.0.0.1 or 10.0.0.0/8.',
});

const serverSettings = z
  .object({
    DATABASE_URL: z
      .string("Give PostgreSQL's address, such as postgres://user:password@localhost/tertius.")
      .regex(/^postgres(ql)?:\/\//),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('Give a number from 0 to 65535.').int().min(0).max(65535).default(4000),
    PUBLIC_URL: origin.optional(),
    CORS_ORIGINS: list.pipe(z.array(origin)),
    TRUSTED_PROXIES: list.pipe(z.array(proxy)),
    REQUESTS_PER_MINUTE: z.coerce
      .number('Give a whole number above 0.')
      .int()
      .min(1)
      .default(60_000),
    LOG_LEVEL: z
      .enum(
        ['silent', 'error', 'warn', 'info', 'debug'],
        'Give silent, error, warn, info or debug.',
      )
      .default('info'),
    SHUTDOWN_GRACE_SECONDS: z.coerce
      .number('Give a number from 0 to 3600.')
      .min(0)
      .max(3600)
      .default(20),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "Give a mail server's address, such as smtps://user:password@mail.example.org.",
    }),
    MAIL_FROM: z.string('Give the sender of mail, such as tertius@example.org.').includes('@'),
    APPLE_CLIENT_IDS: list,
    GOOGLE_CLIENT_IDS: list,
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? `http://localhost:${env.PORT}`,
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
    shutdownGraceSeconds: env.SHUTDOWN_GRACE_SECONDS,
    mail: { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM },
    clientIds: { apple: env.APPLE_CLIENT_IDS, google: env.GOOGLE_CLIENT_IDS },
  }));

export type Config = z.output<typeof serverSettings> & { ai: z.output<typeof aiSettings> };
export type Environment = Record<string, string | undefined>;

/** Reads the settings. A blank one counts as not set, as in a copy of `.env.example`. */
export function readConfig(environment: Environment): Config {
  const env = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  return { ...parse(serverSettings, env), ai: parse(aiSettings, env) };
}

function parse<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  // The values stay out of the message, since addresses hold passwords.
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} is ${env[name] ? 'not valid' : 'not set'}. ${issue.message}`;
  });
  throw new StartupError([...new Set(problems)].join(' '));
}

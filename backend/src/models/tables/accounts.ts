import { LIMITS, type Preaching, type Provider } from '@tertius/core/schemas';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { revision, time } from './columns';

const expiry = () => timestamp({ withTimezone: true }).notNull();

/** An account signs in either with a password or with a provider's subject. */
export const users = pgTable(
  'users',
  {
    id: text().primaryKey(),
    email: text().notNull(),
    passwordHash: text(),
    provider: text().$type<Provider>(),
    subject: text(),
    displayName: text(),
    defaultLengthMin: integer().notNull().default(LIMITS.defaultMinutes),
    timeZone: text().notNull().default('UTC'),
    preaching: jsonb()
      .$type<Preaching>()
      .notNull()
      .default({ convictions: '', style: '', sampleSermonIds: [] }),
    revision: revision().default(0),
    createdAt: time().notNull(),
  },
  (t) => [
    uniqueIndex('one_password_account_an_email')
      .on(t.email)
      .where(sql`password_hash is not null`),
    uniqueIndex('one_account_a_subject').on(t.provider, t.subject),
  ],
);

/** Every row belongs to one account, and goes when the account does. */
export const owner = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted. */
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: expiry(),
  },
  (t) => [index('sessions_by_user').on(t.userId)],
);

export const passwordResets = pgTable('password_resets', {
  userId: owner().primaryKey(),
  codeHash: text().notNull(),
  attempts: integer().notNull(),
  expiresAt: expiry(),
});

/** A platform sign-in that has been started and not yet finished. */
export const signInAttempts = pgTable('sign_in_attempts', {
  nonce: text().primaryKey(),
  returnTo: text().notNull(),
  expiresAt: expiry(),
});

export const throttles = pgTable(
  'throttles',
  {
    subjectHash: text().notNull(),
    action: text().notNull(),
    attempts: integer().notNull(),
    expiresAt: expiry(),
  },
  (t) => [primaryKey({ columns: [t.subjectHash, t.action] })],
);

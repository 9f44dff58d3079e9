import type { Provider, User } from '@tertius/core/schemas';
import { and, eq, isNotNull } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import type { Queryable, Transaction } from './database';
import { users } from './tables/accounts';

export type UserRow = typeof users.$inferSelect;

/** The part of the row that may leave the server. */
export function toUser(row: UserRow): User {
  const { id, email, displayName, defaultLengthMin, timeZone, preaching, createdAt } = row;
  return { id, email, displayName, defaultLengthMin, timeZone, preaching, createdAt };
}

/** Gives nothing if the password address, or the provider's subject, already has an account. */
export async function insertUser(db: Queryable, values: Omit<typeof users.$inferInsert, 'id'>) {
  const [user] = await db
    .insert(users)
    .values({ ...values, id: nanoid() })
    .onConflictDoNothing()
    .returning();
  return user;
}

export async function findPasswordUser(db: Queryable, email: string) {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNotNull(users.passwordHash)));
  return user;
}

export async function findPlatformUser(db: Queryable, provider: Provider, subject: string) {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.provider, provider), eq(users.subject, subject)));
  return user;
}

export async function findUser(db: Queryable, id: string) {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  return user;
}

export async function lockUser(tx: Transaction, id: string) {
  const [user] = await tx.select().from(users).where(eq(users.id, id)).for('no key update');
  return user;
}

export async function updateUser(
  db: Queryable,
  id: string,
  change: Pick<UserRow, 'passwordHash'> | Pick<UserRow, 'timeZone'>,
) {
  await db.update(users).set(change).where(eq(users.id, id));
}

/** Takes every row of the account with it. */
export async function deleteUser(db: Queryable, id: string) {
  const [user] = await db.delete(users).where(eq(users.id, id)).returning();
  return user;
}

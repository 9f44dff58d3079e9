import type { ChangeOf } from '@tertius/core/schemas';
import { eq, sql } from 'drizzle-orm';
import type { LibraryWrite } from './revisions';
import { users } from './tables/accounts';

export async function savePreferences(
  { tx, userId }: LibraryWrite,
  change: ChangeOf<'account.update'>,
): Promise<void> {
  const preaching = sql`${users.preaching} || ${JSON.stringify(change.preaching ?? {})}::jsonb`;
  await tx
    .update(users)
    .set({ defaultLengthMin: change.defaultLengthMin, preaching })
    .where(eq(users.id, userId));
}

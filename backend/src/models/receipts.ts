import type { Outcome } from '@tertius/core/schemas';
import { and, eq } from 'drizzle-orm';
import type { LibraryWrite } from './revisions';
import { receipts } from './tables/sermons';

export async function findReceipt(
  { tx, userId }: LibraryWrite,
  changeId: string,
): Promise<Outcome | undefined> {
  const [row] = await tx
    .select({ outcome: receipts.outcome })
    .from(receipts)
    .where(and(eq(receipts.userId, userId), eq(receipts.id, changeId)));
  return row?.outcome;
}

export async function saveReceipt(
  { tx, userId, now }: LibraryWrite,
  changeId: string,
  outcome: Outcome,
): Promise<void> {
  await tx.insert(receipts).values({ userId, id: changeId, outcome, createdAt: now.toISOString() });
}

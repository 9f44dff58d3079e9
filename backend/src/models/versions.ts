import { createHash } from 'node:crypto';
import type { Section, Version } from '@tertius/core/schemas';
import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from './database';
import type { LibraryWrite } from './revisions';
import { sectionVersions as versions } from './tables/sermons';

export async function keepVersion(
  { tx, userId, revision }: LibraryWrite,
  section: Section,
): Promise<void> {
  const { id: sectionId, body, writtenBy, updatedAt } = section;
  if (body.trim() === '') return;
  const digest = createHash('sha256').update(body).digest('base64url');
  await tx
    .insert(versions)
    .values({ userId, sectionId, digest, body, writtenBy, updatedAt, revision })
    .onConflictDoUpdate({
      target: [versions.userId, versions.sectionId, versions.digest],
      set: { writtenBy, updatedAt, revision },
    });
}

/** The most recently replaced comes first. */
export function listVersions(db: Queryable, userId: string, sectionId: string): Promise<Version[]> {
  return db
    .select({ body: versions.body, writtenBy: versions.writtenBy, updatedAt: versions.updatedAt })
    .from(versions)
    .where(and(eq(versions.userId, userId), eq(versions.sectionId, sectionId)))
    .orderBy(desc(versions.revision));
}

import type { Section, SectionPatch, Version } from '@tertius/core/schemas';
import { correctTime } from '@tertius/core/sync';
import { sermonIdOfSection } from '../../models/sermons';
import { listVersions } from '../../models/versions';
import type { Deps } from '../deps';
import { notFound } from '../errors';
import { changeSermon } from './changeSermon';
import { writeLibrary } from './writeLibrary';

/** A hand edit, by the same rule as sync. It returns the section with whichever text won. */
export function writeSection(
  deps: Deps,
  userId: string,
  sectionId: string,
  patch: SectionPatch,
): Promise<Section> {
  return writeLibrary(deps, userId, async (write) => {
    const sermonId = await sermonIdOfSection(write.tx, userId, sectionId);
    if (!sermonId) throw notFound();
    const { doc, outcome } = await changeSermon(write, {
      type: 'section.write',
      id: sectionId,
      at: correctTime(patch.updatedAt, patch.sentAt, write.now),
      sermonId,
      sectionId,
      body: patch.body,
      base: patch.base,
      source: 'hand',
    });
    const section = doc?.sections.find(({ id }) => id === sectionId);
    if (!section || outcome === 'deleted') throw notFound();
    return section;
  });
}

export async function getVersions(
  deps: Deps,
  userId: string,
  sectionId: string,
): Promise<Version[]> {
  if (!(await sermonIdOfSection(deps.db, userId, sectionId))) throw notFound();
  return listVersions(deps.db, userId, sectionId);
}

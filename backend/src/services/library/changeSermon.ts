import type { SermonChange } from '@tertius/core/schemas';
import { applyChange, type Merge } from '@tertius/core/sync';
import { wasPurged } from '../../models/purge';
import { readSermon } from '../../models/sermons';
import { keepVersion } from '../../models/versions';
import { replaceSermon, type LibraryWrite } from './writeLibrary';

/** Applies one of the preacher's changes by the merge rule. Its time must be on our clock. */
export async function changeSermon(write: LibraryWrite, change: SermonChange): Promise<Merge> {
  const before = await readSermon(write.tx, write.userId, change.sermonId);
  if (!before && (await wasPurged(write, change.sermonId)))
    return { doc: null, outcome: 'deleted' };

  const merge = applyChange(before, change, { userId: write.userId, now: write.now.toISOString() });
  // Without `base`, the author may never have seen the text that the change replaces.
  const coalesceTyping =
    change.type === 'section.write' && change.source === 'hand' && change.base !== undefined;
  if (merge.doc) await replaceSermon(write, before, merge.doc, { coalesceTyping });
  if (merge.loser) await keepVersion(write, merge.loser);
  return merge;
}

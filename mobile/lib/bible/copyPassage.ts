import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences, loadPassage } from '@tertius/core/scripture';
import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../i18n';
import { toast } from '../toast';

/** Copies the verses with their citation, and says whether that worked. */
export async function copyPassage(references: readonly PassageRef[]): Promise<boolean> {
  const copied = await loadPassage(references)
    .then((verses) =>
      setStringAsync(
        `“${verses.map(({ text }) => text).join(' ')}” (${formatReferences(references)}, KJV)`,
      ),
    )
    .catch(() => false);
  if (copied) toast.success(i18n.t('scripture:copied'));
  else toast.error(i18n.t('scripture:copyFailed'));
  return copied;
}

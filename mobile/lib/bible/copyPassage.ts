import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences, loadPassage } from '@tertius/core/scripture';
import { copyToClipboard } from '../copyToClipboard';
import { i18n } from '../i18n';

/** Copies the verses with their citation, and says whether that worked. */
export function copyPassage(references: readonly PassageRef[]): Promise<boolean> {
  const pendingText = loadPassage(references).then(
    (verses) =>
      `“${verses.map(({ text }) => text).join(' ')}” (${formatReferences(references)}, KJV)`,
  );
  return copyToClipboard(pendingText, {
    success: i18n.t('scripture:copied'),
    failure: i18n.t('scripture:copyFailed'),
  });
}

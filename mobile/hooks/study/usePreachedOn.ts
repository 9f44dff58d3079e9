import type { PassageRef } from '@tertius/core/schemas';
import { citedName, overlaps, passagesOf } from '@tertius/core/scripture';
import { useIsFocused } from 'expo-router';
import { useSermons } from '@/hooks/library';

/** The written sermons, newest first, whose text shares a verse with these passages. */
export function usePreachedOn(references: readonly PassageRef[]) {
  const { data: sermons = [] } = useSermons({ subscribed: useIsFocused() });
  return sermons.filter(
    ({ passages, status, deletedAt }) =>
      deletedAt === null &&
      status !== 'drafting' &&
      references.some(
        // The name alone rules out most of a large library, without parsing it.
        (wanted) =>
          passages?.includes(citedName(wanted.book)) &&
          passagesOf(passages).some((own) => overlaps(own, wanted)),
      ),
  );
}

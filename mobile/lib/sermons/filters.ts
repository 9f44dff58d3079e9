import { LIMITS, type SermonSummary } from '@tertius/core/schemas';
import { differenceInDays } from 'date-fns/differenceInDays';

export const FILTERS = ['all', 'drafting', 'ready', 'archived', 'deleted'] as const;
export type Filter = (typeof FILTERS)[number];

export const daysToRestore = (deletedAt: string) =>
  LIMITS.deletedDays - Math.max(0, differenceInDays(new Date(), deletedAt));

/** The archive stays out of "all" until it is searched: old sermons are what a search is for. */
export function filterSermons(
  sermons: readonly SermonSummary[],
  filter: Filter,
  searching = false,
) {
  return sermons.filter(({ status, deletedAt }) => {
    if (deletedAt !== null) return filter === 'deleted' && daysToRestore(deletedAt) > 0;
    return filter === 'all' ? searching || status !== 'archived' : status === filter;
  });
}

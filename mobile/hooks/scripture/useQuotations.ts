import { keepPreviousData, queryOptions, useQuery } from '@tanstack/react-query';
import {
  checkQuotations,
  passagesOf,
  reviewQuotation,
  type Run,
  type ScriptureCheck,
} from '@tertius/core/scripture';
import { queryKeys } from '@/lib/queryKeys';
import { BUNDLED_QUERY } from './bundledQuery';

/** One check, with the text that its offsets point into and where that text starts in the whole. */
export interface Finding {
  start: number;
  text: string;
  check: ScriptureCheck;
  checks: readonly ScriptureCheck[];
}

export const quotationsQuery = ({ text, earlier }: Omit<Run, 'start'>, passages?: string | null) =>
  queryOptions({
    ...BUNDLED_QUERY,
    queryKey: queryKeys.feature('scripture', 'checks', text, passages, earlier),
    queryFn: async () => ({
      text,
      checks: await checkQuotations(text, passagesOf(passages), earlier),
    }),
  });

/** While changed text is being checked, `data` is still the last result, with the text that it was for. */
export const useQuotations = (...subject: Parameters<typeof quotationsQuery>) =>
  useQuery({ ...quotationsQuery(...subject), placeholderData: keepPreviousData });

export const useReview = ({ text, check, checks }: Finding) =>
  useQuery({
    ...BUNDLED_QUERY,
    queryKey: queryKeys.feature('scripture', 'review', text, check),
    queryFn: () => reviewQuotation(text, check, checks),
  });

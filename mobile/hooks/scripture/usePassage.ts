import { useQuery } from '@tanstack/react-query';
import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences, loadPassage } from '@tertius/core/scripture';
import { queryKeys } from '@/lib/queryKeys';
import { BUNDLED_QUERY } from './bundledQuery';

export const usePassage = (references: readonly PassageRef[]) =>
  useQuery({
    ...BUNDLED_QUERY,
    queryKey: queryKeys.feature('scripture', 'passage', formatReferences(references)),
    queryFn: () => loadPassage(references),
  });

import { LIMITS } from '@tertius/core/schemas';
import { isFuture } from 'date-fns/isFuture';
import { useAccount } from '@/hooks/library';

/** Today's remaining requests, as of the last sync. */
export function useRequestsLeft(): number {
  const { usage } = useAccount();
  const used = usage && isFuture(usage.resetsAt) ? usage.aiRequests : 0;
  return Math.max(LIMITS.dailyRequests - used, 0);
}

import { useLayoutEffect } from 'react';
import { addForegroundListener } from '@/lib/addForegroundListener';
import { delivery } from '@/stores/preaching';

/** Opens `sermonId` on mount and on each return to the foreground, which resets expired progress. */
export function useOpenDelivery(sermonId: string) {
  useLayoutEffect(() => {
    delivery.open(sermonId);
    const subscription = addForegroundListener(() => delivery.open(sermonId));
    return () => {
      subscription.remove();
      delivery.close();
    };
  }, [sermonId]);
}

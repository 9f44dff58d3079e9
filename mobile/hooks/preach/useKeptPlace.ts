import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { delivery, useDelivery } from '@/stores/preaching';

/** Props that keep a scroll view on the same words when its text reflows or the app restarts. */
export function useKeptPlace() {
  const ref = useRef<ScrollView>(null);
  const laidOutHeight = useRef(0);

  return {
    ref,
    scrollEventThrottle: 100,

    onContentSizeChange: (_width: number, height: number) => {
      laidOutHeight.current = height;
      ref.current?.scrollTo({ y: useDelivery.getState().scrolled * height, animated: false });
    },

    onScroll: ({
      nativeEvent: { contentOffset, contentSize },
    }: NativeSyntheticEvent<NativeScrollEvent>) => {
      // A reflow moves the offset too, before its new height is reported.
      const reflowing = Math.abs(contentSize.height - laidOutHeight.current) > 1;
      if (!reflowing && contentSize.height > 0)
        delivery.scrollTo(Math.max(0, contentOffset.y) / contentSize.height);
    },
  };
}

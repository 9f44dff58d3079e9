import { useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

const NEAR_END = 24;

/** Keeps a growing thread at its end, until the reader scrolls up. Scrolling back down resumes it. */
export function useFollowEnd(atFirst: boolean) {
  const scroller = useRef<ScrollView>(null);
  const last = useRef({ offset: 0, range: 0, following: atFirst });
  const [following, setFollowing] = useState(atFirst);

  const controls = useMemo(() => {
    function follow(value: boolean) {
      last.current.following = value;
      setFollowing(value);
    }

    function keepUp() {
      if (last.current.following) scroller.current?.scrollToEnd({ animated: false });
    }

    function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const offset = nativeEvent.contentOffset.y;
      const range = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
      // The offset also falls as a reply folds, the keyboard leaves or the thread springs back.
      const scrolledUp =
        offset < Math.min(last.current.offset, range - 1) && range >= last.current.range;
      // A trailing scroll event repeats the last offset, and must not cancel `holdPlace`.
      const offsetChanged = offset !== last.current.offset;
      if (scrolledUp) follow(false);
      else if (offsetChanged && range - offset <= NEAR_END) follow(true);
      last.current = { ...last.current, offset, range };
    }

    return {
      holdPlace: (y?: number) => {
        if (y === undefined) follow(false);
        else scroller.current?.scrollTo({ y, animated: false });
      },
      goToEnd: () => {
        follow(true);
        keepUp();
      },
      scrollProps: {
        ref: scroller,
        onScroll,
        scrollEventThrottle: 1,
        onLayout: keepUp,
        onContentSizeChange: keepUp,
      },
    };
  }, []);

  return { following, ...controls };
}

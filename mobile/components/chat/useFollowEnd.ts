import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

const NEAR_END = 24;

/** Keeps a growing thread at its end, until the reader scrolls up. Scrolling back down resumes it. */
export function useFollowEnd() {
  const scroller = useRef<ScrollView>(null);
  const last = useRef({ offset: 0, height: 0, following: true });
  const [following, setFollowing] = useState(true);

  function follow(value: boolean) {
    last.current.following = value;
    setFollowing(value);
  }

  function keepUp() {
    if (last.current.following) scroller.current?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    const { height } = nativeEvent.contentSize;
    const toEnd = height - nativeEvent.layoutMeasurement.height - offset;
    // The offset also falls when a reply folds, or when the thread springs back from past its end.
    const scrolledUp = offset < last.current.offset && height >= last.current.height && toEnd > 1;
    if (scrolledUp) follow(false);
    else if (toEnd <= NEAR_END) follow(true);
    last.current = { ...last.current, offset, height };
  }

  return {
    following,
    leaveEnd: () => follow(false),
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
}

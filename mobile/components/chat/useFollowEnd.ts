import { useMemo, useRef, useState } from 'react';
import {
  Platform,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

const END_THRESHOLD = 24;

/**
 * `resizing` lasts from `pauseFollowing` until the end leaves the viewport. Late events from an
 * earlier scroll still report the old end then, and must not resume following.
 */
type Mode = 'following' | 'paused' | 'resizing';

/** Keeps a growing ScrollView at its end until the user scrolls up. Scrolling back resumes it. */
export function useFollowEnd(initiallyFollowing: boolean) {
  const scrollView = useRef<ScrollView>(null);
  const mode = useRef<Mode>(initiallyFollowing ? 'following' : 'paused');
  const dragging = useRef(false);
  const viewportHeight = useRef(0);
  const lastScroll = useRef({ offset: 0, maxOffset: 0 });
  const [awayFromEnd, setAwayFromEnd] = useState(false);

  const controls = useMemo(() => {
    function scrollIfFollowing() {
      if (mode.current === 'following' && !dragging.current)
        scrollView.current?.scrollToEnd({ animated: false });
    }

    function followEnd() {
      // Android runs view commands before it mounts a frame, so it would scroll to the old end.
      if (Platform.OS === 'android') requestAnimationFrame(scrollIfFollowing);
      else scrollIfFollowing();
    }

    function updateDistanceToEnd(distance: number) {
      const away = mode.current !== 'following' && distance > END_THRESHOLD;
      if (away) mode.current = 'paused';
      setAwayFromEnd(away);
    }

    function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const offset = nativeEvent.contentOffset.y;
      const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
      const previous = lastScroll.current;
      lastScroll.current = { offset, maxOffset };

      // The offset also decreases when content shrinks, the keyboard closes or an overscroll ends.
      const scrolledUp =
        offset < Math.min(previous.offset, maxOffset - 1) && maxOffset >= previous.maxOffset;
      const scrolledToEnd = offset > previous.offset && maxOffset - offset <= END_THRESHOLD;
      if (scrolledUp) mode.current = 'paused';
      else if (scrolledToEnd && mode.current === 'paused') mode.current = 'following';
      updateDistanceToEnd(maxOffset - offset);
    }

    return {
      /** Call before content expands or collapses at the user's request. */
      pauseFollowing: () => {
        mode.current = 'resizing';
      },
      scrollToOffset: (y: number) => scrollView.current?.scrollTo({ y, animated: false }),
      scrollToEnd: () => {
        mode.current = 'following';
        dragging.current = false;
        setAwayFromEnd(false);
        followEnd();
      },
      scrollProps: {
        ref: scrollView,
        scrollEventThrottle: 1,
        onScroll,
        onScrollBeginDrag: () => {
          dragging.current = true;
        },
        onScrollEndDrag: () => {
          dragging.current = false;
        },
        onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
          viewportHeight.current = nativeEvent.layout.height;
          followEnd();
        },
        onContentSizeChange: (_width: number, height: number) => {
          updateDistanceToEnd(height - viewportHeight.current - lastScroll.current.offset);
          followEnd();
        },
      },
    };
  }, []);

  return { awayFromEnd, ...controls };
}

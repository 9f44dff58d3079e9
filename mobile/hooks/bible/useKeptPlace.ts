import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 150 };
const HEADROOM = 12;

/**
 * Opens a list at a row, and returns to whichever row is at the top each time `layout` changes.
 * FlashList's own `initialScrollIndex` leaves a gap under that row when rows differ in height.
 */
export function useKeptPlace<Item>(
  firstIndex: number,
  layout: string,
  onMove: (index: number) => void,
) {
  const list = useRef<FlashListRef<Item>>(null);
  const focused = useIsFocused();
  const top = useRef(firstIndex);
  const returning = useRef(0);
  const [loaded, setLoaded] = useState(false);
  const [placed, setPlaced] = useState(firstIndex === 0);

  useEffect(() => {
    if (!loaded || !list.current || top.current === 0) return;
    returning.current++;
    void list.current
      .scrollToIndex({ index: top.current, viewOffset: -HEADROOM, animated: false })
      .then(() => {
        returning.current--;
        setPlaced(true);
      });
  }, [loaded, layout]);

  function noteTop({ viewableItems }: { viewableItems: ViewToken<Item>[] }) {
    // A browser collapses a covered screen, and its list then reports the first row.
    if (!focused || !placed || returning.current > 0 || viewableItems.length === 0) return;
    top.current = Math.min(...viewableItems.map(({ index }) => index ?? 0));
    onMove(top.current);
  }

  return {
    list,
    /** False until the list has reached its first row. */
    placed,
    listProps: {
      viewabilityConfig: VIEWABILITY,
      onViewableItemsChanged: noteTop,
      onLoad: () => setLoaded(true),
      onScroll: placed ? undefined : () => setPlaced(true),
    },
  };
}

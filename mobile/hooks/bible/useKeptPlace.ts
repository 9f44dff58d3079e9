import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

const HEADROOM = 12;

/** The first row that shows at least half of itself. */
function topRowOf<Item>(list: FlashListRef<Item>) {
  const first = list.getFirstVisibleIndex();
  const row = list.getLayout(first);
  const scrolled = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return row && list.getLayout(first + 1) && scrolled > row.y + row.height / 2
    ? first + 1
    : Math.max(first, 0);
}

/**
 * Opens a list at a row, and returns to whichever row is at the top each time the list's width or
 * `typeSize` changes. FlashList's `initialScrollIndex` leaves a gap when rows differ in height.
 */
export function useKeptPlace<Item>(
  firstIndex: number,
  typeSize: number,
  onMove: (index: number) => void,
) {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef({ index: firstIndex, layout: '', returning: false });
  const [placed, setPlaced] = useState(firstIndex === 0);
  const layoutOf = (view: FlashListRef<Item>) => `${view.getWindowSize().width} ${typeSize}`;

  async function returnToPlace() {
    const view = list.current;
    const kept = place.current;
    if (!view || kept.layout === layoutOf(view)) return;
    kept.layout = layoutOf(view);
    if (kept.returning || kept.index === 0) return;
    kept.returning = true;
    // One scroll at a time, and another if the layout changed again meanwhile.
    for (let done = ''; done !== kept.layout;) {
      // A phone can scroll to a row only once the frame with the new sizes is mounted.
      await new Promise(requestAnimationFrame);
      done = kept.layout;
      await view.scrollToIndex({ index: kept.index, viewOffset: -HEADROOM, animated: false });
    }
    kept.returning = false;
    setPlaced(true);
  }

  function notePlace() {
    const view = list.current;
    const kept = place.current;
    setPlaced(true);
    // A browser collapses a covered screen, which scrolls its list to the top.
    if (!view?.getWindowSize().width || kept.returning || kept.layout !== layoutOf(view)) return;
    const index = topRowOf(view);
    if (index !== kept.index) onMove((kept.index = index));
  }

  return {
    list,
    /** False until the list has reached its first row. */
    placed,
    listProps: { onCommitLayoutEffect: () => void returnToPlace(), onScroll: notePlace },
  };
}

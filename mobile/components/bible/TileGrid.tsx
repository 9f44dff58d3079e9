import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Tappable } from '@/components/ui';

interface TileGridProps<Item> {
  items: readonly Item[];
  /** At the usual text size. Larger text gets fewer. */
  columns: number;
  /** Marked, and scrolled into view. */
  current: Item | undefined;
  labelOf: (item: Item) => string;
  onPress: (item: Item) => void;
  children: (item: Item) => ReactNode;
}

/** Leaves a couple of rows showing above the current one. */
const LEAD_IN = 150;

export function TileGrid<Item>({
  items,
  columns,
  current,
  labelOf,
  onPress,
  children,
}: TileGridProps<Item>) {
  const scroll = useRef<ScrollView>(null);
  const { fontScale } = useWindowDimensions();
  const width = `${100 / Math.max(1, Math.round(columns / Math.max(1, fontScale)))}%` as const;

  return (
    <ScrollView ref={scroll} contentContainerClassName="flex-row flex-wrap px-4 pb-5">
      {items.map((item) => (
        <View
          key={labelOf(item)}
          className="p-1"
          style={{ width }}
          onLayout={
            item === current
              ? ({ nativeEvent }) =>
                  scroll.current?.scrollTo({ y: nativeEvent.layout.y - LEAD_IN, animated: false })
              : undefined
          }
        >
          <Tappable
            aria-label={labelOf(item)}
            aria-current={item === current}
            accessibilityState={{ selected: item === current }}
            onPress={() => onPress(item)}
            className={`min-h-14 grow justify-center rounded-xl border-2 ${item === current ? 'border-primary bg-primary-tint' : 'border-transparent bg-fill'}`}
          >
            {children(item)}
          </Tappable>
        </View>
      ))}
    </ScrollView>
  );
}

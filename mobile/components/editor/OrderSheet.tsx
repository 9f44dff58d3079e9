import type { Section } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Sheet } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';
import { useSectionLabels } from '@/hooks/editor/useSectionLabels';
import { haptics } from '@/lib/haptics';
import { OrderRow } from './OrderRow';

const PADDING = { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 };

interface OrderListProps {
  sermonId: string;
  sections: Section[];
}

/** A section is often taller than the screen, so they are dragged here, a line each. */
export function OrderSheet({
  open,
  onClose,
  ...list
}: OrderListProps & { open: boolean; onClose: () => void }) {
  const { t } = useTranslation('editor');
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('order.title')}
      subtitle={t('order.hint')}
      height={0.8}
      scroll={false}
    >
      <OrderList {...list} />
    </Sheet>
  );
}

function OrderList({ sermonId, sections }: OrderListProps) {
  const { t } = useTranslation('editor');
  const edit = useEdit();
  const labelOf = useSectionLabels(sections);
  const scroller = useAnimatedRef<Animated.ScrollView>();

  function move(from: number, to: number) {
    const sectionIds = sections.map(({ id }) => id);
    sectionIds.splice(to, 0, ...sectionIds.splice(from, 1));
    if (from !== to && edit({ type: 'sermon.order', sermonId, sectionIds })) {
      AccessibilityInfo.announceForAccessibility(
        t('order.moved', { place: to + 1, count: sections.length }),
      );
    }
  }

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={PADDING}>
      <Sortable.Grid
        data={sections}
        rowGap={8}
        customHandle
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        scrollableRef={scroller}
        onDragStart={haptics.light}
        onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <OrderRow
            section={item}
            label={labelOf(item)}
            first={index === 0}
            last={index === sections.length - 1}
            onMove={(step) => move(index, index + step)}
          />
        )}
      />
    </Animated.ScrollView>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Tappable } from '@/components/ui';
import { SHADOWS } from '@/constants/theme';
import { haptics } from '@/lib/haptics';

const FRAME = { ...SHADOWS.card, borderRadius: 20 };

interface SwipeCardProps {
  onPress: () => void;
  onLongPress: () => void;
  onDelete: () => void;
  /** A control of its own in the top right corner. */
  corner: ReactNode;
  children: ReactNode;
}

const renderBin = () => (
  <View className="w-24 items-center justify-center">
    {/* Reaches under the card's rounded corners. */}
    <View className="absolute -left-6 bottom-0 right-0 top-0 bg-danger" />
    <Icon as={Trash} size={24} color="onDanger" />
  </View>
);

/** A card that asks to be deleted when swiped to the left, and springs back. */
export function SwipeCard({ onPress, onLongPress, onDelete, corner, children }: SwipeCardProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse drag ends in a click, which must not open the card.
  const swiping = useRef(false);

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={FRAME}
      overshootRight={false}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => {
        swiping.current = true;
      }}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
    >
      <View
        className="rounded-[20px] bg-card"
        onStartShouldSetResponderCapture={() => {
          swiping.current = false;
          return false;
        }}
      >
        <Tappable
          className="rounded-[20px] p-5"
          onPress={() => {
            if (!swiping.current) onPress();
            swiping.current = false;
          }}
          onLongPress={() => {
            if (swiping.current) return;
            haptics.medium();
            onLongPress();
          }}
        >
          {children}
        </Tappable>
        <View className="absolute right-2 top-2.5">{corner}</View>
      </View>
    </Swipeable>
  );
}

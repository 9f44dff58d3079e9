import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, Tappable, Text } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

/** A row of actions within a thumb's reach, clear of the home bar. */
export function BottomBar({ above, children }: { above?: ReactNode; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <Column className="gap-2 px-3 py-2 sm:px-4">
        {above}
        <View className="flex-row flex-wrap items-center justify-between gap-2">{children}</View>
      </Column>
    </View>
  );
}

interface BarButtonProps {
  icon: LucideIcon;
  label: string;
  className?: string;
  onPress: () => void;
}

export function BarButton({ icon, label, className = 'min-w-14', onPress }: BarButtonProps) {
  return (
    <Tappable
      className={`items-center justify-center gap-1 rounded-xl px-2 py-1 ${className}`}
      onPress={onPress}
    >
      <Icon as={icon} size={22} />
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} className="text-xs font-medium">
        {label}
      </Text>
    </Tappable>
  );
}

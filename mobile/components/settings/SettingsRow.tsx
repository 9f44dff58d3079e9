import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { useColors } from '@/hooks/useTheme';

const TILES = {
  primary: { surface: 'bg-primary', color: 'onPrimary' },
  assistant: { surface: 'bg-assistant', color: 'white' },
  navy: { surface: 'bg-selected', color: 'onSelected' },
  gold: { surface: 'bg-gold', color: 'onGold' },
  success: { surface: 'bg-success', color: 'card' },
  danger: { surface: 'bg-danger', color: 'onDanger' },
} as const;

interface SettingsRowProps {
  icon: LucideIcon;
  tile: keyof typeof TILES;
  label: string;
  value?: string;
  loading?: boolean;
  /** Disables the row, and says why. */
  unavailable?: string;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  tile,
  label,
  value,
  loading = false,
  unavailable,
  onPress,
}: SettingsRowProps) {
  const colors = useColors();
  const disabled = Boolean(unavailable);
  const { surface, color } = TILES[tile];
  return (
    <Tappable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      // A disabled row stays readable, because it says why it is disabled.
      className="min-h-[52px] flex-row items-center gap-[13px] rounded-xl py-2 pl-4 pr-3 opacity-100"
    >
      <View
        className={`h-[29px] w-[29px] items-center justify-center rounded-lg ${disabled ? 'bg-fill' : surface}`}
      >
        <Icon as={icon} size={17} color={disabled ? 'muted' : color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className={`shrink text-[17px] ${disabled ? 'text-muted' : 'text-ink'}`}>
          {label}
        </Text>
        {value ? <Text className="shrink text-[17px] text-muted">{value}</Text> : null}
        {unavailable ? (
          <Text variant="meta" className="w-full">
            {unavailable}
          </Text>
        ) : null}
      </View>
      {loading && <ActivityIndicator aria-hidden color={colors.muted} />}
      {!loading && !disabled && <Icon as={ChevronRight} color="muted" />}
    </Tappable>
  );
}

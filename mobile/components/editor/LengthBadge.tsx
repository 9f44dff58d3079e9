import { estimateMinutes, isOffTarget } from '@tertius/core/sermon';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

interface LengthBadgeProps {
  words: number;
  target: number;
  onPress: () => void;
}

/** The estimate beside the target, in amber when they are far apart. */
export function LengthBadge({ words, target, onPress }: LengthBadgeProps) {
  const { t } = useTranslation('editor');
  const estimate = estimateMinutes(words);
  const off = words > 0 && isOffTarget(estimate, target);
  const direction = estimate > target ? 'over' : 'under';
  const lines = [t('length.estimate', { estimate }), t('length.against', { target })];
  return (
    <Tappable
      aria-label={t(`length.${off ? direction : 'near'}`, { summary: lines.join(', ') })}
      className={`flex-row items-center gap-2 rounded-xl px-3 py-1 ${off ? 'bg-warning-tint' : 'bg-fill'}`}
      onPress={onPress}
    >
      <Icon as={off ? ClockAlert : Clock} size={18} color={off ? 'warning' : 'body'} />
      <View>
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className={`text-sm font-semibold ${off ? 'text-warning' : 'text-ink'}`}
        >
          {lines[0]}
        </Text>
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className={`text-xs ${off ? 'text-warning' : 'text-body'}`}
        >
          {lines[1]}
        </Text>
      </View>
    </Tappable>
  );
}

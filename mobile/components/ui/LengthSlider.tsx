import Slider from '@react-native-community/slider';
import { LIMITS } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { Stepper } from './Stepper';
import { Text } from './Text';

const RANGE = { min: LIMITS.minMinutes, max: LIMITS.maxMinutes, step: LIMITS.stepMinutes };

interface LengthSliderProps {
  label: string;
  /** Minutes. */
  value: number;
  onChange: (minutes: number) => void;
}

export function LengthSlider({ label, value, onChange }: LengthSliderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const minutes = (count: number) => t('minutes', { count });
  return (
    <View>
      <View className="mb-3 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <Text variant="title" aria-live="polite" className="text-primary">
          {minutes(value)}
        </Text>
      </View>
      <Stepper label={label} value={value} onChange={onChange} {...RANGE}>
        <Slider
          aria-label={label}
          aria-valuemin={RANGE.min}
          aria-valuemax={RANGE.max}
          aria-valuenow={value}
          aria-valuetext={minutes(value)}
          minimumValue={RANGE.min}
          maximumValue={RANGE.max}
          step={RANGE.step}
          value={value}
          onValueChange={(next) => next !== value && onChange(next)}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.primary}
          style={{ flex: 1, height: 44 }}
        />
      </Stepper>
      <View aria-hidden className="flex-row justify-between px-14">
        <Text variant="meta">{minutes(RANGE.min)}</Text>
        <Text variant="meta">{minutes(RANGE.max)}</Text>
      </View>
    </View>
  );
}

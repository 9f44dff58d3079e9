import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Decrease text size". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Shown between the buttons in place of the number. */
  children?: ReactNode;
}

export function Stepper({ label, value, min, max, step = 1, onChange, children }: StepperProps) {
  const { t } = useTranslation();
  const name = { label: label.toLowerCase() };
  return (
    <View className="flex-row items-center justify-between gap-3">
      <IconButton
        icon={Minus}
        variant="fill"
        label={t('decrease', name)}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {children ?? (
        <Text variant="barTitle" aria-live="polite" className="min-w-8 text-center">
          {value}
        </Text>
      )}
      <IconButton
        icon={Plus}
        variant="fill"
        label={t('increase', name)}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

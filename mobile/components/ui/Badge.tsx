import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';
import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon, className, ...props }: BadgeProps) {
  const { surface, text, color } = TONES[tone];
  return (
    <View
      {...props}
      className={classNames(
        'max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1.5',
        surface,
        className,
      )}
    >
      {icon && <Icon as={icon} size={14} color={color} />}
      <Text className={`shrink text-xs font-semibold ${text}`}>{label}</Text>
    </View>
  );
}

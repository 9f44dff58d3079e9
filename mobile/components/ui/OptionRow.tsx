import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator, View, type PressableProps } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface OptionRowProps extends Omit<PressableProps, 'children'> {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Giving it, true or false, makes the row one choice among several. */
  selected?: boolean;
  loading?: boolean;
}

export function OptionRow({
  label,
  hint,
  icon,
  tone = 'primary',
  selected,
  loading = false,
  className,
  ...props
}: OptionRowProps) {
  const colors = useColors();
  const { surface, color } = TONES[props.disabled ? 'neutral' : tone];
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-busy={loading}
      {...props}
      className={classNames(
        // A disabled row keeps its opacity, because its hint says why it is disabled.
        'flex-row items-center gap-3 rounded-2xl border-2 p-3 opacity-100',
        selected ? 'border-primary bg-primary-tint' : 'border-transparent bg-fill/60',
        className,
      )}
    >
      {icon && (
        <View className={`h-12 w-12 items-center justify-center rounded-xl ${surface}`}>
          <Icon as={icon} size={24} color={props.disabled ? 'muted' : color} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" className={props.disabled ? 'text-muted' : undefined}>
          {label}
        </Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      {loading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {selected && <Icon as={Check} size={24} color="primaryStrong" />}
    </Tappable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { View, type PressableProps } from 'react-native';
import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PillProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** Giving it, true or false, makes the pill one choice among several. */
  selected?: boolean;
}

export function Pill({ label, icon, selected, className, ...props }: PillProps) {
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      className={classNames('max-w-full justify-center rounded-full', className)}
    >
      <View
        className={classNames(
          'flex-row items-center gap-1.5 rounded-full border px-3.5 py-2',
          selected ? 'border-selected bg-selected' : 'border-line bg-card',
        )}
      >
        {icon && <Icon as={icon} size={16} color={selected ? 'onSelected' : 'body'} />}
        <Text
          className={classNames('shrink text-sm font-semibold', selected && 'text-on-selected')}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

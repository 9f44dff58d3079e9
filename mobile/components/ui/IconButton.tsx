import type { LucideIcon } from 'lucide-react-native';
import type { PressableProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  plain: { surface: '', color: 'body' },
  fill: { surface: 'bg-fill', color: 'ink' },
  tinted: { surface: 'bg-primary-tint', color: 'primaryStrong' },
  primary: { surface: 'bg-primary', color: 'onPrimary' },
  ink: { surface: 'bg-ink', color: 'card' },
  gold: { surface: 'bg-gold', color: 'onGold' },
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  iconSize = 20,
  className,
  ...props
}: IconButtonProps) {
  const look = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      {...props}
      className={classNames(
        'h-11 w-11 items-center justify-center rounded-full',
        look.surface,
        className,
      )}
    >
      <Icon as={icon} size={iconSize} color={color ?? look.color} />
    </Tappable>
  );
}

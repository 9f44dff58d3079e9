import { createButton } from '@gluestack-ui/core/button/creator';
import type { LucideIcon } from 'lucide-react-native';
import { useMemo } from 'react';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { classNames } from '@/lib/classNames';
import { Icon } from './Icon';
import { Text } from './Text';

const Base = createButton({ Root: Pressable, Text, Group: View, Spinner: ActivityIndicator, Icon });

const VARIANTS = {
  primary: { surface: 'bg-primary', color: 'onPrimary' },
  tinted: { surface: 'bg-primary-tint', color: 'primaryStrong' },
  outline: { surface: 'border border-line bg-card', color: 'ink' },
  ghost: { surface: '', color: 'primary' },
  danger: { surface: 'bg-danger', color: 'onDanger' },
} as const;

const SIZES = {
  sm: { box: 'min-h-11 rounded-xl px-3', text: 'text-sm', icon: 16 },
  md: { box: 'min-h-12 rounded-xl px-5', text: 'text-base', icon: 20 },
  lg: { box: 'min-h-14 rounded-2xl px-6', text: 'text-[17px] leading-6', icon: 20 },
};

interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  icon,
  loading = false,
  disabled = false,
  className,
  ...props
}: ButtonProps) {
  const { surface, color } = VARIANTS[variant];
  const measures = SIZES[size];
  const tint = useColors()[color];
  const labelStyle = useMemo(() => ({ color: tint }), [tint]);
  return (
    <Base
      aria-label={label}
      aria-busy={loading}
      {...props}
      isDisabled={disabled || loading}
      className={classNames(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        measures.box,
        surface,
        disabled && 'opacity-40',
        className,
      )}
    >
      {loading && <Base.Spinner aria-hidden color={tint} />}
      {!loading && icon && <Icon as={icon} size={measures.icon} color={color} />}
      <Text
        maxFontSizeMultiplier={2}
        className={`shrink text-center font-semibold ${measures.text}`}
        style={labelStyle}
      >
        {label}
      </Text>
    </Base>
  );
}

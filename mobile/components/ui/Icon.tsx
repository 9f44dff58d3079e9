import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface IconProps {
  as: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ as: Glyph, size = 20, color = 'body', fill, strokeWidth = 2 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}

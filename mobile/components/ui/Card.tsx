import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/theme';
import { classNames } from '@/lib/classNames';

export function Card({ className, style, ...props }: ComponentPropsWithRef<typeof View>) {
  return (
    <View
      {...props}
      // On phones, NativeWind resolves every class again whenever `style` changes identity.
      style={style ? [SHADOWS.card, style] : SHADOWS.card}
      className={classNames('rounded-[20px] bg-card p-5', className)}
    />
  );
}

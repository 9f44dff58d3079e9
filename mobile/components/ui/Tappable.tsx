import type { ComponentPropsWithRef } from 'react';
import { Pressable } from 'react-native';
import { classNames } from '@/lib/classNames';

/** A bare button: thumb-sized, with pressed and disabled states. */
export function Tappable({ className, ...props }: ComponentPropsWithRef<typeof Pressable>) {
  return (
    <Pressable
      role="button"
      {...props}
      className={classNames(
        'min-h-11 active:opacity-70',
        props.disabled && 'opacity-40',
        className,
      )}
    />
  );
}

import type { ComponentPropsWithRef } from 'react';
import { Text as NativeText } from 'react-native';
import { classNames } from '@/lib/classNames';

const VARIANTS = {
  screenTitle: 'text-3xl font-bold tracking-tight text-ink',
  title: 'text-xl font-bold text-ink',
  cardTitle: 'text-lg font-bold leading-6 text-ink',
  barTitle: 'text-lg font-semibold leading-6 text-ink',
  label: 'text-base font-semibold text-ink',
  body: 'text-base text-body',
  meta: 'text-sm text-muted',
  caption: 'text-[13px] font-semibold uppercase leading-5 tracking-wide text-muted',
  scripture: 'font-serif text-lg leading-[29px] text-ink',
};

interface TextProps extends ComponentPropsWithRef<typeof NativeText> {
  variant?: keyof typeof VARIANTS;
}

export function Text({ variant = 'body', className, ...props }: TextProps) {
  return <NativeText {...props} className={classNames(VARIANTS[variant], className)} />;
}

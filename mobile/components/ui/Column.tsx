import { View, type ViewProps } from 'react-native';
import { classNames } from '@/lib/classNames';

/** Full width on a phone; a centred, readable column on anything wider. */
export function Column({ className, ...props }: ViewProps) {
  return <View {...props} className={classNames('w-full max-w-column self-center', className)} />;
}

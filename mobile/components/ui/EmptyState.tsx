import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  danger?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, danger = false, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center px-6 py-8">
      <View
        className={`mb-3 h-[100px] w-[100px] items-center justify-center rounded-full ${danger ? 'bg-danger-tint' : 'bg-muted/10'}`}
      >
        <Icon as={icon} size={48} strokeWidth={1.5} color={danger ? 'danger' : 'muted'} />
      </View>
      <Text variant="title" role="heading" className="w-full max-w-64 text-center">
        {title}
      </Text>
      {message ? <Text className="max-w-full text-center text-muted">{message}</Text> : null}
      {children && <View className="mt-4 max-w-full gap-2">{children}</View>}
    </View>
  );
}

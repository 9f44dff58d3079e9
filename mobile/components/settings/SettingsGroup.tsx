import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

interface SettingsGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="caption" role="heading" aria-level={2} className="px-4">
          {title}
        </Text>
      ) : null}
      <View className="rounded-xl bg-card">
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <View className="ml-[58px] h-px bg-line" />}
            {row}
          </>
        ))}
      </View>
      {footnote ? (
        <Text variant="meta" className="px-4 text-[13px] leading-[18px]">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

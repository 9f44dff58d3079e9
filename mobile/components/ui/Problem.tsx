import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says what went wrong and stays to be read, with a way forward beneath it. */
export function Problem({ message, children }: { message: string; children?: ReactNode }) {
  useAnnouncement(message);
  return (
    <View className="gap-3 rounded-2xl bg-danger-tint p-4">
      <View accessible role="alert" className="flex-row items-start gap-3">
        <Icon as={CircleAlert} size={20} color="danger" />
        <Text className="flex-1 text-sm text-danger">{message}</Text>
      </View>
      {children}
    </View>
  );
}

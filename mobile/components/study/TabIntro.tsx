import type { PassageRef } from '@tertius/core/schemas';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { PreachedBefore } from './PreachedBefore';

interface TabIntroProps {
  passage: PassageRef;
  hint: string;
  onLeave: () => void;
}

export function TabIntro({ passage, hint, onLeave }: TabIntroProps) {
  return (
    <View className="gap-3 pb-3">
      <PreachedBefore references={[passage]} onOpen={onLeave} />
      <Text variant="meta">{hint}</Text>
    </View>
  );
}

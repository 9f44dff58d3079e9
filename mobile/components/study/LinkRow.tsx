import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';

interface LinkRowProps {
  label: string;
  hint?: string;
  /** Without a border, for use inside another card. */
  bare?: boolean;
  onPress: () => void;
}

export function LinkRow({ label, hint, bare = false, onPress }: LinkRowProps) {
  return (
    <Tappable
      onPress={onPress}
      className={`flex-row items-center gap-2 ${bare ? 'py-1' : 'rounded-2xl border border-line py-3 pl-4 pr-3'}`}
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      <Icon as={ChevronRight} color="muted" />
    </Tappable>
  );
}

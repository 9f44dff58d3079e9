import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Icon, Tappable, Text } from '@/components/ui';

export function WarningChip({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Tappable
      onPress={onPress}
      aria-label={label}
      className="max-w-full flex-row items-center gap-2 self-start rounded-xl bg-warning-tint px-3 py-2"
    >
      <Icon as={TriangleAlert} size={16} color="warning" />
      <Text className="shrink text-sm font-semibold text-warning">{label}</Text>
    </Tappable>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';

/** A failure that belongs to no one field. */
export function FormAlert({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-danger-tint px-3 py-2.5">
      <Icon as={CircleAlert} color="danger" />
      <Text
        variant="meta"
        role="alert"
        aria-live="assertive"
        className="flex-1 font-medium text-danger"
      >
        {message}
      </Text>
    </View>
  );
}

import Feather from 'lucide-react-native/icons/feather';
import { View } from 'react-native';
import { Icon } from '@/components/ui';

export function AssistantMark({ large = false }: { large?: boolean }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${large ? 'h-8 w-8 bg-assistant' : 'h-6 w-6 bg-assistant-tint'}`}
    >
      <Icon as={Feather} size={large ? 18 : 14} color={large ? 'white' : 'assistant'} />
    </View>
  );
}

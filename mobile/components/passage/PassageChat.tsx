import type { PassageRef } from '@tertius/core/schemas';
import { formatReference } from '@tertius/core/scripture';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Footprints from 'lucide-react-native/icons/footprints';
import Languages from 'lucide-react-native/icons/languages';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chat } from '@/components/chat/Chat';
import type { Starter } from '@/components/chat/Starters';
import { PassageText } from '@/components/scripture/PassageText';
import { Text } from '@/components/ui';
import { useConversation } from '@/hooks/assistant';

const STARTERS: Starter[] = [
  { name: 'context', icon: BookOpenText },
  { name: 'words', icon: Languages },
  { name: 'related', icon: Link2 },
  { name: 'today', icon: Footprints },
];

export function PassageChat({ reference }: { reference: PassageRef }) {
  const { t } = useTranslation('chat');
  const passageRef = formatReference(reference);
  const conversation = useConversation({ passageRef });
  return (
    <Chat
      conversation={conversation}
      passages={passageRef}
      starters={STARTERS}
      inputLabel={t('question')}
      placeholder={t('placeholder.passage')}
      header={
        <View className="mb-1 gap-2 rounded-2xl bg-assistant-tint p-4">
          <PassageText references={[reference]} maxVerses={3} />
          <Text className="text-[13px] font-semibold leading-5 text-assistant-text">
            {t('passage.citation', { passageRef })}
          </Text>
        </View>
      }
    />
  );
}

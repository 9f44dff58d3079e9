import type { PassageRef } from '@tertius/core/schemas';
import { formatReference } from '@tertius/core/scripture';
import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import Languages from 'lucide-react-native/icons/languages';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chat } from '@/components/chat/Chat';
import type { Starter } from '@/components/chat/Starters';
import { PassageText } from '@/components/scripture/PassageText';
import { Button, Text } from '@/components/ui';
import { useConversation } from '@/hooks/assistant';

const STARTERS: Starter[] = [
  { name: 'context', icon: BookOpenText },
  { name: 'words', icon: Languages },
  { name: 'related', icon: Link2 },
  { name: 'today', icon: Footprints },
];

/** Window area, in square points, for each verse shown. More verses would hide the starters. */
const AREA_PER_VERSE = 160_000;

export function PassageChat({ reference }: { reference: PassageRef }) {
  const { t } = useTranslation(['chat', 'bible']);
  const passageRef = formatReference(reference);
  const conversation = useConversation({ passageRef });
  const { width, height } = useWindowDimensions();
  const previewVerseCount = Math.max(1, Math.floor((width * height) / AREA_PER_VERSE));
  const hasAnswer = conversation.turns.some(({ status }) => status === 'done');
  return (
    <Chat
      conversation={conversation}
      passages={passageRef}
      starters={STARTERS}
      inputLabel={t('question')}
      placeholder={t('placeholder.passage')}
      header={
        <View className="mb-1 gap-2 rounded-2xl bg-assistant-tint p-4">
          <PassageText references={[reference]} maxVerses={previewVerseCount} />
          <Text className="text-[13px] font-semibold leading-5 text-assistant-text">
            {t('passage.citation', { passageRef })}
          </Text>
        </View>
      }
    >
      {hasAnswer && (
        <Button
          label={t('bible:selection.start')}
          icon={Feather}
          variant="outline"
          onPress={() =>
            router.navigate({ pathname: '/sermon/new', params: { passage: passageRef } })
          }
        />
      )}
    </Chat>
  );
}

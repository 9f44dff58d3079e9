import { formatReference, parseReference } from '@tertius/core/scripture';
import { router, useLocalSearchParams } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import { useTranslation } from 'react-i18next';
import { AssistantMark } from '@/components/chat/AssistantMark';
import { Button, EmptyState, KeyboardAvoider, Screen, ScreenHeader } from '@/components/ui';
import { PassageChat } from './PassageChat';

export function PassageScreen() {
  const { t } = useTranslation('chat');
  const { ref } = useLocalSearchParams<{ ref: string }>();
  const parsed = parseReference(ref);
  const reference = parsed.ok && parsed.references.length === 1 ? parsed.references[0] : undefined;

  return (
    <Screen edges={['bottom']} className="bg-card">
      <ScreenHeader
        back="/bible"
        leading={<AssistantMark large />}
        title={reference ? formatReference(reference) : t('passage.title')}
        subtitle={reference && t('passage.title')}
      />
      {reference ? (
        <KeyboardAvoider>
          <PassageChat key={ref} reference={reference} />
        </KeyboardAvoider>
      ) : (
        <EmptyState
          icon={BookX}
          title={t('passage.unknown')}
          message={parsed.ok ? t('passage.oneChapter') : parsed.message}
        >
          <Button label={t('passage.openBible')} onPress={() => router.dismissTo('/bible')} />
        </EmptyState>
      )}
    </Screen>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SermonEditor } from '@/components/editor/SermonEditor';
import { SermonUnavailable } from '@/components/editor/SermonUnavailable';
import { KeyboardAvoider, Screen } from '@/components/ui';
import { useSermon } from '@/hooks/library';
import { useWideLayout } from '@/hooks/useWideLayout';
import { SermonChat } from './SermonChat';
import { SermonChatHeader } from './SermonChatHeader';

/** One pane on a phone; the chat beside the draft wherever both fit. */
function Workspace({ pane }: { pane: 'chat' | 'draft' }) {
  const { t } = useTranslation('chat');
  const { id } = useLocalSearchParams<{ id: string }>();
  const wide = useWideLayout();
  const query = useSermon(id);
  if (query.data?.sermon.deletedAt !== null)
    return <SermonUnavailable title={t('sermon')} query={query} />;

  const onViewDraft = wide ? undefined : () => router.navigate(`/sermon/${id}/edit`);
  return (
    <View className="flex-1 flex-row">
      {(wide || pane === 'chat') && (
        <View className={wide ? 'w-[42%] max-w-[560px] border-r border-line' : 'flex-1'}>
          <Screen edges={['bottom']} role={wide ? 'complementary' : 'main'} className="bg-card">
            <SermonChatHeader sermon={query.data.sermon} onViewDraft={onViewDraft} />
            <KeyboardAvoider>
              <SermonChat key={id} doc={query.data} onViewDraft={onViewDraft} />
            </KeyboardAvoider>
          </Screen>
        </View>
      )}
      {(wide || pane === 'draft') && <SermonEditor sermonId={id} paired={wide} />}
    </View>
  );
}

export const ChatScreen = () => <Workspace pane="chat" />;
export const EditScreen = () => <Workspace pane="draft" />;

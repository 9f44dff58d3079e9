import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AssistantNotice } from '@/components/chat/AssistantNotice';
import { TypingDots } from '@/components/chat/TypingDots';
import { BottomBar } from '@/components/editor/BottomBar';
import { Button, Text } from '@/components/ui';
import { useAssistantRequest } from '@/hooks/assistant';
import { useLibrary } from '@/hooks/library';
import { toast } from '@/lib/toast';

export function OutlineBar({ sermonId }: { sermonId: string }) {
  const { t } = useTranslation('outline');
  const library = useLibrary();
  const { send, stop, busy, blocked, error } = useAssistantRequest('outline', sermonId);

  async function regenerate() {
    const { status } = await send();
    if (status === 'done') toast.info(t('regenerated'));
  }

  function preach() {
    Keyboard.dismiss();
    library.flush();
    // Unlike push, navigate ignores a double tap.
    router.navigate(`/sermon/${sermonId}/preach`);
  }

  const progress = (
    <View role="status" className="flex-row items-center gap-3 px-1">
      <TypingDots />
      <Text variant="meta" className="shrink">
        {t('regenerating')}
      </Text>
    </View>
  );

  return (
    <BottomBar above={busy ? progress : <AssistantNotice blocked={blocked} error={error} />}>
      <Button
        label={t(busy ? 'stop' : 'regenerate')}
        icon={busy ? Square : Sparkles}
        variant="outline"
        disabled={!busy && blocked !== null}
        className="max-w-full grow px-3"
        onPress={busy ? stop : () => void regenerate()}
      />
      <Button
        label={t('preach.title')}
        icon={Play}
        className="max-w-full grow px-3"
        onPress={preach}
      />
    </BottomBar>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useUndo, type Turn } from '@/hooks/assistant';
import { useOnline } from '@/hooks/useOnline';
import { isUnderWay, useLiveTexts } from '@/stores/replies';
import { AssistantMark } from './AssistantMark';
import { copyMessage, plainReply } from './copyMessage';
import { ReplyAction } from './ReplyAction';

interface ReplyFooterProps {
  turn: Turn;
  requestKey: string;
  busy: boolean;
  /** Given to the last turn only. */
  onRetry?: () => void;
}

function Caption({ turn, requestKey }: Pick<ReplyFooterProps, 'turn' | 'requestKey'>) {
  const { t } = useTranslation('chat');
  const reconnecting = useLiveTexts((texts) => isUnderWay(turn) && texts[requestKey]?.reconnecting);
  const written = useLiveTexts((texts) => isUnderWay(turn) && texts[requestKey]?.progress?.written);
  const total = useLiveTexts((texts) => isUnderWay(turn) && texts[requestKey]?.progress?.total);

  let caption = t(`status.${turn.undo === 'undone' ? 'undone' : turn.status}`);
  if (total && total > 1)
    caption = written === total ? t('status.finishing') : t('status.progress', { written, total });
  if (reconnecting) caption = t('status.reconnecting');
  return (
    <Text aria-live="polite" className="shrink text-[13px] font-medium leading-5 text-muted">
      {caption}
    </Text>
  );
}

function UndoAction({ requestId, disabled }: { requestId: string; disabled: boolean }) {
  const { t } = useTranslation('chat');
  const { mutate, isPending } = useUndo(requestId);
  return (
    <ReplyAction
      icon={Undo2}
      label={t('undo')}
      disabled={disabled || isPending}
      onPress={() => mutate()}
    />
  );
}

export function ReplyFooter({ turn, requestKey, busy, onRetry }: ReplyFooterProps) {
  const { t } = useTranslation(['chat', 'common']);
  const online = useOnline();
  const unfinished = turn.status === 'failed' || turn.status === 'stopped';
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-1">
      <View className="mr-auto shrink flex-row items-center gap-2 py-2">
        <AssistantMark />
        <Caption turn={turn} requestKey={requestKey} />
      </View>
      {turn.undo === 'available' && (
        <UndoAction requestId={turn.requestId} disabled={busy || !online} />
      )}
      {!isUnderWay(turn) && turn.content !== '' && (
        <ReplyAction
          icon={Copy}
          label={t('copy')}
          onPress={() => void copyMessage(plainReply(turn.content))}
        />
      )}
      {unfinished && onRetry && (
        <Button
          label={t('common:retry')}
          icon={RotateCw}
          variant="tinted"
          size="sm"
          className="mt-1"
          disabled={!online}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

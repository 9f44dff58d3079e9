import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useUndo, type Turn } from '@/hooks/assistant';
import { useOnline } from '@/hooks/useOnline';
import { classNames } from '@/lib/classNames';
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
  const caption = useLiveTexts((texts) => {
    const { progress, reconnecting } = (isUnderWay(turn) && texts[requestKey]) || {};
    if (reconnecting) return t('status.reconnecting');
    if (!progress || progress.total < 2)
      return t(`status.${turn.undo === 'undone' ? 'undone' : turn.status}`);
    if (progress.written === 0) return t('status.starting', progress);
    return progress.written < progress.total
      ? t('status.progress', progress)
      : t('status.finishing');
  });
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
  const canRetry = onRetry !== undefined && (turn.status === 'failed' || turn.status === 'stopped');
  return (
    <View
      className={classNames('min-h-11 flex-row flex-wrap items-center gap-x-1', canRetry && 'mt-2')}
    >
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
      {canRetry && (
        <Button
          label={t('common:retry')}
          icon={RotateCw}
          variant="tinted"
          size="sm"

          disabled={!online}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

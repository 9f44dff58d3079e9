import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useRequestsLeft, useUndo, type Turn } from '@/hooks/assistant';
import { useOnline } from '@/hooks/useOnline';
import { classNames } from '@/lib/classNames';
import { isUnderWay } from '@/stores/replies';
import { AssistantMark } from './AssistantMark';
import { copyReply } from './copyReply';
import { ReplyAction } from './ReplyAction';
import { ReplyCaption } from './ReplyCaption';

interface ReplyFooterProps {
  turn: Turn;
  requestKey: string;
  passages: string | null;
  busy: boolean;
  /** Given to the last turn only. */
  onRetry?: () => void;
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

function RetryButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const requestsLeft = useRequestsLeft();
  return (
    <Button
      label={t('retry')}
      icon={RotateCw}
      variant="tinted"
      size="sm"
      disabled={!online || requestsLeft === 0}
      onPress={onPress}
    />
  );
}

export function ReplyFooter({ turn, requestKey, passages, busy, onRetry }: ReplyFooterProps) {
  const { t } = useTranslation('chat');
  const online = useOnline();
  const canRetry = onRetry !== undefined && (turn.status === 'failed' || turn.status === 'stopped');
  return (
    <View
      className={classNames('min-h-11 flex-row flex-wrap items-center gap-x-1', canRetry && 'mt-2')}
    >
      <View className="mr-auto shrink flex-row items-center gap-2 py-2">
        <AssistantMark />
        <ReplyCaption turn={turn} requestKey={requestKey} />
      </View>
      {turn.undo === 'available' && (
        <UndoAction requestId={turn.requestId} disabled={busy || !online} />
      )}
      {!isUnderWay(turn) && turn.content !== '' && (
        <ReplyAction
          icon={Copy}
          label={t('copy')}
          onPress={() => void copyReply(turn.content, passages)}
        />
      )}
      {canRetry && <RetryButton onPress={onRetry} />}
    </View>
  );
}

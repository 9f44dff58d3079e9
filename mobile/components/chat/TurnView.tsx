import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { Alert } from './AssistantNotice';
import { ReplyBubble, type ReplyBubbleProps } from './ReplyBubble';
import { ReplyFooter } from './ReplyFooter';

interface TurnViewProps extends ReplyBubbleProps {
  busy: boolean;
  onRetry?: () => void;
}

/** The preacher's message and the assistant's reply to it. */
export const TurnView = memo(function TurnView({ busy, onRetry, ...bubble }: TurnViewProps) {
  const { turn, requestKey } = bubble;
  return (
    <View className="gap-4">
      {turn.words !== null && (
        <View className="max-w-[88%] self-end rounded-[20px] rounded-br-md bg-ink px-4 py-3">
          <Text selectable className="leading-[26px] text-card">
            {turn.words}
          </Text>
        </View>
      )}
      <View>
        <View className="gap-2">
          <ReplyBubble {...bubble} />
          {turn.status === 'failed' && turn.error && (
            <Alert tone="danger" message={turn.error.message} />
          )}
        </View>
        <ReplyFooter turn={turn} requestKey={requestKey} busy={busy} onRetry={onRetry} />
      </View>
    </View>
  );
});

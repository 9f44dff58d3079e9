import { memo, useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Text } from '@/components/ui';
import { Alert } from './AssistantNotice';
import { ReplyBubble, type ReplyBubbleProps } from './ReplyBubble';
import { ReplyFooter } from './ReplyFooter';

interface TurnViewProps extends Omit<ReplyBubbleProps, 'onToggle'> {
  /** Keeps the reader where they are, or at the offset given, while this turn changes height. */
  holdPlace: (offset?: number) => void;
  busy: boolean;
  onRetry?: () => void;
}

/** The preacher's message and the assistant's reply to it. */
export const TurnView = memo(function TurnView({
  busy,
  onRetry,
  holdPlace,
  ...bubble
}: TurnViewProps) {
  const { turn, requestKey } = bubble;
  const folding = useRef(false);

  function onToggle(open: boolean) {
    folding.current = !open;
    if (open) holdPlace();
  }

  // Folding takes away many screens above the button, which would throw the reader far down.
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (folding.current) holdPlace(nativeEvent.layout.y);
    folding.current = false;
  }

  return (
    <View className="gap-4" onLayout={onLayout}>
      {turn.words !== null && (
        <View className="max-w-[88%] self-end rounded-[20px] rounded-br-md bg-ink px-4 py-3">
          <Text selectable className="leading-[26px] text-card">
            {turn.words}
          </Text>
        </View>
      )}
      <View>
        <View className="gap-2">
          <ReplyBubble {...bubble} onToggle={onToggle} />
          {turn.status === 'failed' && turn.error && (
            <Alert tone="danger" message={turn.error.message} />
          )}
        </View>
        <ReplyFooter turn={turn} requestKey={requestKey} busy={busy} onRetry={onRetry} />
      </View>
    </View>
  );
});

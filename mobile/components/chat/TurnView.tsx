import { memo, useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Text } from '@/components/ui';
import { Alert } from './AssistantNotice';
import { ReplyBubble, type ReplyBubbleProps } from './ReplyBubble';
import { ReplyFooter } from './ReplyFooter';

interface TurnViewProps extends Omit<ReplyBubbleProps, 'onToggle'> {
  /** Called before the reply expands or collapses. */
  onToggle: () => void;
  /** Called with this turn's offset in the thread once its reply has collapsed. */
  onCollapsed: (offset: number) => void;
  busy: boolean;
  onRetry?: () => void;
}

/** The preacher's message and the assistant's reply to it. */
export const TurnView = memo(function TurnView({
  busy,
  onRetry,
  onToggle,
  onCollapsed,
  ...bubble
}: TurnViewProps) {
  const { turn, requestKey, passages } = bubble;
  const collapsing = useRef(false);

  function handleToggle(expanded: boolean) {
    collapsing.current = !expanded;
    onToggle();
  }

  // Collapsing removes many screens of text above the button, so the scroll offset needs a reset.
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (collapsing.current) onCollapsed(nativeEvent.layout.y);
    collapsing.current = false;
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
          <ReplyBubble {...bubble} onToggle={handleToggle} />
          {turn.status === 'failed' && turn.error && (
            <Alert tone="danger" message={turn.error.message} />
          )}
        </View>
        <ReplyFooter
          turn={turn}
          requestKey={requestKey}
          passages={passages}
          busy={busy}
          onRetry={onRetry}
        />
      </View>
    </View>
  );
});

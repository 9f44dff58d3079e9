import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Button, Column, IconButton } from '@/components/ui';
import { SHADOWS } from '@/constants/theme';
import type { Conversation } from '@/hooks/assistant';
import { TurnView } from './TurnView';
import { useFollowEnd } from './useFollowEnd';

/** A virtual list would guess the heights of replies many screens long, and jump as it learnt them. */
const TURNS_A_PAGE = 10;

/** Android ignores `interactive`, and a browser applies `on-drag` to programmatic scrolls too. */
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', android: 'on-drag' } as const);

export interface ThreadProps {
  conversation: Conversation;
  /** What the thread is about, so that "(v. 29)" can be checked. */
  passages: string | null;
  folds?: boolean;
  header: ReactNode;
  children?: ReactNode;
}

export function Thread({ conversation, passages, folds = false, header, children }: ThreadProps) {
  const { t } = useTranslation('chat');
  const { key, turns, busy, ask } = conversation;
  const { awayFromEnd, pauseFollowing, scrollToOffset, scrollToEnd, scrollProps } = useFollowEnd(
    turns.length > 0,
  );
  const [hidden, setHidden] = useState(Math.max(turns.length - TURNS_A_PAGE, 0));
  const last = turns.at(-1);

  // An empty thread opens at its header. Its first turn, and each message sent, go to the end.
  const begun = last !== undefined;
  const sending = last?.status === 'sending';
  useEffect(() => {
    if (begun) scrollToEnd();
  }, [begun, scrollToEnd]);
  useEffect(() => {
    if (sending) scrollToEnd();
  }, [sending, scrollToEnd]);

  function showEarlier() {
    pauseFollowing();
    setHidden(Math.max(hidden - TURNS_A_PAGE, 0));
  }

  return (
    <>
      <ScrollView
        {...scrollProps}
        role="region"
        aria-label={t('thread')}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      >
        <Column className="gap-3 p-4">
          {header}
          {hidden > 0 && (
            <Button label={t('showEarlier')} variant="ghost" size="sm" onPress={showEarlier} />
          )}
          {turns.slice(hidden).map((turn) => (
            <TurnView
              key={turn.requestId}
              turn={turn}
              requestKey={key}
              passages={passages}
              folds={folds}
              onToggle={pauseFollowing}
              onCollapsed={scrollToOffset}
              busy={busy && turn.undo === 'available'}
              reading={turn === last && awayFromEnd}
              onRetry={turn === last ? () => ask(turn.words) : undefined}
            />
          ))}
          {children}
        </Column>
      </ScrollView>
      {awayFromEnd && last && (
        <View className="absolute bottom-3 self-center rounded-full" style={SHADOWS.floating}>
          <IconButton
            icon={ArrowDown}
            label={t('toLatest')}
            className="border border-line bg-card"
            onPress={scrollToEnd}
          />
        </View>
      )}
    </>
  );
}

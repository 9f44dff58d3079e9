import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Column, IconButton } from '@/components/ui';
import { SHADOWS } from '@/constants/theme';
import type { Conversation } from '@/hooks/assistant';
import { TurnView } from './TurnView';
import { useFollowEnd } from './useFollowEnd';

/** A virtual list would guess the heights of replies many screens long, and jump as it learnt them. */
const TURNS_A_PAGE = 10;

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
  const { following, holdPlace, goToEnd, scrollProps } = useFollowEnd(turns.length > 0);
  const [hidden, setHidden] = useState(Math.max(turns.length - TURNS_A_PAGE, 0));
  const last = turns.at(-1);

  // An empty thread opens at its header. Its first turn, and each message sent, go to the end.
  const begun = last !== undefined;
  const sending = last?.status === 'sending';
  useEffect(() => {
    if (begun) goToEnd();
  }, [begun, goToEnd]);
  useEffect(() => {
    if (sending) goToEnd();
  }, [sending, goToEnd]);

  function showEarlier() {
    holdPlace();
    setHidden(Math.max(hidden - TURNS_A_PAGE, 0));
  }

  return (
    <View className="flex-1">
      <ScrollView
        {...scrollProps}
        role="region"
        aria-label={t('thread')}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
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
              holdPlace={holdPlace}
              busy={busy && turn.undo === 'available'}
              reading={turn === last && !following}
              onRetry={turn === last ? () => ask(turn.words) : undefined}
            />
          ))}
          {children}
        </Column>
      </ScrollView>
      {!following && last && (
        <View className="absolute bottom-3 self-center rounded-full" style={SHADOWS.floating}>
          <IconButton
            icon={ArrowDown}
            label={t('toLatest')}
            className="border border-line bg-card"
            onPress={goToEnd}
          />
        </View>
      )}
    </View>
  );
}

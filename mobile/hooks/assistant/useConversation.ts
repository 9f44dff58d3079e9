import { isRetry, turnsOf, type TurnOf } from '@tertius/core/conversation';
import type { ChatMessage, ThreadSubject } from '@tertius/core/schemas';
import { cleanText } from '@tertius/core/text';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useThread } from '@/hooks/library';
import { haptics } from '@/lib/haptics';
import { isUnderWay, type LocalRequest } from '@/stores/replies';
import { useAssistantRequest } from './useAssistantRequest';
import { useUnsentStore } from './useUnsentText';

export type Turn = TurnOf<
  Pick<ChatMessage, 'requestId' | 'content' | 'status' | 'error' | 'undo' | 'summary'>
>;
export type Conversation = ReturnType<typeof useConversation>;

/** This device's own request stands in for its turn until the server's finished one has synced. */
function withLocal(stored: Turn[], local: LocalRequest | undefined): Turn[] {
  if (!local || local.status === 'refused') return stored;
  const turn = { ...local, status: local.status, undo: null };
  const synced = stored.find(({ requestId }) => requestId === local.requestId);
  if (!synced)
    return [...(isRetry(stored.at(-1), turn.words) ? stored.slice(0, -1) : stored), turn];

  // Straight after a Stop, the server may have saved less of the reply than was shown here.
  const ahead =
    isUnderWay(turn) || isUnderWay(synced) || (turn.status === 'stopped' && turn.content !== '');
  return ahead ? stored.map((other) => (other === synced ? turn : other)) : stored;
}

const normalizeMessage = (text: string) => cleanText(text).trim();

/** A thread's turns, and what the preacher can do with them. */
export function useConversation(subject: ThreadSubject) {
  const [kind, target] =
    'sermonId' in subject
      ? (['sermon', subject.sermonId] as const)
      : (['passage', subject.passageRef] as const);
  const { t } = useTranslation('chat');
  const assistant = useAssistantRequest(kind, target);
  const { key, request, busy, blocked } = assistant;
  const unsent = useUnsentStore(key);
  const { data: thread, isPending: loading } = useThread(subject);
  const stored = useMemo(() => turnsOf(thread?.messages ?? []), [thread]);
  const turns = useMemo(() => withLocal(stored, request), [stored, request]);

  const running = stored.find(isUnderWay);
  const follow = useEffectEvent(assistant.follow);
  useEffect(() => {
    if (running && !isUnderWay(request)) follow(running);
  }, [running, request]);

  const syncedTurn = stored.find(({ requestId }) => requestId === request?.requestId);

  // Another device may retry a failed turn, and this one must not go on showing the failure.
  const failureSynced = request?.status === 'failed' && syncedTurn?.status === 'failed';
  const resetRequest = useEffectEvent(assistant.reset);
  useEffect(() => {
    if (failureSynced) resetRequest();
  }, [failureSynced]);

  // A connection lost before the first event looks like a refusal, yet the server may have the request.
  const refusalDisproved = request?.status === 'refused' && syncedTurn !== undefined;
  const withdrawRefusal = useEffectEvent(() => {
    if (normalizeMessage(unsent.read()) === request?.words) unsent.write('');
    assistant.reset();
  });
  useEffect(() => {
    if (refusalDisproved) withdrawRefusal();
  }, [refusalDisproved]);

  /** Resolves to whether the request was sent and not refused. */
  async function sendRequest(words: string | null, onAdmitted?: () => void): Promise<boolean> {
    const outcome = await assistant.send(words ?? '', onAdmitted);
    if ('error' in outcome) {
      haptics.error();
      // VoiceOver and TalkBack do not announce a view for its `alert` role.
      AccessibilityInfo.announceForAccessibility(outcome.error.message);
    }
    if (outcome.status === 'done') AccessibilityInfo.announceForAccessibility(t('finished'));
    return outcome.status === 'stopped' ? outcome.sent : outcome.status !== 'refused';
  }

  function restoreText(text: string) {
    unsent.write([text, unsent.read()].filter(Boolean).join('\n'));
  }

  async function ask(words: string | null) {
    if (assistant.isBusy()) return;
    const sent = await sendRequest(words);
    // A turn that was stopped before it reached the server is stored nowhere else.
    if (!sent && words !== null && words !== stored.at(-1)?.words) restoreText(words);
  }

  async function sendTyped() {
    const typed = unsent.read();
    const words = normalizeMessage(typed);
    if (blocked) haptics.error();
    if (blocked || !words || busy) return;
    haptics.light();
    unsent.clearField();
    const sent = await sendRequest(words, () => unsent.write(unsent.read()));
    if (!sent) restoreText(typed);
  }

  return {
    key,
    turns,
    loading,
    busy,
    blocked,
    refusal: request?.status === 'refused' ? request.error : null,
    ask: (words: string | null) => void ask(words),
    sendTyped: () => void sendTyped(),
    fill: (words: string) => unsent.write([unsent.read().trim(), words].filter(Boolean).join(' ')),
    stop: assistant.stop,
  };
}

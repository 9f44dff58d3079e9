import {
  ASSISTANT_CODES,
  MESSAGES,
  type AssistantKind,
  type AssistantRequest,
} from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '@/hooks/library';
import { useOnline } from '@/hooks/useOnline';
import { useServices } from '@/hooks/useServices';
import { newId } from '@/lib/ids';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api';
import { Exchange, type Outcome } from '@/services/assistant/Exchange';
import { isUnderWay, useRequests, type LocalRequest } from '@/stores/replies';
import { useRequestsLeft } from './useRequestsLeft';

export type Blocked = 'offline' | 'limit' | null;

const BODIES: {
  [Kind in AssistantKind]: (
    requestId: string,
    target: string,
    words: string,
  ) => AssistantRequest<Kind>;
} = {
  sermon: (requestId, sermonId, message) => ({
    requestId,
    sermonId,
    message: message || undefined,
  }),
  revise: (requestId, sectionId, instruction) => ({ requestId, sectionId, instruction }),
  outline: (requestId, sermonId) => ({ requestId, sermonId }),
  passage: (requestId, passageRef, question) => ({ requestId, passageRef, question }),
};

/** Asks the assistant about one sermon, section or passage. A request outlives the screen. */
export function useAssistantRequest<Kind extends AssistantKind>(kind: Kind, target: string) {
  const { t } = useTranslation(['chat', 'sync']);
  const { api } = useServices();
  const library = useLibrary();
  const key = `${kind}:${target}`;
  const request = useRequests((requests) => requests[key]);
  const limit = useRequestsLeft() === 0 ? 'limit' : null;
  const blocked: Blocked = useOnline() ? limit : 'offline';

  // Read afresh, so that a double tap sees the first tap's request.
  const current = () => useRequests.getState()[key];
  const begin = (
    turn: Pick<LocalRequest, 'requestId' | 'words' | 'content'>,
    onAdmitted?: () => void,
  ) =>
    new Exchange(
      { api: api.forUser(library.device.user.id), library, kind, key, onAdmitted },
      turn,
    );

  function refusal() {
    if (blocked === 'offline') return { code: 'offline', message: t('sync:offline') };
    if (blocked === 'limit')
      return { code: ASSISTANT_CODES.dailyLimit, message: MESSAGES.dailyLimit };
    return isUnderWay(current()) ? { code: 'busy', message: t('stillWorking') } : null;
  }

  function stop() {
    try {
      current()?.stop();
    } catch (failure) {
      toast.error(messageOf(failure));
    }
  }

  return {
    key,
    request,
    blocked,
    busy: isUnderWay(request),
    /** Reads the store, for a handler that may run before the next render. */
    isBusy: () => isUnderWay(current()),
    error: request?.error ?? null,
    stop,

    send: (words = '', onAdmitted?: () => void): Promise<Outcome<Kind>> => {
      const error = refusal();
      if (error) return Promise.resolve({ status: 'refused', error });
      const requestId = newId();
      const exchange = begin({ requestId, words: words || null, content: '' }, onAdmitted);
      void exchange.send(BODIES[kind](requestId, target, words));
      return exchange.outcome;
    },

    /** Joins a request that was started before a restart, or on another device. */
    follow: (turn: Parameters<typeof begin>[0]) => {
      if (!isUnderWay(current()) && current()?.requestId !== turn.requestId)
        void begin(turn).follow();
    },

    /** Forgets the last request and its error, stopping it first if it is under way. */
    reset: () => {
      stop();
      useRequests.setState({ [key]: undefined });
    },
  };
}

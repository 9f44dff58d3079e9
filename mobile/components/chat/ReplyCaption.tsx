import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '@/components/ui';
import type { Turn } from '@/hooks/assistant';
import { isUnderWay, useLiveTexts, useRequests } from '@/stores/replies';

/** One quiet line on how a reply stands. */
export function ReplyCaption({ turn, requestKey }: { turn: Turn; requestKey: string }) {
  const { t } = useTranslation('chat');
  // `turn` comes from a deferred render, so a running request's status is read from the store.
  const status = useRequests(({ [requestKey]: request }) =>
    isUnderWay(turn) && request?.requestId === turn.requestId && request.status !== 'refused'
      ? request.status
      : turn.status,
  );
  const {
    reconnecting,
    written = 0,
    total = 0,
  } = useLiveTexts(
    useShallow((texts) => {
      const live = isUnderWay({ status }) ? texts[requestKey] : undefined;
      return { ...live?.progress, reconnecting: live?.reconnecting };
    }),
  );

  function caption() {
    if (reconnecting) return t('status.reconnecting');
    if (turn.undo === 'undone') return t('status.undone');
    if (total < 2) return t(`status.${status}`);
    if (written === 0) return t('status.starting', { total });
    return written < total ? t('status.progress', { written, total }) : t('status.finishing');
  }

  return (
    <Text aria-live="polite" className="shrink text-[13px] font-medium leading-5 text-muted">
      {caption()}
    </Text>
  );
}

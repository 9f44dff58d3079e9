import type { SermonDoc } from '@tertius/core/schemas';
import Feather from 'lucide-react-native/icons/feather';
import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Chat } from '@/components/chat/Chat';
import type { Starter } from '@/components/chat/Starters';
import { Button, EmptyState } from '@/components/ui';
import { useConversation } from '@/hooks/assistant';
import { takeFirstDraft } from '@/stores/firstDraft';
import { BriefCard } from './BriefCard';
import { DraftCard } from './DraftCard';

const STARTERS: Starter[] = [
  { name: 'hopeful', icon: Sunrise },
  { name: 'illustration', icon: Lightbulb },
  { name: 'application', icon: Footprints },
  { name: 'faithful', icon: SearchCheck },
];

interface SermonChatProps {
  doc: SermonDoc;
  /** Left out when the draft is already in view. */
  onViewDraft?: () => void;
}

export function SermonChat({ doc, onViewDraft }: SermonChatProps) {
  const { t } = useTranslation('chat');
  const { sermon } = doc;
  const conversation = useConversation({ sermonId: sermon.id });
  const drafted = sermon.status !== 'drafting';
  // A stopped or failed turn ends the thread with its own Retry.
  const settled = (conversation.turns.at(-1)?.status ?? 'done') === 'done';

  const writeDraft = () => conversation.ask(null);
  const start = useEffectEvent(writeDraft);
  useEffect(() => {
    if (takeFirstDraft(sermon.id)) start();
  }, [sermon.id]);

  return (
    <Chat
      folds
      conversation={conversation}
      passages={sermon.passages}
      header={<BriefCard sermon={sermon} />}
      starters={drafted ? STARTERS : []}
      inputLabel={t('message')}
      placeholder={t(drafted || conversation.busy ? 'placeholder.revise' : 'placeholder.first')}
    >
      {drafted && settled && onViewDraft && <DraftCard doc={doc} onPress={onViewDraft} />}
      {!drafted && settled && (
        <EmptyState icon={Feather} title={t('noDraft.title')} message={t('noDraft.message')}>
          <Button
            label={t('noDraft.action')}
            disabled={conversation.blocked !== null}
            onPress={writeDraft}
          />
        </EmptyState>
      )}
    </Chat>
  );
}

import type { Sermon } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { AssistantMark } from '@/components/chat/AssistantMark';
import { ScreenHeader } from '@/components/ui';
import { ViewDraftButton } from './ViewDraftButton';

interface SermonChatHeaderProps {
  sermon: Sermon;
  /** Omitted when the editor is visible beside the chat. */
  onViewDraft?: () => void;
}

export function SermonChatHeader({ sermon, onViewDraft }: SermonChatHeaderProps) {
  const { t } = useTranslation(['chat', 'common']);
  return (
    <ScreenHeader
      title={onViewDraft ? sermon.title : t('assistant')}
      subtitle={t('brief.summary', {
        occasion: t(`common:occasion.${sermon.occasion}`),
        minutes: sermon.targetLengthMin,
      })}
      leading={!onViewDraft && <AssistantMark large />}
      actions={onViewDraft && <ViewDraftButton onPress={onViewDraft} />}
    />
  );
}

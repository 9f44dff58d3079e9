import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenHeader } from '@/components/ui';
import { overallSaveState, useUnsaved } from '@/stores/unsaved';
import type { OpenSheet } from './EditorSheets';

interface EditorHeaderProps {
  /** Null beside the chat, whose header has the title and the way back. */
  title: string | null;
  canReorder: boolean;
  /** Its menu is offered here too, since the top of its card may be many screens away. */
  caretSectionId: string | undefined;
  onOpen: OpenSheet;
}

export function EditorHeader({ title, canReorder, caretSectionId, onOpen }: EditorHeaderProps) {
  const { t } = useTranslation('editor');
  const saveState = useUnsaved(overallSaveState);
  return (
    <ScreenHeader
      title={title ?? t('draft')}
      subtitle={t(`save.${saveState}`)}
      back={title !== null && '/'}
      actions={
        <>
          {canReorder && (
            <IconButton
              icon={ArrowUpDown}
              label={t('order.title')}
              onPress={() => onOpen('order')}
            />
          )}
          {caretSectionId !== undefined && (
            <IconButton
              icon={Ellipsis}
              label={t('section.moreAtCursor')}
              onPress={() => onOpen('menu', caretSectionId)}
            />
          )}
        </>
      }
    />
  );
}

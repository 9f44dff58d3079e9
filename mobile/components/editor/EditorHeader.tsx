import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton, ScreenHeader } from '@/components/ui';
import { overallSaveState, useUnsaved } from '@/stores/unsaved';
import type { OpenSheet } from './EditorSheets';

interface HeaderActionsProps {
  canReorder: boolean;
  /** Its menu is offered here too, since the top of its card may be many screens away. */
  caretSectionId: string | undefined;
  onOpen: OpenSheet;
}

const HeaderActions = memo(function HeaderActions({
  canReorder,
  caretSectionId,
  onOpen,
}: HeaderActionsProps) {
  const { t } = useTranslation('editor');
  // The keyboard covers the bottom bar, and an iPhone's has no key that dismisses it.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <>
      {canReorder && !isKeyboardVisible && (
        <IconButton icon={ArrowUpDown} label={t('order.title')} onPress={() => onOpen('order')} />
      )}
      {caretSectionId !== undefined && (
        <IconButton
          icon={Ellipsis}
          label={t('section.moreAtCursor')}
          onPress={() => onOpen('menu', caretSectionId)}
        />
      )}
      {isKeyboardVisible && (
        <IconButton
          icon={Check}
          variant="tinted"
          label={t('hideKeyboard')}
          onPress={() => Keyboard.dismiss()}
        />
      )}
    </>
  );
});

interface EditorHeaderProps extends HeaderActionsProps {
  /** Null beside the chat, whose header has the title and the way back. */
  title: string | null;
}

export const EditorHeader = memo(function EditorHeader({ title, ...actions }: EditorHeaderProps) {
  const { t } = useTranslation('editor');
  const saveState = useUnsaved(overallSaveState);
  return (
    <ScreenHeader
      title={title ?? t('draft')}
      subtitle={t(`save.${saveState}`)}
      back={title !== null && '/'}
      actions={<HeaderActions {...actions} />}
    />
  );
});

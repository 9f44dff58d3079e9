import { LIMITS, type Section } from '@tertius/core/schemas';
import { shorten } from '@tertius/core/text';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';
import { openingWords } from '@/lib/openingWords';
import { idsOf, splitAt } from '@/lib/sectionChanges';
import { toast } from '@/lib/toast';
import type { OpenSheet } from './EditorSheets';

interface SectionMenuProps {
  section: Section;
  label: string;
  caret: number;
  sectionCount: number;
  open: boolean;
  onClose: () => void;
  onOpen: OpenSheet;
}

export function SectionMenu({
  section,
  label,
  caret,
  sectionCount,
  onOpen,
  ...sheet
}: SectionMenuProps) {
  const { t } = useTranslation('editor');
  const edit = useEdit();
  const { body, heading, editedByUser } = section;
  const whenFull = sectionCount >= LIMITS.sections && {
    disabled: true,
    hint: t('section.full', { limit: LIMITS.sections }),
  };
  const protection = editedByUser ? 'release' : 'protect';
  const canSplit =
    section.kind !== 'title' && body.slice(0, caret).trim() && body.slice(caret).trim();

  const split: MenuItem = {
    label: t('section.split'),
    hint: t('section.splitHint', { words: shorten(openingWords(body.slice(caret)), 32) }),
    icon: Scissors,
    onPress: () => edit(...splitAt(section, caret)),
    ...whenFull,
  };

  function remove() {
    const deleted = edit({ type: 'section.delete', ...idsOf(section) });
    if (deleted && (body || heading)) toast.info(t('section.deleted'));
  }

  return (
    <MenuSheet
      {...sheet}
      title={label}
      items={[
        { label: t('revise.title'), icon: Sparkles, onPress: () => onOpen('revise') },
        {
          label: t('history.title'),
          hint: t('history.hint'),
          icon: History,
          onPress: () => onOpen('history'),
        },
        {
          label: t(`section.${protection}`),
          hint: t(`section.${protection}Hint`),
          icon: editedByUser ? LockOpen : Lock,
          onPress: () =>
            edit({ type: 'section.update', ...idsOf(section), editedByUser: !editedByUser }),
        },
        { label: t('section.changeKind'), icon: Tag, onPress: () => onOpen('kind') },
        {
          label: t('section.addBelow'),
          icon: Plus,
          onPress: () => onOpen('addBelow'),
          ...whenFull,
        },
        ...(canSplit ? [split] : []),
        { label: t('section.delete'), icon: Trash, destructive: true, onPress: remove },
      ]}
    />
  );
}

import { SECTION_KINDS, type Section, type SectionKind } from '@tertius/core/schemas';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui';

const ICONS = {
  title: Type,
  introduction: DoorOpen,
  point: BookOpenText,
  illustration: Lightbulb,
  application: Footprints,
  conclusion: Flag,
};

interface KindSheetProps {
  title: string;
  sections: readonly Section[];
  current?: SectionKind;
  open: boolean;
  onClose: () => void;
  onPick: (kind: SectionKind) => void;
}

export function KindSheet({ sections, current, onPick, ...sheet }: KindSheetProps) {
  const { t } = useTranslation('editor');
  const hasTitle = sections.some(({ kind }) => kind === 'title');
  const kinds = SECTION_KINDS.filter((kind) => kind !== current && !(kind === 'title' && hasTitle));
  return (
    <MenuSheet
      {...sheet}
      items={kinds.map((kind) => ({
        label: t(`kind.${kind}`),
        hint: t(`placeholder.${kind}`),
        icon: ICONS[kind],
        onPress: () => onPick(kind),
      }))}
    />
  );
}

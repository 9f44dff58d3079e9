import type { OutlineEntry } from '@tertius/core/outline';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Icon, OptionRow, Sheet, Tappable, Text } from '@/components/ui';
import { useSectionLabels } from '@/hooks/editor/useSectionLabels';
import { delivery } from '@/stores/preaching';

export function SectionPickerButton({
  caption,
  onPress,
}: {
  caption: string;
  onPress: () => void;
}) {
  const { t } = useTranslation('outline');
  return (
    <Tappable
      aria-label={t('preach.goToFrom', { caption })}
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-xl"
      onPress={onPress}
    >
      <Text variant="caption" className="shrink">
        {caption}
      </Text>
      <Icon as={ChevronDown} size={16} color="muted" />
    </Tappable>
  );
}

interface SectionPickerProps {
  entries: OutlineEntry[];
  currentId: string;
  open: boolean;
  onClose: () => void;
}

export function SectionPicker({ entries, currentId, open, onClose }: SectionPickerProps) {
  const { t } = useTranslation('outline');
  const getLabel = useSectionLabels(entries.map(({ section }) => section));

  function selectSection(sectionId: string) {
    if (sectionId !== currentId) delivery.turnTo(sectionId);
    onClose();
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('preach.goTo')}>
      {entries.map(({ section, heading }) => {
        const label = getLabel(section);
        return (
          <OptionRow
            key={section.id}
            label={heading}
            hint={label === heading ? undefined : label}
            selected={section.id === currentId}
            onPress={() => selectSection(section.id)}
          />
        );
      })}
    </Sheet>
  );
}

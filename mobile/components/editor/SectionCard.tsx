import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, IconButton, Tappable, Text } from '@/components/ui';
import { useProposals } from '@/stores/proposals';
import { BodyField, type BodyFieldProps } from './BodyField';
import type { OpenSheet } from './EditorSheets';
import { HeadingField } from './HeadingField';

/** None of these props changes with the section's text, so a save skips the card's controls. */
interface ControlProps {
  sectionId: string;
  label: string;
  onOpen: OpenSheet;
}

const CardHeader = memo(function CardHeader({
  sectionId,
  label,
  isProtected,
  onOpen,
}: ControlProps & { isProtected: boolean }) {
  const { t } = useTranslation('editor');
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text variant="caption">{label}</Text>
        {isProtected && <Badge icon={Lock} label={t('section.protected')} className="py-1" />}
      </View>
      <IconButton
        icon={Ellipsis}
        label={t('section.more', { label })}
        className="-mr-3"
        onPress={() => onOpen('menu', sectionId)}
      />
    </View>
  );
});

const ReviseButton = memo(function ReviseButton({ sectionId, label, onOpen }: ControlProps) {
  const { t } = useTranslation('editor');
  const hasProposal = useProposals((proposals) => Boolean(proposals[sectionId]));
  const action = t(hasProposal ? 'revise.review' : 'revise.title');
  return (
    <Tappable
      aria-label={t('revise.action', { action, label })}
      className="flex-row items-center gap-2 rounded-xl"
      onPress={() => onOpen('revise', sectionId)}
    >
      <Icon as={Sparkles} size={16} color="assistant" />
      <Text className="text-sm font-semibold text-assistant-text">{action}</Text>
    </Tappable>
  );
});

interface SectionCardProps extends BodyFieldProps {
  onOpen: OpenSheet;
}

export const SectionCard = memo(function SectionCard({ onOpen, ...field }: SectionCardProps) {
  const { section, label } = field;
  const { t } = useTranslation('editor');
  const control = { sectionId: section.id, label, onOpen };
  const isTitle = section.kind === 'title';
  return (
    // If cards were flex boxes, a browser would lay every one of them out again at each keystroke.
    <Card role="group" aria-label={label} className="px-5 py-2 web:block">
      <CardHeader {...control} isProtected={section.editedByUser} />
      {/* On each keystroke, browser autofill scans the field's form, or else the whole page. */}
      <View role="form" className="gap-2">
        {!isTitle && <HeadingField section={section} label={label} />}
        <BodyField {...field} />
      </View>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <ReviseButton {...control} />
        {!isTitle && <Text variant="meta">{t('words', { count: section.wordCount })}</Text>}
      </View>
    </Card>
  );
});

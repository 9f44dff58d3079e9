import type { Section } from '@tertius/core/schemas';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, IconButton, Tappable, Text } from '@/components/ui';
import type { Spot } from '@/hooks/editor/useLooseEnds';
import { BodyField } from './BodyField';
import type { OpenSheet } from './EditorSheets';
import { HeadingField } from './HeadingField';

interface SectionCardProps {
  section: Section;
  label: string;
  passages: string | null;
  spot: Spot | undefined;
  onOpen: OpenSheet;
}

export const SectionCard = memo(function SectionCard({ onOpen, ...field }: SectionCardProps) {
  const { section, label } = field;
  const { t } = useTranslation('editor');
  const caret = useRef(0);
  const isTitle = section.kind === 'title';
  return (
    <Card role="group" aria-label={label} className="px-5 pb-2 pt-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <Text variant="caption">{label}</Text>
          {section.editedByUser && (
            <Badge icon={Lock} label={t('section.protected')} className="py-1" />
          )}
        </View>
        <IconButton
          icon={Ellipsis}
          label={t('section.more', { label })}
          className="-mr-3"
          onPress={() => onOpen('menu', { sectionId: section.id, caret: caret.current })}
        />
      </View>
      <View className="gap-2">
        {!isTitle && <HeadingField section={section} label={label} />}
        <BodyField {...field} onCaretMove={(offset) => (caret.current = offset)} />
      </View>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Tappable
          aria-label={t('revise.action', { label })}
          className="flex-row items-center gap-2 rounded-xl"
          onPress={() => onOpen('revise', { sectionId: section.id })}
        >
          <Icon as={Sparkles} size={16} color="assistant" />
          <Text className="text-sm font-semibold text-assistant-text">{t('revise.title')}</Text>
        </Tappable>
        {!isTitle && <Text variant="meta">{t('words', { count: section.wordCount })}</Text>}
      </View>
    </Card>
  );
});

import { LIMITS, type SermonDoc } from '@tertius/core/schemas';
import Feather from 'lucide-react-native/icons/feather';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletedSections } from '@/components/history/DeletedSections';
import { Button, EmptyState, Text } from '@/components/ui';
import { useAssistantRequest } from '@/hooks/assistant';
import type { OpenSheet } from './EditorSheets';

interface EditorFooterProps {
  doc: SermonDoc;
  sectionCount: number;
  onOpen: OpenSheet;
}

export function EditorFooter({ doc, sectionCount, onOpen }: EditorFooterProps) {
  const { t } = useTranslation('editor');
  const full = sectionCount >= LIMITS.sections;
  const isDrafting = useAssistantRequest('sermon', doc.sermon.id).busy;
  if (sectionCount === 0 && isDrafting) {
    return (
      <EmptyState icon={Feather} title={t('drafting.title')} message={t('drafting.message')} />
    );
  }
  return (
    <View className="gap-2">
      {sectionCount === 0 && (
        <EmptyState icon={PenLine} title={t('empty.title')} message={t('empty.message')} />
      )}
      {full ? (
        <Text variant="meta" className="text-center">
          {t('section.full', { limit: LIMITS.sections })}
        </Text>
      ) : (
        <Button
          label={t('section.add')}
          icon={Plus}
          variant="outline"
          onPress={() => onOpen('addLast')}
        />
      )}
      <DeletedSections doc={doc} full={full} />
    </View>
  );
}

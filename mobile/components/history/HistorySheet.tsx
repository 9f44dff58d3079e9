import type { Section, Version } from '@tertius/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Comparison } from '@/components/editor/Comparison';
import { Button, Sheet } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';
import { writeByHand } from '@/lib/sectionChanges';
import { toast } from '@/lib/toast';
import { VersionList, writtenAt } from './VersionList';

interface HistorySheetProps {
  section: Section;
  label: string;
  passages: string | null;
  open: boolean;
  onClose: () => void;
}

export function HistorySheet({ section, label, passages, open, onClose }: HistorySheetProps) {
  const { t } = useTranslation('editor');
  const edit = useEdit();
  const [chosen, setChosen] = useState<Version | null>(null);
  const showList = () => setChosen(null);

  function restore({ body }: Version) {
    if (!edit(writeByHand(section, body))) return;
    toast.success(t('history.restored'));
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      onClosed={showList}
      wide
      height={0.9}
      scroll={false}
      title={t('history.title')}
      subtitle={chosen ? writtenAt(chosen) : label}
      onBack={chosen ? showList : undefined}
      footer={chosen && <Button label={t('history.restore')} onPress={() => restore(chosen)} />}
    >
      <ScrollView
        key={chosen ? 'version' : 'list'}
        tabIndex={0}
        contentContainerClassName="grow gap-3 px-5 pb-5 pt-1"
      >
        {chosen ? (
          <Comparison
            current={section.body}
            other={chosen.body}
            otherTitle={t('history.earlier')}
            passages={passages}
          />
        ) : (
          <VersionList section={section} onChoose={setChosen} />
        )}
      </ScrollView>
    </Sheet>
  );
}

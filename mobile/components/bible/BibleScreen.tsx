import type { PassageRef } from '@tertius/core/schemas';
import { formatReference } from '@tertius/core/scripture';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudySheet, type StudyTabName } from '@/components/study/StudySheet';
import { Icon, Screen, Tappable, Text, ThemeScope } from '@/components/ui';
import { useAskedPassages } from '@/hooks/bible/useAskedPassages';
import { useReading } from '@/hooks/bible/useReading';
import { useReadingTheme } from '@/hooks/bible/useReadingTheme';
import { Reader } from './Reader';
import { SelectionBar } from './SelectionBar';

export function BibleScreen() {
  const { t } = useTranslation('bible');
  const { theme } = useReadingTheme();
  const reading = useReading();
  const { visit, selection, origin } = reading;
  const asked = useAskedPassages(visit);
  const [study, setStudy] = useState<{ passage: PassageRef; open: boolean } | null>(null);
  // Kept here, so that the sheet reopens on the tab that a cross-reference was followed from.
  const [studyTab, setStudyTab] = useState<StudyTabName>('words');

  return (
    <ThemeScope theme={theme}>
      <Screen edges={['top']}>
        <Reader reading={reading} asked={asked.flatMap(({ ranges }) => ranges)}>
          {origin && (
            <Tappable
              onPress={reading.returnToOrigin}
              className="max-w-full flex-row items-center gap-2 self-center rounded-full bg-selected px-4 py-2"
            >
              <Icon as={Undo2} size={16} color="onSelected" />
              <Text className="shrink text-sm font-semibold text-on-selected">
                {t('returnTo', { reference: formatReference(origin) })}
              </Text>
            </Tappable>
          )}
          {selection && (
            <SelectionBar
              selection={selection}
              asked={asked}
              onStudy={() => setStudy({ passage: selection, open: true })}
              onClear={reading.clear}
            />
          )}
        </Reader>
        {study && (
          <StudySheet
            {...study}
            tab={studyTab}
            onTabChange={setStudyTab}
            onClose={() => setStudy({ ...study, open: false })}
            onClosed={() => setStudy(null)}
            onRead={(passage) => reading.open(passage, study.passage)}
          />
        )}
      </Screen>
    </ThemeScope>
  );
}

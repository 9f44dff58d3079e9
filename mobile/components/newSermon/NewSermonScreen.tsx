import { formatReferences, parseReference } from '@tertius/core/scripture';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/components/ui';
import { useAccount, useThread } from '@/hooks/library';
import { notesFromStudy } from '@/lib/sermons/studyNotes';
import { BriefForm } from './BriefForm';

export function NewSermonScreen() {
  const { t } = useTranslation('sermons');
  const given = String(useLocalSearchParams().passage ?? '');
  const parsed = parseReference(given);
  const passage = parsed.ok ? formatReferences(parsed.references) : given;
  const { user } = useAccount();
  const study = useThread({ passageRef: passage });

  return (
    <Screen>
      <ScreenHeader title={t('new')} subtitle={t('form.subtitle')} />

      <BriefForm
        defaults={{
          sourceType: 'passage',
          sourceText: passage,
          occasion: 'sunday',
          targetLengthMin: user.defaultLengthMin,
          audienceNote: '',
          notes: notesFromStudy(study.data?.messages ?? []),
        }}
      />
    </Screen>
  );
}

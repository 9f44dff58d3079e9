import { outlineOf, type OutlineEntry } from '@tertius/core/outline';
import type { SermonDoc } from '@tertius/core/schemas';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SermonUnavailable } from '@/components/editor/SermonUnavailable';
import { Screen, ThemeScope } from '@/components/ui';
import { useAndroidBack } from '@/hooks/bible/useAndroidBack';
import { useSectionLabels } from '@/hooks/editor/useSectionLabels';
import { useSermon } from '@/hooks/library';
import { useOpenDelivery } from '@/hooks/preach/useOpenDelivery';
import { usePulpitHold } from '@/hooks/preach/usePulpitHold';
import { useAppScheme } from '@/hooks/useTheme';
import { goBack } from '@/lib/goBack';
import { haptics } from '@/lib/haptics';
import { useDelivery, usePreachingLook, type PreachingMode } from '@/stores/preaching';
import { PageTurner } from './PageTurner';
import { PreachingOptions } from './PreachingOptions';
import { PreachingPage } from './PreachingPage';
import { SectionPicker, SectionPickerButton } from './SectionPicker';
import { TimerBar } from './TimerBar';

/** A thumb that strays to the edge must not close the sermon. */
const FULL_SCREEN = { gestureEnabled: false, autoHideHomeIndicator: true };

const hasSomethingToSay = ({ section, points, looseNotes, keptNotes }: OutlineEntry) =>
  points.length > 0 || (section.heading + looseNotes + keptNotes).trim() !== '';

/** An outline derived from the text is only excerpts, so such a sermon opens as its manuscript. */
function getDefaultMode(entries: OutlineEntry[]): PreachingMode {
  return entries.every(({ derived }) => derived) ? 'manuscript' : 'outline';
}

export function PreachScreen() {
  const { t } = useTranslation('outline');
  const query = useSermon(useLocalSearchParams<{ id: string }>().id);
  // The sermon is read once, so nothing that arrives later moves the words under the preacher.
  const [snapshot, setSnapshot] = useState<SermonDoc>();
  if (!snapshot && !query.isFetching && query.data?.sermon.deletedAt === null)
    setSnapshot(query.data);
  return snapshot ? (
    <Pulpit doc={snapshot} />
  ) : (
    <SermonUnavailable title={t('preach.title')} query={query} />
  );
}

function Pulpit({ doc }: { doc: SermonDoc }) {
  const { sermon } = doc;
  const { t } = useTranslation('outline');
  const entries = useMemo(() => outlineOf(doc).filter(hasSomethingToSay), [doc]);
  const sections = entries.map(({ section }) => section);
  const labelOf = useSectionLabels(sections);
  const index = useDelivery(({ sectionId }) =>
    Math.max(
      0,
      sections.findIndex(({ id }) => id === sectionId),
    ),
  );
  const appTheme = useAppScheme() === 'dark' ? 'dark' : 'white';
  const theme = usePreachingLook((look) => look.theme ?? appTheme);
  const mode = usePreachingLook((look) => look.mode ?? getDefaultMode(entries));
  const isTimerRunning = useDelivery(({ runningSince }) => runningSince !== null);
  const [isPickerOpen, setPickerOpen] = useState(false);

  usePulpitHold();
  // Android's edge swipe is its back button, so during a sermon that only vibrates.
  useAndroidBack(isTimerRunning ? haptics.light : null);
  useOpenDelivery(sermon.id);

  const outline = `/sermon/${sermon.id}/outline`;
  const leave = () => goBack(outline);
  const entry = entries[index];
  if (!entry) return <Redirect href={outline} />;

  const label = labelOf(entry.section);
  const position = t('preach.position', { number: index + 1, total: entries.length });
  const caption = label === entry.heading ? position : t('preach.caption', { label, position });

  return (
    <ThemeScope theme={theme}>
      <Screen edges={['top']}>
        <Stack.Screen options={FULL_SCREEN} />
        <StatusBar hidden />
        <TimerBar sections={sections} index={index} target={sermon.targetLengthMin} onLeave={leave}>
          <PreachingOptions theme={theme} />
        </TimerBar>
        <PreachingPage
          key={entry.section.id}
          entry={entry}
          mode={mode}
          header={<SectionPickerButton caption={caption} onPress={() => setPickerOpen(true)} />}
          passages={sermon.passages}
        />
        <PageTurner
          mode={mode}
          previous={entries[index - 1]}
          next={entries[index + 1]}
          onFinish={leave}
        />
        <SectionPicker
          entries={entries}
          currentId={entry.section.id}
          open={isPickerOpen}
          onClose={() => setPickerOpen(false)}
        />
      </Screen>
    </ThemeScope>
  );
}

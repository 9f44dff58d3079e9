import { withNote, type OutlineEntry } from '@tertius/core/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Prose } from '@/components/scripture/Prose';
import { Text } from '@/components/ui';

export interface ReadingProps {
  entry: OutlineEntry;
  passages: string | null;
  /** The size of the speaker notes, which the rest is scaled from. */
  fontSize: number;
}

interface KeyPointProps extends Omit<ReadingProps, 'entry'> {
  text: string;
  children: ReactNode;
}

export function KeyPoint({ text, passages, fontSize, children }: KeyPointProps) {
  return (
    <View role="listitem" className="gap-1.5 border-l-[3px] border-primary pl-4">
      <Prose
        text={`**${text.replaceAll('*', '').trim()}**`}
        passages={passages}
        fontSize={Math.round(fontSize * 0.86)}
      />
      {children}
    </View>
  );
}

interface PointsProps extends ReadingProps {
  /** Takes the speaker notes with one quotation corrected. */
  onMend?: (speakerNotes: string) => void;
}

/** A section's key points, each with its speaker note beneath. */
export function Points({ entry: { points, looseNotes }, onMend, ...setting }: PointsProps) {
  const { t } = useTranslation('outline');
  const note = (text: string, mend = onMend) =>
    text.trim() !== '' && <Prose variant="reading" text={text} onMend={mend} {...setting} />;
  if (points.length === 0)
    return note(looseNotes) || <Text variant="meta">{t('emptySection')}</Text>;
  return (
    <>
      <View role="list" style={{ gap: setting.fontSize }}>
        {points.map((point, index) => (
          <KeyPoint key={index} text={point.text} {...setting}>
            {note(point.note, onMend && ((text) => onMend(withNote(points, index, text))))}
          </KeyPoint>
        ))}
      </View>
      {note(looseNotes)}
    </>
  );
}

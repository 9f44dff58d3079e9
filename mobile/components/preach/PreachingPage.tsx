import type { OutlineEntry } from '@tertius/core/outline';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_HEADING_FONT_SCALE } from '@/components/editor/fontScale';
import { KeptNotes } from '@/components/outline/KeptNotes';
import { Points } from '@/components/outline/Points';
import { Prose } from '@/components/scripture/Prose';
import { Column, Text } from '@/components/ui';
import { useKeptPlace } from '@/hooks/preach/useKeptPlace';
import { usePreachingLook, type PreachingMode } from '@/stores/preaching';

interface PreachingPageProps {
  entry: OutlineEntry;
  mode: PreachingMode;
  header: ReactNode;
  passages: string | null;
}

/** One section, as its outline or in full. */
export function PreachingPage({ entry, mode, header, passages }: PreachingPageProps) {
  const fontSize = usePreachingLook((look) => look.fontSize);
  const keptPlace = useKeptPlace();
  const { kind, body } = entry.section;
  const headingSize = Math.min(40, fontSize * (kind === 'title' ? 1.5 : 1.25));
  const setting = { passages, fontSize };
  return (
    <ScrollView
      {...keptPlace}
      testID="preaching-page"
      tabIndex={0}
      scrollsToTop={false}
      className="flex-1"
    >
      <Column className="px-6 pb-12 pt-3" style={{ gap: fontSize }}>
        <View aria-live="polite">
          {header}
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            className="font-serif-bold text-ink"
            style={{ fontSize: headingSize, lineHeight: headingSize * 1.25 }}
          >
            {entry.heading}
          </Text>
        </View>
        {mode === 'manuscript' && kind !== 'title' && body.trim() !== '' ? (
          <Prose variant="reading" text={body} {...setting} />
        ) : (
          <>
            <Points entry={entry} {...setting} />
            <KeptNotes entry={entry} {...setting} />
          </>
        )}
      </Column>
    </ScrollView>
  );
}

import type { PassageRef } from '@tertius/core/schemas';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAndroidBack } from '@/hooks/bible/useAndroidBack';
import { useChapter } from '@/hooks/bible/useChapter';
import type { Reading } from '@/hooks/bible/useReading';
import { Loaded } from './Loaded';
import { ReaderToolbar } from './ReaderToolbar';
import { VerseList } from './VerseList';

interface ReaderProps {
  reading: Reading;
  asked?: readonly PassageRef[];
  /** Choosing a sermon's text: a plain tap selects. */
  picking?: boolean;
  /** Floats over the foot of the page. */
  children: ReactNode;
}

export function Reader({ reading, asked = [], picking = false, children }: ReaderProps) {
  const query = useChapter(reading.visit);
  const [floatingHeight, setFloatingHeight] = useState(0);
  useAndroidBack(reading.returnToOrigin ?? (reading.selection && reading.clear));

  return (
    <>
      <ReaderToolbar place={reading.visit} onOpen={reading.open} />
      <View className="flex-1">
        <Loaded query={query}>
          {(chapter) => (
            <VerseList
              key={reading.visit.id}
              chapter={chapter}
              reading={reading}
              asked={asked}
              picking={picking}
              bottomInset={floatingHeight}
            />
          )}
        </Loaded>
        <View
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) => setFloatingHeight(nativeEvent.layout.height)}
          className="absolute bottom-0 max-h-[65%] w-full max-w-lg gap-2 self-center px-3 pb-3"
        >
          {children}
        </View>
      </View>
    </>
  );
}

import { findBook } from '@tertius/core/scripture';
import type { TaggedVerse } from '@tertius/core/study';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/bible/Loaded';
import { SheetList } from '@/components/bible/SheetList';
import { Tappable, Text } from '@/components/ui';
import { useInterlinear } from '@/hooks/study/queries';
import type { StudyLinks, StudyTabProps } from './pages';
import { TabIntro } from './TabIntro';

interface InterlinearVerseProps extends Pick<StudyLinks, 'onPage'> {
  verse: TaggedVerse;
  translits: ReadonlyMap<string, string>;
}

function InterlinearVerse({
  verse: { verse, text, words },
  translits,
  onPage,
}: InterlinearVerseProps) {
  return (
    <View className="flex-row flex-wrap items-start gap-1.5 pb-3">
      <Text className="py-1 font-serif-bold text-[13px] leading-6 text-muted">{verse}</Text>
      {words.flatMap(({ start, end, ids }, index) => {
        const printed = text.slice(index === 0 ? 0 : start, words[index + 1]?.start).trim();
        if (ids.length === 0) {
          return (
            <Text key={start} className="py-1 font-serif text-[17px] leading-6">
              {printed}
            </Text>
          );
        }
        const word = text.slice(start, end);
        // One English word, such as "cannot", may stand for two: each gets a tile.
        return ids.map((id, nth) => (
          <Tappable
            key={`${start} ${id}`}
            aria-label={[word, translits.get(id)].join(', ')}
            onPress={() => onPage({ kind: 'word', id, title: word })}
            className="min-w-11 max-w-full items-center rounded-lg bg-fill px-2 py-1"
          >
            <Text className="font-serif text-[17px] leading-6 text-ink">
              {nth === 0 ? printed : '+'}
            </Text>
            <Text className="text-xs text-primary-strong">{translits.get(id)}</Text>
          </Tappable>
        ));
      })}
    </View>
  );
}

export function WordsTab({ passage, onPage, onLeave }: StudyTabProps) {
  const { t } = useTranslation('study');
  const hint = t(`words.${findBook(passage.book)?.testament ?? 'NT'}`);
  return (
    <Loaded query={useInterlinear(passage)}>
      {({ verses, translits }) => (
        <SheetList
          data={verses}
          ListHeaderComponent={<TabIntro passage={passage} hint={hint} onLeave={onLeave} />}
          renderItem={({ item }) => (
            <InterlinearVerse verse={item} translits={translits} onPage={onPage} />
          )}
        />
      )}
    </Loaded>
  );
}

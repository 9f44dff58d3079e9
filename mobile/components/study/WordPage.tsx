import type { PassageRef } from '@tertius/core/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/bible/Loaded';
import { VerseCard } from '@/components/bible/PassageCard';
import { SheetList } from '@/components/bible/SheetList';
import { Pill, Text } from '@/components/ui';
import { useTaggedVerses, useWord } from '@/hooks/study/queries';
import type { StudyLinks } from './pages';

function Occurrence({
  id,
  reference,
  onRead,
}: { id: string; reference: PassageRef } & Pick<StudyLinks, 'onRead'>) {
  const verse = useTaggedVerses(reference).data?.[0];
  const marks = verse?.words.filter(({ ids }) => ids.includes(id));
  return (
    <VerseCard
      references={[reference]}
      text={verse?.text}
      marks={marks}
      onPress={() => onRead(reference)}
    />
  );
}

function Part({ caption, children }: { caption: string; children?: ReactNode }) {
  return (
    <View className="gap-1">
      <Text variant="caption" role="heading" aria-level={2}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

export function WordPage({ id, onPage, onRead }: StudyLinks & { id: string }) {
  const { t } = useTranslation('study');
  return (
    <Loaded query={useWord(id)}>
      {({ entry, named, occurrences }) => (
        <SheetList
          data={occurrences}
          renderItem={({ item }) => <Occurrence id={id} reference={item} onRead={onRead} />}
          ListHeaderComponent={
            <View className="gap-5 pb-2">
              <View className="items-center gap-1 rounded-2xl bg-primary-tint p-5">
                <Text variant="caption" className="text-primary-strong">
                  {t(`word.language.${entry.language}`)}
                </Text>
                <Text
                  selectable
                  className="max-w-full text-center text-4xl leading-[52px] text-ink"
                >
                  {entry.lemma}
                </Text>
                <Text selectable variant="barTitle" className="max-w-full text-center">
                  {entry.translit}
                </Text>
                <Text className="max-w-full text-center italic">{entry.pronunciation}</Text>
              </View>
              <Part caption={t('word.definition')}>
                <Text selectable className="text-ink">
                  {entry.definition}
                </Text>
                <View className="flex-row flex-wrap gap-x-2">
                  {named.map(([other, title]) => (
                    <Pill
                      key={other}
                      label={`${title} · ${other}`}
                      onPress={() => onPage({ kind: 'word', id: other, title })}
                    />
                  ))}
                </View>
              </Part>
              {entry.renderings !== '' && (
                <Part caption={t('word.renderings')}>
                  <View className="flex-row flex-wrap gap-2 py-1">
                    {entry.commonest.map((rendering) => (
                      <Text
                        key={rendering.word}
                        className="rounded-lg bg-fill px-2.5 py-1 text-ink"
                      >
                        {t('word.rendering', rendering)}
                      </Text>
                    ))}
                  </View>
                  <Text selectable variant="meta">
                    {t('word.allRenderings', { renderings: entry.renderings })}
                  </Text>
                </Part>
              )}
              {occurrences.length > 0 && (
                <Part caption={t('word.occurrences', { count: occurrences.length })} />
              )}
            </View>
          }
        />
      )}
    </Loaded>
  );
}

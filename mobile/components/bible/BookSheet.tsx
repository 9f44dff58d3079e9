import type { PassageRef } from '@tertius/core/schemas';
import { BOOKS, findBook, type Book } from '@tertius/core/scripture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments, Sheet, Text } from '@/components/ui';
import { chapterName, wholeChapter, type ChapterPlace } from '@/lib/bible/places';
import { TileGrid } from './TileGrid';

interface BookSheetProps {
  open: boolean;
  onClose: () => void;
  place: ChapterPlace;
  onOpen: (passage: PassageRef) => void;
}

const TESTAMENTS = ['OT', 'NT'] as const;

export function BookSheet({ open, onClose, place, onOpen }: BookSheetProps) {
  const { t } = useTranslation('bible');
  const [book, setBook] = useState<Book>();
  const [chosenTestament, setTestament] = useState<Book['testament']>();
  const current = findBook(place.book);
  const testament = chosenTestament ?? current?.testament ?? 'OT';

  const openChapter = ({ name }: Book, chapter: number) =>
    onOpen(wholeChapter({ book: name, chapter }));

  return (
    <Sheet
      open={open}
      onClose={onClose}
      onClosed={() => {
        setBook(undefined);
        setTestament(undefined);
      }}
      title={book?.name ?? t('books.title')}
      subtitle={book && t('books.chooseChapter')}
      onBack={book && (() => setBook(undefined))}
      height={0.9}
      scroll={false}
    >
      {book ? (
        <TileGrid
          items={book.verseCounts.map((_, index) => index + 1)}
          columns={5}
          current={book === current ? place.chapter : undefined}
          labelOf={(chapter) => chapterName({ book: book.name, chapter })}
          onPress={(chapter) => openChapter(book, chapter)}
        >
          {(chapter) => (
            <Text variant="cardTitle" className="text-center">
              {chapter}
            </Text>
          )}
        </TileGrid>
      ) : (
        <>
          <Segments
            label={t('books.testament')}
            options={TESTAMENTS.map((value) => ({ value, label: t(`books.${value}`) }))}
            value={testament}
            onChange={setTestament}
            className="mx-5 mb-2"
          />
          <TileGrid
            key={testament}
            items={BOOKS.filter((each) => each.testament === testament)}
            columns={2}
            current={current}
            labelOf={({ name }) => name}
            onPress={(chosen) =>
              chosen.verseCounts.length === 1 ? openChapter(chosen, 1) : setBook(chosen)
            }
          >
            {({ name, verseCounts }) => (
              <View className="px-2.5 py-2">
                <Text variant="label" className="text-[15px] leading-5">
                  {name}
                </Text>
                <Text variant="meta" className="text-[13px] leading-5">
                  {t('books.chapters', { count: verseCounts.length })}
                </Text>
              </View>
            )}
          </TileGrid>
        </>
      )}
    </Sheet>
  );
}

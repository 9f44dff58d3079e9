import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import type { PassageRef } from '@tertius/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Icon, IconButton, Tappable, Text } from '@/components/ui';
import { chapterName, type ChapterPlace } from '@/lib/bible/places';
import { BookSheet } from './BookSheet';
import { ReadingSettingsSheet } from './ReadingSettingsSheet';
import { SearchSheet } from './SearchSheet';

interface ReaderToolbarProps {
  place: ChapterPlace;
  onOpen: (passage: PassageRef) => void;
}

export function ReaderToolbar({ place, onOpen }: ReaderToolbarProps) {
  const { t } = useTranslation('bible');
  const [sheet, setSheet] = useState<'books' | 'search' | 'settings' | null>(null);
  const close = () => setSheet(null);
  const name = chapterName(place);

  function go(passage: PassageRef) {
    close();
    onOpen(passage);
  }

  return (
    <View className="border-b border-line">
      <Column className="flex-row flex-wrap items-center gap-x-1.5 py-2 pl-4 pr-2">
        <Tappable
          aria-label={t('choosePlace', { place: name })}
          onPress={() => setSheet('books')}
          className="max-w-full flex-row items-center gap-1 rounded-xl bg-fill pl-3 pr-2"
        >
          <Text variant="label" className="shrink text-[15px] leading-6">
            {name}
          </Text>
          <Icon as={ChevronDown} size={16} color="muted" />
        </Tappable>
        <Text
          accessibilityHint={t('translationName')}
          className="rounded-lg bg-primary-tint px-2.5 py-1.5 text-sm font-semibold text-primary-strong"
        >
          {t('translation')}
        </Text>
        <View className="ml-auto flex-row">
          <IconButton
            icon={Search}
            iconSize={22}
            label={t('search.title')}
            onPress={() => setSheet('search')}
          />
          <IconButton
            icon={ALargeSmall}
            iconSize={24}
            label={t('settings.title')}
            onPress={() => setSheet('settings')}
          />
        </View>
      </Column>
      <BookSheet open={sheet === 'books'} onClose={close} place={place} onOpen={go} />
      <SearchSheet open={sheet === 'search'} onClose={close} onOpen={go} />
      <ReadingSettingsSheet open={sheet === 'settings'} onClose={close} />
    </View>
  );
}

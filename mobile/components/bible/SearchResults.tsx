import type { PassageRef } from '@tertius/core/schemas';
import { findMatches, referenceTo } from '@tertius/core/scripture';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { EmptyState, Text } from '@/components/ui';
import { useBibleSearch, type SearchOutcome } from '@/hooks/bible/useBibleSearch';
import { Loaded } from './Loaded';
import { PassageCard, VerseCard } from './PassageCard';
import { SheetList } from './SheetList';

interface SearchResultsProps {
  query: string;
  onOpen: (passage: PassageRef) => void;
}

function Summary({ places, problem, verses, onOpen }: SearchOutcome & SearchResultsProps) {
  const { t } = useTranslation('bible');
  const nothing = places.length + verses.length === 0;
  return (
    <View aria-live="polite" className="gap-2 pb-2">
      {nothing && (
        <EmptyState
          icon={SearchX}
          title={t(problem ? 'search.noPlace' : 'search.none')}
          message={problem ?? t('search.noneHint')}
        />
      )}
      {places.length > 0 && <Text variant="caption">{t('search.goTo')}</Text>}
      {places.map((place, index) => (
        <PassageCard key={index} references={[place]} lines={3} onPress={() => onOpen(place)} />
      ))}
      {verses.length > 0 && (
        <Text variant="caption" className={places.length > 0 ? 'mt-3' : undefined}>
          {t('search.count', { count: verses.length })}
        </Text>
      )}
    </View>
  );
}

export const SearchResults = memo(function SearchResults({ query, onOpen }: SearchResultsProps) {
  return (
    <Loaded query={useBibleSearch(query)}>
      {(found) => (
        <SheetList
          key={found.query}
          data={found.verses}
          onScrollBeginDrag={() => Keyboard.dismiss()}
          ListHeaderComponent={<Summary {...found} onOpen={onOpen} />}
          renderItem={({ item }) => (
            <VerseCard
              references={[referenceTo(item)]}
              text={item.text}
              marks={findMatches(item.text, found.query)}
              onPress={() => onOpen(referenceTo(item))}
            />
          )}
        />
      )}
    </Loaded>
  );
});

import type { PassageRef } from '@tertius/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Pill, SearchField, Sheet, Text } from '@/components/ui';
import { MIN_QUERY_CHARACTERS, placesNamed } from '@/hooks/bible/useBibleSearch';
import { useDebounced } from '@/hooks/useDebounced';
import { SearchResults } from './SearchResults';

interface SearchSheetProps {
  open: boolean;
  onClose: () => void;
  onOpen: (passage: PassageRef) => void;
}

const TYPING_PAUSE_MS = 200;

/** The query outlasts the sheet, so that several results can be read in turn. */
export function SearchSheet({ open, onClose, onOpen }: SearchSheetProps) {
  const { t } = useTranslation('bible');
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim(), TYPING_PAUSE_MS);

  function submit() {
    const [place] = placesNamed(typed);
    // A bare "Job" or "mark" may be a word to find, so only a numbered place opens at once.
    if (place && /\d/.test(typed)) onOpen(place);
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('search.title')} height={0.9} scroll={false}>
      <SearchField
        autoFocus
        selectTextOnFocus
        label={t('search.field')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        className="mx-5 mb-3"
      />
      {query.length >= MIN_QUERY_CHARACTERS ? (
        <SearchResults query={query} onOpen={onOpen} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-5">
          <Text variant="meta">{t('search.help')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {t('search.examples', { returnObjects: true }).map((example) => (
              <Pill key={example} label={example} onPress={() => setTyped(example)} />
            ))}
          </View>
        </ScrollView>
      )}
    </Sheet>
  );
}

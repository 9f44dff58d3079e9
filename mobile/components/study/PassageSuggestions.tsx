import { formatReference } from '@tertius/core/scripture';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PassageCard } from '@/components/bible/PassageCard';
import { Button, Text } from '@/components/ui';
import { useSuggestions } from '@/hooks/study/queries';
import { useDebounced } from '@/hooks/useDebounced';

interface PassageSuggestionsProps {
  text: string;
  onPick: (reference: string) => void;
}

const TYPING_PAUSE_MS = 300;
const SHOWN_AT_FIRST = 3;

/** Texts for the theme being typed. It is only an offer, so it shows nothing when it has none. */
export function PassageSuggestions({ text, onPick }: PassageSuggestionsProps) {
  const { t } = useTranslation('study');
  const { data: suggestions = [] } = useSuggestions(useDebounced(text.trim(), TYPING_PAUSE_MS));
  const [all, setAll] = useState(false);
  const shown = all ? suggestions : suggestions.slice(0, SHOWN_AT_FIRST);
  if (shown.length === 0) return null;

  return (
    <View className="gap-2">
      <Text variant="caption" aria-live="polite">
        {t('suggestions')}
      </Text>
      {shown.map(({ reference, topic }) => {
        const cited = formatReference(reference);
        return (
          <PassageCard
            key={cited}
            references={[reference]}
            note={topic}
            lines={2}
            onPress={() => onPick(cited)}
          />
        );
      })}
      {shown.length < suggestions.length && (
        <Button
          size="sm"
          variant="ghost"
          label={t('more', { count: suggestions.length - shown.length })}
          className="-mb-2"
          onPress={() => setAll(true)}
        />
      )}
    </View>
  );
}

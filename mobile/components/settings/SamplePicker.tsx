import { FlashList } from '@shopify/flash-list';
import type { SermonSummary } from '@tertius/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow, SearchField, Sheet, Text } from '@/components/ui';
import { searchTitles } from '@/lib/sermons/titleSearch';
import { updatedLabel } from '@/lib/sermons/updatedLabel';

interface SamplePickerProps {
  open: boolean;
  sermons: SermonSummary[];
  onPick: (id: string) => void;
  onClose: () => void;
}

export function SamplePicker({ open, onClose, ...choices }: SamplePickerProps) {
  const { t } = useTranslation('account');
  return (
    <Sheet open={open} onClose={onClose} title={t('preaching.add')} height={0.8} scroll={false}>
      <Choices {...choices} />
    </Sheet>
  );
}

function Choices({ sermons, onPick }: Pick<SamplePickerProps, 'sermons' | 'onPick'>) {
  const { t } = useTranslation(['account', 'common']);
  const [query, setQuery] = useState('');
  const matches = searchTitles(sermons, query.trim());
  return (
    <>
      <View className="px-5 pb-3">
        <SearchField label={t('preaching.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Text className="p-5 text-center">{t('preaching.noMatch')}</Text>}
        renderItem={({ item }) => (
          <OptionRow
            className="mx-5 mb-3"
            label={item.title}
            hint={`${t(`common:occasion.${item.occasion}`)} · ${updatedLabel(item.updatedAt)}`}
            onPress={() => onPick(item.id)}
          />
        )}
      />
    </>
  );
}

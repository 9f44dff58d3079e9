import { FlashList } from '@shopify/flash-list';
import type { Sermon } from '@tertius/core/schemas';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow, SearchField, Sheet, Text } from '@/components/ui';

interface SamplePickerProps {
  open: boolean;
  sermons: Pick<Sermon, 'id' | 'title' | 'occasion' | 'updatedAt'>[];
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
  const matches = sermons.filter(({ title }) =>
    title.toLowerCase().includes(query.trim().toLowerCase()),
  );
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
            hint={`${t(`common:occasion.${item.occasion}`)} · ${format(item.updatedAt, 'PP')}`}
            onPress={() => onPick(item.id)}
          />
        )}
      />
    </>
  );
}

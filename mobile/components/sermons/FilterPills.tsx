import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Pill } from '@/components/ui';
import { FILTERS, type Filter } from '@/lib/sermons/filters';

export function FilterPills({
  value,
  onChange,
}: {
  value: Filter;
  onChange: (filter: Filter) => void;
}) {
  const { t } = useTranslation('sermons');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('filter.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5"
    >
      {FILTERS.map((filter) => (
        <Pill
          key={filter}
          label={t(`filter.${filter}`)}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

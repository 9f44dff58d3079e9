import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuotations } from '@/hooks/scripture';
import { useDebounced } from '@/hooks/useDebounced';
import { useFindingSheet } from './useFindingSheet';
import { WarningChip } from './WarningChip';

interface QuotationMarkersProps {
  text: string;
  passages?: string | null;
  onMend?: (text: string) => void;
}

const TYPING_PAUSE_MS = 500;

/** A text field cannot hold markers, so they stand under it. */
export function QuotationMarkers({ text, passages, onMend }: QuotationMarkersProps) {
  const { t } = useTranslation('scripture');
  const settled = useDebounced(text, TYPING_PAUSE_MS);
  const { data, isError, refetch } = useQuotations({ text: settled, earlier: [] }, passages);
  const { show, sheet } = useFindingSheet(text, onMend);
  const marked = data?.checks.filter(({ verify }) => verify) ?? [];
  return (
    <>
      {isError && <WarningChip label={t('unchecked')} onPress={() => void refetch()} />}
      {data && marked.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {marked.map((check, i) => (
            <WarningChip
              key={i}
              label={t('verifyReference', {
                reference: data.text.slice(check.citation.start, check.citation.end),
              })}
              onPress={() => show({ ...data, start: 0, check })}
            />
          ))}
        </View>
      )}
      {sheet}
    </>
  );
}

import { countCharacters } from '@tertius/core/text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from './Text';

interface FieldNoteProps {
  id: string;
  value: string;
  hint?: string;
  error?: string;
  limit?: number;
}

/** The line under a field: its error or hint, and its counter. */
export function FieldNote({ id, value, hint, error, limit }: FieldNoteProps) {
  const { t } = useTranslation();
  useAnnouncement(error);
  if (!error && !hint && limit === undefined) return null;
  const used = countCharacters(value);
  return (
    <View id={id} className="flex-row gap-3">
      {error ? (
        <Text key="error" variant="meta" role="alert" className="flex-1 text-danger">
          {error}
        </Text>
      ) : (
        <Text variant="meta" className="flex-1">
          {hint}
        </Text>
      )}
      {limit !== undefined && (
        <Text variant="meta" className={used > limit ? 'font-semibold text-danger' : undefined}>
          {t('counter', { used, limit })}
        </Text>
      )}
    </View>
  );
}

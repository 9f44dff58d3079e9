import type { Sermon } from '@tertius/core/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';

/** What the sermon was started from. It stands in for the first message. */
export function BriefCard({ sermon }: { sermon: Sermon }) {
  const { t } = useTranslation('chat');
  return (
    <View className="mb-1 gap-1 rounded-2xl bg-fill px-4 py-3">
      <Text variant="caption" className="text-xs">
        {t(`brief.${sermon.sourceType}`)}
      </Text>
      <Text variant="scripture" className="leading-7">
        {sermon.sourceText}
      </Text>
      {sermon.audienceNote ? (
        <Text variant="meta">{t('brief.audience', { note: sermon.audienceNote })}</Text>
      ) : null}
      {sermon.notes ? (
        <Text variant="meta" numberOfLines={2}>
          {t('brief.notes', { note: sermon.notes })}
        </Text>
      ) : null}
    </View>
  );
}

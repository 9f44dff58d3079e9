import type { SermonSummary } from '@tertius/core/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { Excerpt } from './Excerpt';

interface SermonDetailsProps {
  sermon: SermonSummary;
  /** A search whose words to show in their context. */
  excerptFor?: string;
  note: string;
  children: ReactNode;
}

export function SermonDetails({ sermon, excerptFor, note, children }: SermonDetailsProps) {
  const { t } = useTranslation();
  const source = sermon.passages ?? sermon.sourceText;
  return (
    <>
      <Text variant="cardTitle" numberOfLines={2} className="pr-9">
        {sermon.title}
      </Text>
      {source !== sermon.title && (
        <Text numberOfLines={1} className="mt-0.5 font-serif-italic">
          {source}
        </Text>
      )}
      {excerptFor && <Excerpt sermonId={sermon.id} query={excerptFor} />}
      <View className="mt-3 flex-row flex-wrap items-end justify-between gap-2">
        <View className="shrink">
          <Text className="text-sm font-medium">
            {t(`occasion.${sermon.occasion}`)} · {t('minutes', { count: sermon.targetLengthMin })}
          </Text>
          <Text variant="meta" className="text-[13px] leading-5">
            {note}
          </Text>
        </View>
        {children}
      </View>
    </>
  );
}

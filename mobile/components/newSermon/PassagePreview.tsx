import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences } from '@tertius/core/scripture';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PassageText } from '@/components/scripture/PassageText';
import { PreachedBefore } from '@/components/study/PreachedBefore';
import { Text } from '@/components/ui';

export const PassagePreview = memo(function PassagePreview({
  references,
}: {
  references: PassageRef[];
}) {
  const { t } = useTranslation('sermons');
  return (
    <>
      <View className="gap-1 border-l-[3px] border-gold pl-4">
        <Text variant="caption" aria-live="polite">
          {t('form.preview', { reference: formatReferences(references) })}
        </Text>
        <PassageText references={references} maxVerses={3} fontSize={16} />
      </View>
      <PreachedBefore references={references} />
    </>
  );
});

import type { Sermon } from '@tertius/core/schemas';
import { WORDS_PER_MINUTE } from '@tertius/core/sermon';
import { useTranslation } from 'react-i18next';
import { LengthSlider, Sheet, Text } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';

interface LengthSheetProps {
  sermon: Sermon;
  words: number;
  open: boolean;
  onClose: () => void;
}

export function LengthSheet({ sermon, words, ...sheet }: LengthSheetProps) {
  const { t } = useTranslation('editor');
  const edit = useEdit();
  const target = sermon.targetLengthMin;
  return (
    <Sheet {...sheet} title={t('length.title')}>
      <LengthSlider
        label={t('length.target')}
        value={target}
        onChange={(targetLengthMin) =>
          edit({ type: 'sermon.update', sermonId: sermon.id, targetLengthMin })
        }
      />
      <Text variant="meta">
        {t('length.explanation', {
          words,
          target,
          pace: WORDS_PER_MINUTE,
          targetWords: target * WORDS_PER_MINUTE,
        })}
      </Text>
    </Sheet>
  );
}

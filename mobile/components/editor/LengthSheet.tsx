import { OCCASIONS, type Sermon } from '@tertius/core/schemas';
import { WORDS_PER_MINUTE } from '@tertius/core/sermon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LengthSlider, Pill, Sheet, Text } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';

interface LengthFormProps {
  sermon: Sermon;
  words: number;
}

interface LengthSheetProps extends LengthFormProps {
  open: boolean;
  onClose: () => void;
}

export function LengthSheet({ sermon, words, ...sheet }: LengthSheetProps) {
  const { t } = useTranslation('editor');
  return (
    <Sheet {...sheet} title={t('length.title')}>
      <LengthForm sermon={sermon} words={words} />
    </Sheet>
  );
}

function LengthForm({ sermon, words }: LengthFormProps) {
  const { t } = useTranslation(['editor', 'common']);
  const edit = useEdit();
  const target = sermon.targetLengthMin;
  return (
    <>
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
      <Text variant="label" className="mt-3">
        {t('length.occasion')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('length.occasion')}
        className="flex-row flex-wrap gap-x-2"
      >
        {OCCASIONS.map((occasion) => (
          <Pill
            key={occasion}
            label={t(`common:occasion.${occasion}`)}
            selected={occasion === sermon.occasion}
            onPress={() => edit({ type: 'sermon.update', sermonId: sermon.id, occasion })}
          />
        ))}
      </View>
    </>
  );
}

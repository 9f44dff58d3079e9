import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/ui';

/** With text larger than this, the words would leave the title no room. */
const LARGEST_LABELLED_SCALE = 1.4;

export function ViewDraftButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('chat');
  const button = { label: t('viewDraft'), variant: 'tinted', onPress } as const;
  return useWindowDimensions().fontScale > LARGEST_LABELLED_SCALE ? (
    <IconButton icon={ScrollText} {...button} />
  ) : (
    <Button size="sm" {...button} />
  );
}

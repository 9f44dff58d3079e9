import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

/** At large font scales it is an icon, because the label would leave the title no room. */
export function ViewDraftButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('chat');
  const button = { label: t('viewDraft'), variant: 'tinted', onPress } as const;
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE ? (
    <IconButton icon={ScrollText} {...button} />
  ) : (
    <Button size="sm" {...button} />
  );
}

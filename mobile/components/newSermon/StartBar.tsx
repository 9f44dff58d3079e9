import type { Brief } from '@tertius/core/schemas';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Text } from '@/components/ui';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';

/** Repeats the occasion and length, which may be scrolled out of sight when Start is pressed. */
export function StartBar({ onStart, onWrite }: { onStart: () => void; onWrite: () => void }) {
  const { t } = useTranslation(['sermons', 'common']);
  const [occasion, minutes] = useWatch<Brief, ['occasion', 'targetLengthMin']>({
    name: ['occasion', 'targetLengthMin'],
  });
  const { bottom } = useSafeAreaInsets();
  const online = useOnline();
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom: bottom }}>
      <Column className="gap-2 px-4 pb-3 pt-2">
        <Text variant="meta" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} className="text-center">
          {online
            ? `${t(`common:occasion.${occasion}`)} · ${t('common:minutes', { count: minutes })}`
            : t('form.offline')}
        </Text>
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          <Button
            size="lg"
            variant="outline"
            className="grow px-4"
            label={t('form.byHand')}
            onPress={onWrite}
          />
          <Button
            size="lg"
            icon={Sparkles}
            className="grow-[3]"
            label={t('form.start')}
            onPress={onStart}
          />
        </View>
      </Column>
    </View>
  );
}

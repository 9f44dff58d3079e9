import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { goBack } from '@/lib/goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when no screen is behind this one; `false` hides the button. */
  back?: Href | false;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, back = '/', leading, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-card" style={{ paddingTop: top }}>
      <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
        {back !== false && (
          <IconButton
            icon={ArrowLeft}
            variant="fill"
            label={t('back')}
            onPress={() => goBack(back)}
          />
        )}
        {leading}
        <View className="min-w-0 flex-1">
          <Text
            variant="barTitle"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions && <View className="flex-row items-center gap-1">{actions}</View>}
      </View>
    </View>
  );
}

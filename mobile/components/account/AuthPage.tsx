import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { Card, KeyboardScroll, Screen, Text } from '@/components/ui';
import { GRADIENTS, SHADOWS } from '@/constants/theme';

/** Below this height the name sits beside the logo, so that the form fits without scrolling. */
const TALL = 820;

interface AuthPageProps {
  title: string;
  subtitle: string;
  /** Text buttons for the foot of the card. */
  links: ReactNode;
  children: ReactNode;
}

export function AuthPage({ title, subtitle, links, children }: AuthPageProps) {
  const { t } = useTranslation(['account', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const tall = useWindowDimensions().height - top - bottom >= TALL;
  const markSize = tall ? 64 : 36;
  return (
    <Screen lightStatusBar edges={['top']}>
      <LinearGradient
        colors={GRADIENTS.signIn}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardScroll className="grow justify-center gap-5 p-5">
        <View className="items-center gap-1">
          <View className={`items-center justify-center gap-3 ${tall ? '' : 'flex-row flex-wrap'}`}>
            <View className={`bg-white/15 ${tall ? 'rounded-3xl p-3' : 'rounded-2xl p-1.5'}`}>
              <Image aria-hidden source={mark} style={{ width: markSize, height: markSize }} />
            </View>
            <Text className="text-4xl font-bold tracking-tight text-white">
              {t('common:appName')}
            </Text>
          </View>
          <Text className="text-center text-white">{t('tagline')}</Text>
        </View>
        <Card
          role="form"
          aria-label={title}
          className="w-full max-w-[420px] gap-4 self-center rounded-[28px] p-6"
          style={[SHADOWS.signIn, { marginBottom: bottom }]}
        >
          <View className="gap-1">
            <Text variant="title" role="heading" className="text-center text-2xl">
              {title}
            </Text>
            <Text variant="meta" className="text-center">
              {subtitle}
            </Text>
          </View>
          {children}
          <View className="-mx-4 -mb-3 -mt-1 flex-row flex-wrap justify-evenly">{links}</View>
        </Card>
      </KeyboardScroll>
    </Screen>
  );
}

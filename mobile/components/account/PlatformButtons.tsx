import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { usePlatformSignIn } from '@/hooks/account/usePlatformSignIn';

export function PlatformButtons({ onFailure }: { onFailure: (failure: unknown) => void }) {
  const { t } = useTranslation('account');
  const { providers, pending, signIn } = usePlatformSignIn(onFailure);
  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View aria-hidden className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-line" />
        <Text variant="caption" className="text-xs">
          {t('or')}
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      {providers.includes('apple') && (
        <AppleAuthenticationButton
          accessibilityLabel={t('continueWith.apple')}
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle.WHITE_OUTLINE}
          cornerRadius={16}
          style={{ height: 56 }}
          onPress={() => void signIn('apple')}
        />
      )}
      {providers.includes('google') && (
        <Button
          variant="outline"
          size="lg"
          label={t('continueWith.google')}
          loading={pending === 'google'}
          onPress={() => void signIn('google')}
        />
      )}
    </View>
  );
}

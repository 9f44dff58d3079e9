import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Column, Screen, ScreenHeader, Text } from '@/components/ui';

const SOURCES = ['bible', 'topics', 'lexicon', 'fonts'] as const;

export function CreditsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen edges={['bottom']} className="bg-grouped">
      <ScreenHeader
        title={t('credits.title')}
        subtitle={t('credits.version', { version: Constants.expoConfig?.version })}
        back="/settings"
      />
      <ScrollView tabIndex={0}>
        <Column className="gap-3 p-4">
          <View className="gap-1 px-4 py-5">
            <Text variant="scripture" className="text-center">
              {t('credits.verse')}
            </Text>
            <Text variant="meta" className="text-center">
              {t('credits.verseReference')}
            </Text>
          </View>
          {SOURCES.map((source) => (
            <View key={source} className="gap-1 rounded-xl bg-card p-4">
              <Text variant="label" role="heading" aria-level={2}>
                {t(`credits.sources.${source}.title`)}
              </Text>
              <Text className="text-[15px] leading-[22px]">
                {t(`credits.sources.${source}.text`)}
              </Text>
            </View>
          ))}
        </Column>
      </ScrollView>
    </Screen>
  );
}

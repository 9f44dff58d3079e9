import { formatReference } from '@tertius/core/scripture';
import { router, useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Screen, ScreenHeader, ThemeScope } from '@/components/ui';
import { useReading } from '@/hooks/bible/useReading';
import { useReadingTheme } from '@/hooks/bible/useReadingTheme';
import { wholeChapter } from '@/lib/bible/places';
import { usePassagePick } from '@/stores/passagePick';
import { FloatingBar } from './FloatingBar';
import { Reader } from './Reader';

export function PassagePickScreen() {
  const { t } = useTranslation('bible');
  const { theme } = useReadingTheme();
  const reading = useReading();
  const focused = useIsFocused();
  const onPick = usePassagePick((request) => request.onPick);
  const passage = formatReference(reading.selection ?? wholeChapter(reading.visit));

  function pick() {
    // After a reload no form is waiting behind this screen, so a new one opens.
    if (onPick && router.canGoBack()) {
      onPick(passage);
      router.back();
    } else router.replace({ pathname: '/sermon/new', params: { passage } });
  }

  return (
    <ThemeScope theme={theme}>
      <Screen edges={['bottom']}>
        <ScreenHeader title={t('pick.title')} subtitle={t('pick.subtitle')} back="/sermon/new" />
        <Reader picking reading={reading}>
          <FloatingBar>
            <View className="flex-row items-center gap-2">
              {/* A second tap, while the screen slides away, would go back twice. */}
              <Button
                label={t('pick.use', { reference: passage })}
                className="flex-1"
                disabled={!focused}
                onPress={pick}
              />
              {reading.selection && (
                <IconButton
                  icon={X}
                  variant="fill"
                  label={t('selection.clear')}
                  onPress={reading.clear}
                />
              )}
            </View>
          </FloatingBar>
        </Reader>
      </Screen>
    </ThemeScope>
  );
}

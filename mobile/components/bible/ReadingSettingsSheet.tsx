import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, Stepper, Tappable, Text, ThemeScope } from '@/components/ui';
import { READING_THEMES } from '@/constants/theme';
import { useReadingTheme } from '@/hooks/bible/useReadingTheme';
import { READER_FONT_SIZE, useReader } from '@/stores/reader';

function ThemeSwatches() {
  const { t } = useTranslation('bible');
  const { theme: chosen, setTheme } = useReadingTheme();
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} className="flex-row flex-wrap gap-2">
      {READING_THEMES.map((theme) => (
        <Tappable
          key={theme}
          role="radio"
          aria-label={t(`settings.${theme}`)}
          aria-checked={theme === chosen}
          onPress={() => setTheme(theme)}
          className={`min-w-24 grow rounded-2xl border-[3px] p-0.5 ${theme === chosen ? 'border-primary' : 'border-card'}`}
        >
          <ThemeScope theme={theme} className="grow">
            <View className="items-center rounded-xl border border-line bg-page px-2 py-3">
              <Text className="font-serif text-2xl text-ink">{t('settings.sample')}</Text>
              <Text variant="meta">{t(`settings.${theme}`)}</Text>
            </View>
          </ThemeScope>
        </Tappable>
      ))}
    </View>
  );
}

function RedLettersSwitch() {
  const { t } = useTranslation('bible');
  const on = useReader((reader) => reader.redLetters);
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      onPress={() => useReader.setState({ redLetters: !on })}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text variant="label">{t('settings.redLetters')}</Text>
        <Text variant="meta">{t('settings.redLettersHint')}</Text>
      </View>
      <View
        className={`w-[52px] rounded-full p-1 ${on ? 'items-end bg-primary' : 'items-start bg-muted/60'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tappable>
  );
}

export function ReadingSettingsSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation('bible');
  const size = useReader((reader) => reader.fontSize);
  return (
    // The page behind is the preview, so it is only lightly dimmed.
    <Sheet open={open} onClose={onClose} title={t('settings.title')} backdropOpacity={0.2}>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text variant="label">{t('settings.size')}</Text>
        <Stepper
          label={t('settings.size')}
          value={size}
          {...READER_FONT_SIZE}
          onChange={(fontSize) => useReader.setState({ fontSize })}
        />
      </View>
      <ThemeSwatches />
      <RedLettersSwitch />
    </Sheet>
  );
}

import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow, Sheet } from '@/components/ui';
import { APPEARANCES, useAppearance } from '@/stores/appearance';
import { SettingsRow } from './SettingsRow';

const ICONS = { system: SunMoon, light: Sun, dark: Moon };

export function AppearanceRow() {
  const { t } = useTranslation('account');
  const { appearance, setAppearance } = useAppearance();
  const [open, setOpen] = useState(false);
  const title = t('settings.appearance');
  return (
    <>
      <SettingsRow
        icon={ICONS[appearance]}
        tile="navy"
        label={title}
        value={t(`settings.appearances.${appearance}`)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <View role="radiogroup" aria-label={title} className="gap-3">
          {APPEARANCES.map((option) => (
            <OptionRow
              key={option}
              icon={ICONS[option]}
              label={t(`settings.appearances.${option}`)}
              selected={option === appearance}
              onPress={() => setAppearance(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Segments, Sheet, Stepper, Text } from '@/components/ui';
import { delivery, PREACHING_THEMES, usePreachingLook } from '@/stores/preaching';

const FONT_SIZES = { min: 16, max: 44, step: 2 };

export function PreachingOptions({ theme }: { theme: (typeof PREACHING_THEMES)[number] }) {
  const { t } = useTranslation('outline');
  const fontSize = usePreachingLook((look) => look.fontSize);
  const [open, setOpen] = useState(false);

  function restart() {
    delivery.restart();
    setOpen(false);
  }

  return (
    <>
      <IconButton
        icon={ALargeSmall}
        iconSize={24}
        label={t('preach.options')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('preach.options')}
        backdropOpacity={0.3}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <Text variant="label">{t('preach.size')}</Text>
          <Stepper
            {...FONT_SIZES}
            label={t('preach.size')}
            value={fontSize}
            onChange={(size) => usePreachingLook.setState({ fontSize: size })}
          />
        </View>
        <Segments
          label={t('preach.theme')}
          options={PREACHING_THEMES.map((value) => ({ value, label: t(`preach.themes.${value}`) }))}
          value={theme}
          onChange={(chosen) => usePreachingLook.setState({ theme: chosen })}
        />
        <Button
          label={t('preach.restart')}
          icon={RotateCcw}
          variant="outline"
          className="mt-2"
          onPress={restart}
        />
      </Sheet>
    </>
  );
}

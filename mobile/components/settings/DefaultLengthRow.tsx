import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LengthSlider, Sheet } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';
import { SettingsRow } from './SettingsRow';

export function DefaultLengthRow({ minutes }: { minutes: number }) {
  const { t } = useTranslation(['account', 'common']);
  const edit = useEdit();
  const [open, setOpen] = useState(false);
  // The saved value comes back a moment later, which would make the thumb jump under a finger.
  const [chosen, setChosen] = useState(minutes);

  function show() {
    setChosen(minutes);
    setOpen(true);
  }

  function choose(defaultLengthMin: number) {
    if (edit({ type: 'account.update', defaultLengthMin })) setChosen(defaultLengthMin);
  }

  return (
    <>
      <SettingsRow
        icon={Clock}
        tile="primary"
        label={t('settings.defaultLength')}
        value={t('common:minutes', { count: minutes })}
        onPress={show}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('settings.defaultLength')}>
        <LengthSlider label={t('settings.defaultLengthLabel')} value={chosen} onChange={choose} />
        <Button
          size="lg"
          className="mt-2"
          label={t('settings.done')}
          onPress={() => setOpen(false)}
        />
      </Sheet>
    </>
  );
}

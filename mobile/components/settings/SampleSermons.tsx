import { LIMITS } from '@tertius/core/schemas';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconButton, Text } from '@/components/ui';
import { useEdit } from '@/hooks/editor/useEdit';
import { useAccount, useSermons } from '@/hooks/library';
import { SamplePicker } from './SamplePicker';

export function SampleSermons() {
  const { t } = useTranslation('account');
  const edit = useEdit();
  const { sampleSermonIds } = useAccount().user.preaching;
  const { data: sermons } = useSermons();
  const [picking, setPicking] = useState(false);

  const { chosen, others } = useMemo(() => {
    const written = (sermons ?? []).filter(
      ({ status, deletedAt }) => status !== 'drafting' && !deletedAt,
    );
    return {
      chosen: written.filter(({ id }) => sampleSermonIds.includes(id)),
      others: written.filter(({ id }) => !sampleSermonIds.includes(id)),
    };
  }, [sermons, sampleSermonIds]);
  const ids = chosen.map(({ id }) => id);
  const save = (next: string[]) =>
    edit({ type: 'account.update', preaching: { sampleSermonIds: next } });

  function add(id: string) {
    if (picking) save([...ids, id]);
    setPicking(false);
  }

  return (
    <Card className="gap-3 rounded-xl">
      <View className="gap-1">
        <Text variant="label" role="heading" aria-level={2} className="text-sm">
          {t('preaching.samples')}
        </Text>
        <Text variant="meta">{t('preaching.samplesHint', { max: LIMITS.sampleSermons })}</Text>
      </View>
      {chosen.map(({ id, title }) => (
        <View key={id} className="flex-row items-center gap-2 rounded-xl bg-fill py-1 pl-4 pr-1">
          <Text
            variant="label"
            numberOfLines={2}
            className="flex-1 py-2 text-[15px] font-medium leading-5"
          >
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t('preaching.remove', { title })}
            onPress={() => save(ids.filter((each) => each !== id))}
          />
        </View>
      ))}
      {sermons && chosen.length + others.length === 0 && (
        <Text variant="meta">{t('preaching.noSermons')}</Text>
      )}
      {others.length > 0 && chosen.length < LIMITS.sampleSermons && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t('preaching.add')}
          onPress={() => setPicking(true)}
        />
      )}
      <SamplePicker
        open={picking}
        sermons={others}
        onPick={add}
        onClose={() => setPicking(false)}
      />
    </Card>
  );
}

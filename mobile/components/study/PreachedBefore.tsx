import type { PassageRef } from '@tertius/core/schemas';
import Feather from 'lucide-react-native/icons/feather';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { useSermonActions } from '@/hooks/sermons/useSermonActions';
import { usePreachedOn } from '@/hooks/study/usePreachedOn';
import { updatedLabel } from '@/lib/sermons/updatedLabel';
import { LinkRow } from './LinkRow';

interface PreachedBeforeProps {
  references: readonly PassageRef[];
  /** Runs as one of the sermons opens. */
  onOpen?: () => void;
}

const SERMONS_A_TAP = 10;

/** Shows nothing for a text that the preacher has no sermon on. */
export function PreachedBefore({ references, onOpen }: PreachedBeforeProps) {
  const { t } = useTranslation('study');
  const sermons = usePreachedOn(references);
  const actions = useSermonActions();
  const [shown, setShown] = useState(1);
  const more = Math.min(sermons.length - shown, SERMONS_A_TAP);
  if (sermons.length === 0) return null;

  return (
    <View className="rounded-2xl border border-gold/50 bg-gold/10 pb-2 pl-4 pr-3 pt-3">
      <View className="flex-row items-center gap-2">
        <Icon as={Feather} size={16} color="warning" />
        <Text className="flex-1 text-sm font-semibold text-warning">{t('preached')}</Text>
      </View>
      {sermons.slice(0, shown).map((sermon) => (
        <LinkRow
          bare
          key={sermon.id}
          label={sermon.title}
          hint={[sermon.passages, updatedLabel(sermon.updatedAt)].join(' · ')}
          onPress={() => {
            onOpen?.();
            actions.open(sermon);
          }}
        />
      ))}
      {more > 0 && (
        <Button
          size="sm"
          variant="ghost"
          label={t('more', { count: more })}
          className="-ml-3 self-start"
          onPress={() => setShown(shown + more)}
        />
      )}
    </View>
  );
}

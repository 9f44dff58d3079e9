import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmDialog } from '@/components/ui';

interface VerdictProps {
  /** The section changed after the proposal was written, so Accept asks again. */
  outdated: boolean;
  onDecide: (accepted: boolean) => void;
}

export function Verdict({ outdated, onDecide }: VerdictProps) {
  const { t } = useTranslation('editor');
  const [asking, setAsking] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={t('revise.discard')}
        variant="outline"
        className="grow"
        onPress={() => onDecide(false)}
      />
      <Button
        label={t('revise.accept')}
        icon={Check}
        className="grow"
        onPress={() => (outdated ? setAsking(true) : onDecide(true))}
      />
      <ConfirmDialog
        open={asking}
        title={t('revise.changedTitle')}
        message={t('revise.changedMessage')}
        confirmLabel={t('revise.replace')}
        onConfirm={() => {
          setAsking(false);
          onDecide(true);
        }}
        onClose={() => setAsking(false)}
      />
    </View>
  );
}

import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences, loadPassage } from '@tertius/core/scripture';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { toast } from '@/lib/toast';
import { PassageText } from './PassageText';

interface PassageSheetProps {
  references: readonly PassageRef[];
  open: boolean;
  onClose: () => void;
}

export function PassageSheet({ references, open, onClose }: PassageSheetProps) {
  const { t } = useTranslation('scripture');
  const title = formatReferences(references);

  async function copy() {
    const copied = await loadPassage(references)
      .then((verses) =>
        setStringAsync(`“${verses.map(({ text }) => text).join(' ')}” (${title}, KJV)`),
      )
      .catch(() => false);
    onClose();
    if (copied) toast.success(t('copied'));
    else toast.error(t('copyFailed'));
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={title}
      subtitle={t('translation')}
      footer={
        <Button label={t('copy')} icon={Copy} variant="outline" onPress={() => void copy()} />
      }
    >
      <PassageText references={references} fontSize={18} />
    </Sheet>
  );
}

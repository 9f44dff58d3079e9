import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences } from '@tertius/core/scripture';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { copyPassage } from '@/lib/bible/copyPassage';
import { PassageText } from './PassageText';

interface PassageSheetProps {
  references: readonly PassageRef[];
  open: boolean;
  onClose: () => void;
}

export function PassageSheet({ references, open, onClose }: PassageSheetProps) {
  const { t } = useTranslation('scripture');

  function copy() {
    onClose();
    void copyPassage(references);
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={formatReferences(references)}
      subtitle={t('translation')}
      footer={<Button label={t('copy')} icon={Copy} variant="outline" onPress={copy} />}
    >
      <PassageText references={references} fontSize={18} />
    </Sheet>
  );
}

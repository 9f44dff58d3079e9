import type { PassageRef } from '@tertius/core/schemas';
import { formatReferences } from '@tertius/core/scripture';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { CopyPassageButton } from './CopyPassageButton';
import { PassageText } from './PassageText';

interface PassageSheetProps {
  references: readonly PassageRef[];
  open: boolean;
  onClose: () => void;
}

export function PassageSheet({ references, open, onClose }: PassageSheetProps) {
  const { t } = useTranslation('scripture');
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={formatReferences(references)}
      subtitle={t('translation')}
      footer={<CopyPassageButton label={t('copy')} references={references} onClose={onClose} />}
    >
      <PassageText references={references} fontSize={18} />
    </Sheet>
  );
}

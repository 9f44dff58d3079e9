import type { PassageRef } from '@tertius/core/schemas';
import Copy from 'lucide-react-native/icons/copy';
import { Button } from '@/components/ui';
import { copyPassage } from '@/lib/bible/copyPassage';

interface CopyPassageButtonProps {
  label: string;
  references: readonly PassageRef[];
  /** Closes the sheet that contains the button. */
  onClose: () => void;
}

export function CopyPassageButton({ label, references, onClose }: CopyPassageButtonProps) {
  function copyAndClose() {
    onClose();
    void copyPassage(references);
  }
  return <Button label={label} icon={Copy} variant="outline" onPress={copyAndClose} />;
}

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Finding } from '@/hooks/scripture';
import { toast } from '@/lib/toast';
import { PassageSheet } from './PassageSheet';
import { VerifySheet } from './VerifySheet';

/** The sheet that a reference or a marker in `text` opens, and the function that opens it. */
export function useFindingSheet(text: string, onMend?: (text: string) => void) {
  const { t } = useTranslation('scripture');
  // The finding outlasts `open`, so that the sheet has something to show as it slides away.
  const [finding, setFinding] = useState<Finding | null>(null);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const show = useCallback((chosen: Finding) => {
    setFinding(chosen);
    setOpen(true);
  }, []);

  function mend({ start, text: reviewed }: Finding, mended: string) {
    if (!open) return;
    close();
    // Another device may have changed the text while the sheet was open.
    if (!text.startsWith(reviewed, start)) toast.info(t('review.changed'));
    else onMend?.(text.slice(0, start) + mended + text.slice(start + reviewed.length));
  }

  let sheet = null;
  if (finding?.check.verify) {
    sheet = (
      <VerifySheet
        finding={finding}
        open={open}
        onClose={close}
        onMend={onMend && ((mended) => mend(finding, mended))}
      />
    );
  } else if (finding) {
    sheet = <PassageSheet references={finding.check.references} open={open} onClose={close} />;
  }
  return { show, sheet };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ModalLayer } from './ModalLayer';
import { SLIDE_MS, SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Runs once the sheet has left the screen. */
  onClosed?: () => void;
}

/**
 * iOS presents one modal from each parent: render a sheet or dialog that opens over this one among
 * its children, and open one that follows it from `onClosed`.
 */
export function Sheet({ onClosed, ...panel }: SheetProps) {
  const { open, title, onBack, onClose } = panel;
  const [shown, setShown] = useState(open);
  if (open && !shown) setShown(true);

  useEffect(() => {
    if (open || !shown) return;
    const timer = setTimeout(() => setShown(false), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open, shown]);

  const wasShown = useRef(shown);
  const afterClosing = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasShown.current && !shown) afterClosing();
    wasShown.current = shown;
  }, [shown]);

  if (!shown) return null;
  return (
    <ModalLayer label={title} onRequestClose={onBack ?? onClose}>
      <SheetPanel {...panel} />
    </ModalLayer>
  );
}

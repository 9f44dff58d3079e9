import type { LucideIcon } from 'lucide-react-native';
import { useRef } from 'react';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  hint?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  open: boolean;
  onClose: () => void;
  onClosed?: () => void;
  title: string;
  items: MenuItem[];
}

/** The chosen item runs after the menu has closed, so it may open a dialog or another sheet. */
export function MenuSheet({ items, onClosed, ...sheet }: MenuSheetProps) {
  const chosen = useRef<MenuItem>(undefined);

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = undefined;
    onClosed?.();
  }

  return (
    <Sheet {...sheet} onClosed={runChosen}>
      {items.map((item) => (
        <OptionRow
          key={item.label}
          label={item.label}
          hint={item.hint}
          icon={item.icon}
          tone={item.destructive ? 'danger' : 'primary'}
          disabled={item.disabled}
          className="p-2"
          onPress={() => {
            chosen.current = item;
            sheet.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

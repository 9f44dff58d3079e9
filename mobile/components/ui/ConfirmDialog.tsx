import { createAlertDialog } from '@gluestack-ui/core/alert-dialog/creator';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useWindowInsets } from '@/hooks/useWindowInsets';
import { haptics } from '@/lib/haptics';
import { Button } from './Button';
import { KeyboardAvoider } from './Keyboard';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

const Dialog = createAlertDialog({
  Root: View,
  Content: View,
  CloseButton: Pressable,
  Header: View,
  Body: View,
  Footer: View,
  Backdrop: Pressable,
});

// gluestack's portal updates a frame late, so a field in it drops keys. Its types omit this prop.
const IN_PLACE = { _experimentalOverlay: true };

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  loading?: boolean;
  /** The dialog stays open until its owner closes it. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  confirmDisabled,
  loading,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { top, bottom } = useWindowInsets();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    if (open && destructive) haptics.medium();
  }, [open, destructive]);

  // `children` hold any input and come last, so they are clipped first when the keyboard opens.
  useEffect(() => {
    if (!open) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [open]);

  if (!open) return null;
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <KeyboardAvoider offset={-bottom}>
        <Dialog
          isOpen
          {...IN_PLACE}
          onClose={onClose}
          className="flex-1 items-center justify-center px-5"
          style={{ paddingTop: top + 20, paddingBottom: bottom + 20 }}
        >
          <Dialog.Backdrop aria-hidden tabIndex={-1} className="absolute inset-0 bg-black/50" />
          <Dialog.Content
            role="alertdialog"
            aria-label={title}
            className="max-h-full w-full max-w-[340px] gap-2 rounded-2xl border border-line bg-card p-6 web:outline-none"
          >
            <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" className="grow-0">
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Dialog.Body className="mt-2 gap-4">
                {message ? <Text>{message}</Text> : null}
                {children}
              </Dialog.Body>
            </ScrollView>
            <Dialog.Footer className="mt-4 flex-row flex-wrap justify-end gap-3">
              <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={onClose} />
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                disabled={confirmDisabled}
                loading={loading}
                onPress={onConfirm}
              />
            </Dialog.Footer>
          </Dialog.Content>
        </Dialog>
      </KeyboardAvoider>
    </ModalLayer>
  );
}

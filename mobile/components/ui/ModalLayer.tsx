import { useEffect, useId, useState, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { create } from 'zustand';
import { useTheme } from '@/hooks/useTheme';
import { resumeToast } from '@/lib/toast';
import { ThemeScope } from './ThemeScope';
import { ToastHost } from './ToastHost';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

interface ModalLayerProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * The system modal under sheets and dialogs, which supplies Android's back button, Escape and the
 * focus trap. It is a window of its own, so gestures, colours and toasts are set up again inside.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps) {
  const theme = useTheme();
  const id = useId();
  const covered = useLayers(({ ids }) => ids.includes(id) && ids.at(-1) !== id);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
      resumeToast();
    };
  }, [id]);

  // On Android, `autoFocus` runs before the modal's window is shown, so it opens no keyboard.
  const [inputBehindModal] = useState(() =>
    Platform.OS === 'android' ? TextInput.State.currentlyFocusedInput() : null,
  );
  function repeatAutoFocus() {
    const input = TextInput.State.currentlyFocusedInput();
    if (input === inputBehindModal) return;
    TextInput.State.blurTextInput(input);
    TextInput.State.focusTextInput(input);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onRequestClose}
      onShow={Platform.OS === 'android' ? repeatAutoFocus : undefined}
    >
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemeScope theme={theme}>
          {children}
          <ToastHost />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

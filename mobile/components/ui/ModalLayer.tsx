import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '@/hooks/useTheme';
import { resumeToast } from '@/lib/toast';
import { ThemeScope } from './ThemeScope';
import { ToastHost } from './ToastHost';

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
  useEffect(() => resumeToast, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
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

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { SHADOWS } from '@/constants/theme';
import type { ToastKind } from '@/lib/toast';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

/** Clears the tab bar, the chat composer and a form's footer. */
const BOTTOM_OFFSET = 112;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const bubble = (kind: ToastKind) =>
  function ToastBubble({ text1, isVisible }: ToastConfigParams<unknown>) {
    // The library only slides a toast away, where a screen reader would still find it.
    if (!isVisible) return null;
    return (
      <View
        role="alert"
        style={SHADOWS.floating}
        className="mx-5 max-w-md flex-row items-center gap-3 rounded-2xl bg-ink px-4 py-3"
      >
        <Icon as={ICONS[kind]} color="card" />
        <Text className="shrink font-medium text-card">{text1}</Text>
      </View>
    );
  };

const config = { success: bubble('success'), error: bubble('error'), info: bubble('info') };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library's `avoidKeyboard` works only on iOS, and edge-to-edge Android doesn't resize.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const reducedMotion = useReducedMotion();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET}
      animationConfig={reducedMotion ? NO_ANIMATION : undefined}
    />
  );
}

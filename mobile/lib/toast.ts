import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { haptics } from './haptics';

export type ToastKind = 'success' | 'error' | 'info';

const VISIBLE_MS = { success: 3000, info: 3000, error: 6000 };
const READING_MS_PER_CHARACTER = 60;

let latest: { kind: ToastKind; message: string; until: number } | undefined;

function show(
  kind: ToastKind,
  message: string,
  visibilityTime = Math.max(VISIBLE_MS[kind], message.length * READING_MS_PER_CHARACTER),
) {
  latest = { kind, message, until: Date.now() + visibilityTime };
  Toast.show({ type: kind, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  info: (message: string) => show('info', message),
  success: (message: string) => {
    haptics.success();
    show('success', message);
  },
  error: (message: string) => {
    haptics.error();
    show('error', message);
  },
};

/** A toast raised inside a sheet leaves with it; this shows the rest of it on the screen below. */
export function resumeToast() {
  if (latest && latest.until > Date.now())
    show(latest.kind, latest.message, latest.until - Date.now());
}

import type { TextInputKeyPressEvent } from 'react-native';

/** On a laptop Enter sends and Shift+Enter starts a new line. Touch keyboards have no Shift+Enter. */
export function isSendKey({ nativeEvent: key }: TextInputKeyPressEvent): boolean {
  const plainEnter =
    key instanceof KeyboardEvent && key.key === 'Enter' && !key.shiftKey && !key.isComposing;
  return plainEnter && !matchMedia('(pointer: coarse)').matches;
}

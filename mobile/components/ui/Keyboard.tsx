import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column } from './Column';

const FILL = { flex: 1 };
const GROW = { flexGrow: 1 };

/** A scrolling, centred column that keeps the caret above the keyboard. `className` styles the column. */
export function KeyboardScroll({
  className,
  children,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={56}
      keyboardShouldPersistTaps="handled"
      // The iPhone keyboard has no dismiss key for multiline inputs.
      keyboardDismissMode="interactive"
      style={FILL}
      contentContainerStyle={GROW}
      {...props}
    >
      <Column className={className}>{children}</Column>
    </KeyboardAwareScrollView>
  );
}

/** Fills its parent and shrinks as the keyboard rises, for content pinned to the bottom. */
export function KeyboardAvoider({
  offset = 0,
  children,
}: {
  offset?: number;
  children: ReactNode;
}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={offset}
      style={FILL}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

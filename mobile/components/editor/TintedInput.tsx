import type { ComponentProps } from 'react';
import { Text as Span } from 'react-native';
import { TextArea } from '@/components/ui';

/** A text field that shows its children, which must spell out `value`. */
export function TintedInput({
  value: _value,
  children,
  ...props
}: ComponentProps<typeof TextArea>) {
  return (
    // The page scrolls, not the field, so that it can keep the caret above the keyboard.
    <TextArea {...props} scrollEnabled={false}>
      <Span>{children}</Span>
    </TextArea>
  );
}

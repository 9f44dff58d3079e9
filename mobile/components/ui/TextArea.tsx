import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { classNames } from '@/lib/classNames';

/** Phones grow a multiline input by themselves; browsers need `field-sizing`. */
export const GROWING_INPUT = 'leading-6 web:resize-none web:[field-sizing:content]';

/** A borderless input that grows with its text. Bound it with `min-h-*` and `max-h-*`. */
export function TextArea({ className, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useColors();
  return (
    <TextInput
      multiline
      textAlignVertical="top"
      // With the iOS default, a scroll that starts on the input ends by focusing it.
      rejectResponderTermination={false}
      placeholderTextColor={colors.muted}
      {...props}
      className={classNames('p-0 text-base text-ink web:outline-none', GROWING_INPUT, className)}
    />
  );
}

import { createInput } from '@gluestack-ui/core/input/creator';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { classNames } from '@/lib/classNames';
import { FieldNote } from './FieldNote';
import { Text } from './Text';
import { GROWING_INPUT } from './TextArea';

// gluestack types an input's `ref` as its props, so the real one travels under another name.
function Control({ controlRef, ...props }: TextInputProps & { controlRef?: Ref<TextInput> }) {
  return <TextInput {...props} ref={controlRef} />;
}

const Input = createInput({ Root: View, Icon: View, Slot: Pressable, Input: Control });

interface FieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste is never cut silently. */
  limit?: number;
  /** A control inside the right edge, such as an IconButton. */
  trailing?: ReactNode;
  inputClassName?: string;
}

export function Field({
  ref,
  label,
  hint,
  error,
  limit,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: FieldProps) {
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const focusProps: TextInputProps = {
    onFocus: (event) => {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur: (event) => {
      setFocused(false);
      onBlur?.(event);
    },
  };

  return (
    <View className={classNames('gap-2', className)}>
      <Text variant="label" className="text-sm" aria-hidden>
        {label}
      </Text>
      <Input
        isInvalid={Boolean(error)}
        className={classNames(
          'flex-row items-center rounded-xl border-[1.5px] border-line bg-page',
          focused && 'border-primary',
          Boolean(error) && 'border-danger',
          props.editable === false && 'opacity-60',
        )}
      >
        <Input.Input
          aria-label={label}
          aria-describedby={noteId}
          placeholderTextColor={colors.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          rejectResponderTermination={false}
          {...props}
          {...focusProps}
          controlRef={ref}
          className={classNames(
            'min-h-[53px] min-w-0 flex-1 px-4 py-3.5 text-[16px] text-ink web:outline-none',
            props.multiline && `min-h-28 ${GROWING_INPUT}`,
            inputClassName,
          )}
        />
        {trailing && <View className="pr-1">{trailing}</View>}
      </Input>
      <FieldNote id={noteId} hint={hint} error={error} limit={limit} value={props.value ?? ''} />
    </View>
  );
}

import type { TextInputProps } from 'react-native';

/** Props for a field that wraps and grows, but holds no line breaks. */
export const oneLine = (onChange: (text: string) => void) =>
  ({
    scrollEnabled: false,
    submitBehavior: 'blurAndSubmit',
    enterKeyHint: 'done',
    // In a browser, Enter ends the typing only when both of these are given.
    blurOnSubmit: true,
    onSubmitEditing: () => undefined,
    onChangeText: (text) => onChange(text.replace(/[\r\n]+/g, ' ')),
  }) satisfies TextInputProps;

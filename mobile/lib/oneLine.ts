import type { TextInputProps } from 'react-native';

/** Props for a field that wraps and grows, but holds no line breaks. */
export const oneLine = (onChange: (text: string) => void) =>
  ({
    scrollEnabled: false,
    submitBehavior: 'blurAndSubmit',
    enterKeyHint: 'done',
    // eslint-disable-next-line @typescript-eslint/no-deprecated -- a browser needs these two as well
    blurOnSubmit: true,
    onSubmitEditing: () => undefined,
    onChangeText: (text) => onChange(text.replace(/[\r\n]+/g, ' ')),
  }) satisfies TextInputProps;

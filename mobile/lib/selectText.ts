import type { TextInput } from 'react-native';

export function selectText(input: TextInput, start: number, end: number) {
  input.focus();
  input.setSelection(start, end);
}

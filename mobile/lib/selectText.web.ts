/** A browser scrolls to the selection only as the field gains focus. */
export function selectText(input: HTMLTextAreaElement, start: number, end: number) {
  input.blur();
  input.setSelectionRange(start, end);
  input.focus();
}

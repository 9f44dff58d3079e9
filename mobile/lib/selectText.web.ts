export function selectText(input: HTMLTextAreaElement, start: number, end: number) {
  input.focus({ preventScroll: true });
  input.setSelectionRange(start, end);

  // A browser won't scroll to a field's selection, so a copy that ends there is scrolled to instead.
  const copy = document.createElement('textarea');
  copy.className = input.className;
  copy.value = input.value.slice(0, end);
  Object.assign(copy.style, {
    position: 'absolute',
    height: 'auto',
    top: `${input.offsetTop}px`,
    width: `${input.offsetWidth}px`,
    scrollMarginBottom: '45vh',
  });
  input.after(copy);
  copy.scrollIntoView({ block: 'end' });
  copy.remove();
}

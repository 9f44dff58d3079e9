/** Makes what the browser draws (scrollbars, autofill, overscroll) match. `null` follows the system. */
export function applySystemAppearance(scheme: 'light' | 'dark' | null, background: string) {
  document.documentElement.style.colorScheme = scheme ?? 'light dark';
  document.body.style.backgroundColor = background;
}

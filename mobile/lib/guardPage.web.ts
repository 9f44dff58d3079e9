/**
 * Guards the ways out that the router cannot stop, until the result is called. The browser asks
 * before closing or reloading the page, and its Back button is handed to `hold`.
 */
export function guardPage(hold: (proceed: () => void) => void) {
  const guard = new AbortController();
  const { signal } = guard;
  // Older browsers lack the Navigation API.
  const browser: Partial<Window> = window;
  const { navigation } = browser;

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      hold(() => navigation.traverseTo(event.destination.key));
    },
    { signal },
  );
  return () => guard.abort();
}

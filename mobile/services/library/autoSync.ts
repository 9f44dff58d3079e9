import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { usePulpit } from '@/stores/pulpit';
import type { Library } from './Library';

const AFTER_EDIT_MS = 250;
const FIRST_RETRY_MS = 2_000;
/** How soon an open device sees another's work. */
const IDLE_MS = 20_000;

/** Syncs on start, on return, on reconnecting, after edits and now and then; never in the pulpit. */
export function startAutoSync(library: Library): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function syncIn(delay: number) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void run(), delay);
  }

  async function run() {
    timer = undefined;
    if (!onlineManager.isOnline() || usePulpit.getState().active) return;
    failures = await library.sync().then(
      () => 0,
      () => failures + 1,
    );
    scheduleNext();
  }

  function scheduleNext() {
    if (timer !== undefined || (failures === 0 && AppState.currentState === 'background')) return;
    syncIn(failures === 0 ? IDLE_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), IDLE_MS));
  }

  const syncNow = () => {
    syncIn(0);
  };
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') library.flush();
    // No timer here: a phone stops them as soon as the app has left the screen.
    clearTimeout(timer);
    void run();
  });
  const subscriptions = [
    library.onEdit(() => {
      syncIn(AFTER_EDIT_MS);
    }),
    onlineManager.subscribe(syncNow),
    usePulpit.subscribe(syncNow),
  ];
  syncNow();

  return () => {
    stopped = true;
    clearTimeout(timer);
    appState.remove();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

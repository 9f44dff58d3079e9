import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePulpit } from '@/stores/pulpit';

const TAG = 'preaching';

// A device that is saving power may refuse, which is no reason to interrupt a sermon.
const quietly = (request: Promise<void>) => void request.catch(() => undefined);

/** Keeps the screen awake, and holds back everything that could interrupt. */
export function usePulpitHold() {
  useEffect(() => {
    usePulpit.setState({ active: true });
    quietly(activateKeepAwakeAsync(TAG));
    // A browser drops its wake lock whenever the page is hidden.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') quietly(activateKeepAwakeAsync(TAG));
    });
    return () => {
      returning.remove();
      quietly(deactivateKeepAwake(TAG));
      usePulpit.setState({ active: false });
    };
  }, []);
}

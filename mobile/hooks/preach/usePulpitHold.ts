import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { addForegroundListener } from '@/lib/addForegroundListener';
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
    const subscription = addForegroundListener(() => quietly(activateKeepAwakeAsync(TAG)));
    return () => {
      subscription.remove();
      quietly(deactivateKeepAwake(TAG));
      usePulpit.setState({ active: false });
    };
  }, []);
}

import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Ignores Android's back button and edge swipe while `isBlocked`. An open sheet still closes. */
export function useBlockAndroidBack(isBlocked: boolean) {
  useEffect(() => {
    if (!isBlocked || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isBlocked]);
}

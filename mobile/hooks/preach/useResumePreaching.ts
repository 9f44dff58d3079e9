import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { getInterruptedSermonId } from '@/stores/preaching';

/** At launch, reopens the preaching view if the system killed the app during a sermon. */
export function useResumePreaching() {
  useEffect(() => {
    const sermonId = getInterruptedSermonId();
    // A browser restores the screen from its URL.
    if (sermonId && Platform.OS !== 'web') router.navigate(`/sermon/${sermonId}/preach`);
  }, []);
}

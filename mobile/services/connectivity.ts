import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { addForegroundListener } from '@/lib/addForegroundListener';

/** Compared in full, because a captive portal answers every request with status 200. */
const HEALTH_BODY = '{"status":"ok"}';

/**
 * Keeps `onlineManager` online only while the server at `baseUrl` answers its health probe.
 * The state starts as online. Once offline, only a successful probe restores it: NetInfo reports
 * `null` during each probe and, on Android, the system's own reachability in place of the probe's.
 */
export function watchConnectivity(baseUrl: string): void {
  onlineManager.setEventListener((setOnline) => {
    NetInfo.configure({
      reachabilityUrl: `${baseUrl}/health`,
      reachabilityMethod: 'GET',
      useNativeReachability: false,
      async reachabilityTest(response) {
        const isHealthy = (await response.text()) === HEALTH_BODY;
        setOnline(isHealthy);
        return isHealthy;
      },
    });
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false || isInternetReachable === false) setOnline(false);
    });
    // iOS delivers no network events to a suspended app.
    const appStateSubscription = addForegroundListener(() => void NetInfo.refresh());
    return () => {
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  });
}

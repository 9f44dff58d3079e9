import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

/**
 * "Online" means that our own server answers. A church's Wi-Fi portal answers 200 to everything,
 * so the body is checked too. Until the first answer the device counts as online.
 */
export function watchConnectivity(baseUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => (await response.text()) === '{"status":"ok"}',
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );
}

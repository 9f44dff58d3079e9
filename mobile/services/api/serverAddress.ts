import Constants from 'expo-constants';

/** API_URL, as it was when the app was built. In development, the computer that serves the app. */
export function serverAddress(): string {
  const configured: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configured === 'string' && configured.trim()) return new URL(configured).origin;

  const bundleHost = Constants.expoConfig?.hostUri;
  if (!bundleHost)
    throw new Error('This app was built without API_URL, the address of its server.');
  return `http://${new URL(`http://${bundleHost}`).hostname}:4000`;
}

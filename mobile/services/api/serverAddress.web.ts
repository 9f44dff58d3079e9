/** The server serves the built app itself. In development Expo does, on a port of its own. */
export function serverAddress(): string {
  return __DEV__ ? `http://${location.hostname}:4000` : location.origin;
}

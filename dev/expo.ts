import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const MOBILE = new URL('../mobile/', import.meta.url);

/** No Expo account, telemetry, background download or announcement on the local network. */
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's dev server in this terminal. Either process takes the other with it when it ends. */
export function startExpo({ port, lan }: { port: number; lan: boolean }): void {
  const cli = createRequire(MOBILE).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--port', String(port), lan ? '--lan' : '--localhost'],
    {
      cwd: MOBILE,
      stdio: 'inherit',
      env: {
        ...SELF_CONTAINED,
        // Otherwise each book is fetched on first use, and the Bible would not open offline.
        EXPO_NO_METRO_LAZY: '1',
        ...process.env,
      },
    },
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => {
    process.exitCode = code ?? 0;
    process.emit('SIGTERM', 'SIGTERM');
  });
}

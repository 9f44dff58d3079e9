import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { STAND_IN_SETTINGS } from '../../../dev/settings';
import manifest from '../../../package.json';

const MAIN = fileURLToPath(new URL('../../src/main.ts', import.meta.url));
/** The arguments between `node` and the entry point in `npm start`. */
const NODE_ARGUMENTS = manifest.scripts.start.split(' ').slice(1, -1);

/** The production server as a process of its own, which can be killed or measured. */
export async function startServerProcess(
  settings: Record<string, string>,
  extraNodeArguments: string[] = [],
) {
  const env = {
    ...STAND_IN_SETTINGS.model,
    ...STAND_IN_SETTINGS.mail,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, ...extraNodeArguments, MAIN], {
    env: { ...process.env, ...env, ...settings },
    // Away from the root, so that a developer's .env is not read.
    cwd: import.meta.dirname,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error('The server exited before it listened.')));
  });

  return {
    url,
    pid: child.pid,
    async end(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import { startServer } from '../../backend/test/support/server';
import { launchChromium } from './chromium';
import { openDevice, type Device, type DeviceOptions } from './device';

export type App = Awaited<ReturnType<typeof startApp>>;
export type AppOptions = Parameters<typeof startServer>[0];

/** The real server on a database of its own, serving the built browser app to Chromium. */
export async function startApp(options: AppOptions = {}) {
  const webRoot = path.resolve(process.env.WEB_ROOT ?? `${import.meta.dirname}/../../mobile/dist`);
  if (!existsSync(path.join(webRoot, 'index.html'))) {
    throw new Error(`There is no browser app in ${webRoot}. Run "npm run build" first.`);
  }
  const browser = await launchChromium();
  const server = await startServer({ ...options, webRoot });
  const devices: Device[] = [];

  return {
    server,

    /** Opens a new device: on the sermon list if given an account, otherwise on a blank page. */
    async open(account?: Parameters<Device['signIn']>[0], deviceOptions: DeviceOptions = {}) {
      const device = await openDevice(browser, { baseURL: server.url, ...deviceOptions });
      devices.push(device);
      if (account) await device.signIn(account);
      return device;
    },

    /** Closes the open devices, and returns the errors that their pages logged. */
    async closeDevices() {
      const closing = devices.splice(0);
      const errors = closing.flatMap((device) => device.errors);
      await Promise.all(closing.map(({ context }) => context.close()));
      return errors;
    },

    async close() {
      await browser.close();
      await server.close();
    },
  };
}

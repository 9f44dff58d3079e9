import type { NewChange } from '@tertius/core/schemas';
import type { App } from './app';
import type { DeviceOptions } from './device';
import { fetchSermon, pushChanges, seedSermon, type SermonOptions } from './sermons';

/** A new account with one sermon, and a device open at one of that sermon's screens. */
export async function openSermon(
  app: App,
  screen: 'edit' | 'outline' | 'preach',
  options: SermonOptions = {},
  deviceOptions?: DeviceOptions,
) {
  const account = await app.server.signUp();
  const { title = 'The Far Country' } = options;
  const { sermonId, sections } = await seedSermon(account, { words: 600, ...options, title });
  const device = await app.open(account, deviceOptions);
  const { page } = device;
  await page.getByText(title, { exact: true }).waitFor();
  await page.goto(`/sermon/${sermonId}/${screen}`);

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  return {
    ...device,
    account,
    sermonId,
    sections,
    button,
    field: (name: string | RegExp) => page.getByRole('textbox', { name, exact: true }),
    group: (name: string) => page.getByRole('group', { name, exact: true }),
    onServer: () => fetchSermon(account, sermonId),

    async press(...names: (string | RegExp)[]) {
      for (const name of names) await button(name).click();
    },

    /** Changes the sermon from another device, then has this one look for news, as on returning to it. */
    async elsewhere(change: Partial<NewChange>) {
      await pushChanges(account, [{ sermonId, ...change } as NewChange]);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
  };
}

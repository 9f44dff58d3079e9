import { test } from 'vitest';
import { seedSermon } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

const storedPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('after one visit the browser app loads with no network, Bible and study data included', async () => {
  const account = await app.server.signUp();
  const { sermonId } = await seedSermon(account, { title: 'Harvest' });
  const { page, context } = await app.open(account, { serviceWorkers: 'allow' });
  await expect(page.getByText('Harvest')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 90_000 })
    .toBe('activated');

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Harvest')).toBeVisible();
  await page.goto(`/sermon/${sermonId}/outline`);
  await expect(page.getByText('Harvest').first()).toBeVisible();

  await page.goto('/sermon/new?passage=Habakkuk 2:4');
  await expect(page.getByText('the just shall live by his faith')).toBeVisible();
  await page.getByRole('radio', { name: 'Topic' }).click();
  await page.getByLabel('Sermon topic').fill('anxiety');
  await expect(page.getByRole('button', { name: /\d+:\d+/ }).first()).toBeVisible();

  const stored = await storedPaths(page);
  expect(stored).toContainEqual(expect.stringMatching(/Lora.*\.ttf$/));
  expect(
    stored.filter((path) => !/\.\w+$/.test(path)),
    'stored API answers',
  ).toEqual([]);
});

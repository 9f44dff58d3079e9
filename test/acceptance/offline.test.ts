import { test } from 'vitest';
import { readSermon } from '../../backend/src/models/sermons';
import { fetchSermon, pushChanges, seedSermon } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();
const BANNER = "You're offline — chat needs a connection.";

const field = (page, label = 'Introduction') =>
  page.getByRole('textbox', { name: `${label} text` });
const bodiesOn = async (account, sermonId) =>
  (await fetchSermon(account, sermonId)).sections.map(({ body }) => body);

async function openEditor(account, sermonId, options?) {
  const device = await app.open(account, options);
  await expect(device.page.getByText(/^Synced/)).toBeVisible();
  await device.page.goto(`/sermon/${sermonId}/edit`);
  await expect(field(device.page)).toBeVisible();
  return device;
}

async function withSermon() {
  const account = await app.server.signUp();
  return { account, ...(await seedSermon(account, { title: 'Harvest', words: 200, sections: 4 })) };
}

async function write(page, text, label?) {
  await field(page, label).fill(text);
  await field(page, label).blur();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

async function fillLocalStorage(page) {
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${key++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
}

const workerReady = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 90_000 })
    .toBe('activated');

test('a deleted sermon leaves the list, and a second device after it syncs', async () => {
  const { account } = await withSermon();
  const [phone, laptop] = [await app.open(account), await app.open(account, { size: 'laptop' })];
  await expect(laptop.page.getByText('Harvest')).toBeVisible();

  await phone.page.getByRole('button', { name: 'Actions for Harvest' }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete', exact: true }).click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  for (const { page } of [phone, laptop]) {
    await expect(page.getByText('No sermons yet — start your first one')).toBeVisible({
      timeout: 60_000,
    });
  }
});

test('forty days on and offline, a sermon never opened here opens with its outline', async () => {
  const { account, sermonId, sections } = await withSermon();
  const { page, context } = await app.open(account, { serviceWorkers: 'allow' });
  await expect(page.getByText(/^Synced/)).toBeVisible();
  await workerReady(page);
  await page.close();

  await context.setOffline(true);
  await context.clock.setSystemTime(Date.now() + 40 * 86_400_000);
  const sunday = await context.newPage();
  await sunday.goto('/');
  await expect(sunday.getByText(BANNER)).toBeVisible();
  await sunday.getByText('Harvest').click();
  await expect(field(sunday)).toHaveValue(sections[1].body);
  await write(sunday, 'Added in the vestry.');
  await sunday.getByRole('button', { name: 'Outline' }).click();
  await expect(sunday.getByText(sections[2].outline.speakerNotes.split('\n')[0])).toBeVisible();

  await context.clock.setSystemTime(Date.now() + 42 * 86_400_000);
  await sunday.goto('/');
  await expect(sunday.getByText('1 change waiting')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => bodiesOn(account, sermonId)).toContain('Added in the vestry.');
  await expect(sunday.getByText(BANNER)).toBeHidden();
});

test('when two devices edit one section, the later text wins and the preacher is told', async () => {
  const { account, sermonId } = await withSermon();
  const [phone, laptop] = [
    await openEditor(account, sermonId),
    await openEditor(account, sermonId),
  ];
  await phone.context.setOffline(true);
  await write(phone.page, 'From the train.');
  await write(laptop.page, 'From the study, later.');
  await expect.poll(() => bodiesOn(account, sermonId)).toContain('From the study, later.');

  await phone.context.setOffline(false);
  await expect(phone.page.getByText('was also edited on another device')).toBeVisible();
  await expect(field(phone.page)).toHaveValue('From the study, later.');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.page.getByRole('button', { name: 'More for Introduction' }).click();
  await phone.page.getByRole('button', { name: /^History/ }).click();
  await expect(phone.page.getByText('From the train.')).toBeVisible();
});

test('words written into a sermon that was deleted elsewhere can be kept as a copy', async () => {
  const { account, sermonId } = await withSermon();
  const { page, context } = await openEditor(account, sermonId);
  await context.setOffline(true);
  await write(page, 'Too good to lose.');
  await page.getByRole('button', { name: 'Back' }).click();
  await account.call('DELETE', `/sermons/${sermonId}`);

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Keep as a copy' }).click();
  await expect(field(page)).toHaveValue('Too good to lose.');
  expect((await account.call('GET', `/sermons/${sermonId}`)).status).toBe(404);
});

test("two tabs keep and show each other's offline edits", async () => {
  const { account, sermonId } = await withSermon();
  const { page, context } = await openEditor(account, sermonId);
  const tab = await context.newPage();
  await tab.goto(`/sermon/${sermonId}/edit`);
  await expect(field(tab)).toBeVisible();

  await context.setOffline(true);
  await Promise.all([write(page, 'From one tab.'), write(tab, 'From the other.', 'Conclusion')]);
  await expect(field(tab)).toHaveValue('From one tab.');
  await expect(field(page, 'Conclusion')).toHaveValue('From the other.');
  await context.setOffline(false);
  await expect
    .poll(() => bodiesOn(account, sermonId))
    .toEqual(expect.arrayContaining(['From one tab.', 'From the other.']));
});

test('a Wi-Fi portal counts as offline, and acknowledges nothing', async () => {
  const { account, sermonId } = await withSermon();
  const { page } = await openEditor(account, sermonId);
  await page.route(/\/(sync|health)$/, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await write(page, 'Behind the portal.');
  await page.goto('/');
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(page.getByText('1 change waiting')).toBeVisible();

  await page.unrouteAll();
  await expect.poll(() => bodiesOn(account, sermonId)).toContain('Behind the portal.');
});

test('after a 401, unsynced work waits for its own account and no other sees or sends it', async () => {
  const { account, sermonId } = await withSermon();
  const device = await openEditor(account, sermonId);
  const { page, context } = device;
  const sent = [];
  await context.setOffline(true);
  await write(page, 'A private matter.');
  await app.server.deps.db.$client.query('delete from sessions where user_id = $1', [
    account.user.id,
  ]);
  await context.setOffline(false);
  await expect(page.getByText('Sign-in failed: check your details.')).toBeVisible();

  page.on('request', (request) => sent.push(`${request.url()} ${request.postData() ?? ''}`));
  await device.signIn(await app.server.signUp());
  await expect(page.getByText('No sermons yet — start your first one')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  expect(
    sent.filter((line) => line.includes(sermonId) || !line.startsWith(app.server.url)),
  ).toEqual([]);

  await device.signIn(account);
  const stored = () => readSermon(app.server.deps.db, account.user.id, sermonId);
  await expect.poll(async () => (await stored()).sections[1].body).toBe('A private matter.');
});

test('a full store is shown as not saved, and the text stays in its field', async () => {
  const { account, sermonId } = await withSermon();
  const { page } = await openEditor(account, sermonId);
  await fillLocalStorage(page);
  await field(page).fill('Nowhere to put this.');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await expect(field(page)).toHaveValue('Nowhere to put this.');

  await page.evaluate(() => localStorage.removeItem('filler0'));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => bodiesOn(account, sermonId)).toContain('Nowhere to put this.');
});

test('the preaching view opens and turns its pages with a full store', async () => {
  const { account, sermonId } = await withSermon();
  const { page } = await openEditor(account, sermonId);
  await fillLocalStorage(page);
  await page.goto(`/sermon/${sermonId}/preach`);
  await page.getByRole('button', { name: /^Next/ }).click();
  await expect(page.getByText('Introduction · 2 of 4')).toBeVisible();
});

test('text typed just before the tab closes is there in the next tab', async () => {
  const { account, sermonId } = await withSermon();
  const { page, context } = await openEditor(account, sermonId);
  await field(page).fill('Typed at the last moment.');
  await page.close({ runBeforeUnload: true });
  const tab = await context.newPage();
  await tab.goto(`/sermon/${sermonId}/edit`);
  await expect(field(tab)).toHaveValue('Typed at the last moment.');
});

test('the app starts and opens a sermon while every API request hangs', async () => {
  const { account, sermonId } = await withSermon();
  const { page } = await openEditor(account, sermonId);
  await page.route(/\/(sync|health)$/, () => undefined);
  await write(page, 'On the church Wi-Fi.');
  await page.goto('/');
  await page.getByText('Harvest').click();
  await expect(field(page)).toHaveValue('On the church Wi-Fi.');
});

test('when two offline tabs edit the same field, the replaced text is in history', async () => {
  const { account, sermonId, sections } = await withSermon();
  const { page, context } = await openEditor(account, sermonId);
  const tab = await context.newPage();
  await tab.goto(`/sermon/${sermonId}/edit`);
  await expect(field(tab)).toBeVisible();

  await context.setOffline(true);
  await Promise.all([write(page, 'From one tab.'), write(tab, 'From the other.')]);
  await context.setOffline(false);
  const getCurrentAndReplacedBodies = async () => {
    const { body } = await account.call('GET', `/sections/${sections[1].id}/versions`);
    return [
      ...body.versions.map((version) => version.body),
      ...(await bodiesOn(account, sermonId)),
    ];
  };
  await expect
    .poll(getCurrentAndReplacedBodies)
    .toEqual(expect.arrayContaining(['From one tab.', 'From the other.']));
});

test('unsaved text brings back a section that another device deletes', async () => {
  const { account, sermonId, sections } = await withSermon();
  const { page } = await openEditor(account, sermonId);
  await field(page).fill('Still being typed.');
  await pushChanges(account, [{ type: 'section.delete', sermonId, sectionId: sections[1].id }]);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => bodiesOn(account, sermonId)).toContain('Still being typed.');
});

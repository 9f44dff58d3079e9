import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { ask } from '../../backend/test/support/events';
import { seedSermon } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const userOf = async (account) => (await account.call('GET', '/account/data')).body.user;
const storedOn = async ({ context }) =>
  JSON.stringify(await context.storageState({ indexedDB: true }));

async function openSettings(account, options) {
  const device = await app.open(account, options);
  await device.page.getByText('The Widow of Nain').waitFor();
  await device.page.getByRole('tab', { name: 'Settings' }).click();
  return device;
}

async function preacher() {
  const account = await app.server.signUp();
  await seedSermon(account, {
    title: 'The Widow of Nain',
    sections: [{}, { body: 'Two crowds met at one gate.' }],
  });
  return account;
}

const tracesOf = ({ user }) => new RegExp(`${user.id}|${user.email}|Nain`);

test('the default length is where New Sermon starts', async () => {
  const account = await preacher();
  const { page } = await openSettings(account);
  await press(page, /Default length/);
  await press(page, /^Decrease/);
  await press(page, /^Decrease/);
  await press(page, 'Done');
  await expect.poll(() => userOf(account)).toMatchObject({ defaultLengthMin: 20 });
  await page.goto('/sermon/new');
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '20');
});

test('My preaching, written offline, reaches the next draft', async () => {
  const account = await preacher();
  const { page, context } = await openSettings(account);
  await press(page, /My preaching/);
  await page.getByLabel('Style').waitFor();
  await context.setOffline(true);
  await page.getByLabel('Tradition and convictions').fill('Moravian, and glad of it.');
  await press(page, 'Add a sample');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /The Widow of Nain/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Style').fill('No alliteration.');
  await page.goBack();
  await context.setOffline(false);
  await expect
    .poll(() => userOf(account))
    .toMatchObject({ preaching: { style: 'No alliteration.' } });

  const { sermonId } = await seedSermon(account, { sections: [], targetLengthMin: 15 });
  await ask(app.server.url, account.token, 'sermon', { sermonId });
  const { prompt } = app.server.deps.model.calls.at(-1);
  for (const words of ['Moravian', 'No alliteration.', 'Two crowds met'])
    expect(prompt).toContain(words);
});

test('Download my data saves a file with the sermons', async () => {
  const { page } = await openSettings(await preacher());
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download my data'),
  ]);
  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data.sermons).toMatchObject([{ sermon: { title: 'The Widow of Nain' } }]);
});

test('signing out in one tab signs out the other, and leaves nothing in the browser', async () => {
  const account = await preacher();
  const device = await openSettings(account);
  const otherTab = await device.context.newPage();
  await otherTab.goto('/');
  await otherTab.getByText('The Widow of Nain').waitFor();
  expect(await storedOn(device)).toContain('Nain');

  await press(device.page, 'Sign out');
  await expect(device.page).toHaveURL('/sign-in');
  await expect(otherTab).toHaveURL('/sign-in');
  // Long enough for a delayed write of the cache to show itself.
  await otherTab.waitForTimeout(2000);
  await expect.poll(() => storedOn(device)).not.toMatch(tracesOf(account));
});

test('deleting the account wipes this device, and another when it next connects', async () => {
  const account = await preacher();
  const [phone, laptop] = [await openSettings(account), await openSettings(account)];
  await press(phone.page, 'Delete account');
  await expect(phone.page.getByRole('button', { name: 'Delete', exact: true })).toBeDisabled();
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await press(phone.page, 'Delete');
  await expect(phone.page.getByText('This account has been deleted.')).toBeVisible();

  await laptop.page.reload();
  await expect(laptop.page).toHaveURL('/sign-in');
  for (const device of [phone, laptop])
    await expect.poll(() => storedOn(device)).not.toMatch(tracesOf(account));
});

test.each(['Light', 'Dark'])(
  'the settings screens are accessible when %s is chosen',
  async (appearance) => {
    const { page, accessibilityFaults } = await openSettings(await preacher(), { size: 'small' });
    await press(page, /Appearance/);
    await page.getByRole('radio', { name: appearance }).click();
    await page.reload();
    await expect(page.getByRole('button', { name: /Appearance/ })).toContainText(appearance);
    expect(await accessibilityFaults()).toEqual([]);

    for (const [row, exit] of [
      [/Default length/, 'Done'],
      [/My preaching/, 'Back'],
      ['Credits', 'Back'],
      ['Delete account', 'Cancel'],
    ]) {
      await press(page, row);
      await page.getByRole('button', { name: exit }).waitFor();
      expect(await accessibilityFaults()).toEqual([]);
      await press(page, exit);
    }
  },
);

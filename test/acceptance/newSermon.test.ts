import { test } from 'vitest';
import { fetchSermon, pushChanges } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

async function openForm(changes = []) {
  const account = await app.server.signUp();
  await pushChanges(account, changes);
  const device = await app.open(account);
  const { page } = device;
  const aiRequests = [];
  page.on('request', (request) => request.url().includes('/ai/') && aiRequests.push(request.url()));
  await page.getByRole('button', { name: 'New sermon' }).first().click();
  const button = (name) => page.getByRole('button', { name, exact: true });
  return { ...device, account, aiRequests, button, passage: page.getByLabel('Scripture passage') };
}

/** Unlike `page.goBack`, it does not wait for a navigation that the app may refuse. */
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('a typed passage is previewed, and an impossible one says why', async () => {
  const { page, passage, button, accessibilityFaults } = await openForm();
  await passage.fill(' jn 3.16 ');
  await expect(page.getByText('For God so loved the world')).toBeVisible();
  expect(await accessibilityFaults()).toEqual([]);

  await passage.fill('Romans 8:99');
  await expect(page.getByText('Romans 8 has 39 verses')).toBeVisible();
  await button('Start').click();
  await expect(passage).toBeFocused();
  await expect(page).toHaveURL('/sermon/new');
});

test('a suggested passage keeps the theme that led to it', async () => {
  const { page, passage } = await openForm();
  await page.getByRole('radio', { name: 'Theme' }).click();
  await page.getByLabel('Sermon theme').fill('anxiety');
  await page.getByRole('button', { name: /Matthew 6:25/ }).click();
  await expect(passage).toHaveValue(/^Matthew 6:25\S* \(anxiety\)$/);
  await expect(page.getByText('Take no thought for your life')).toBeVisible();
});

test('a passage picked in the reader fills the form, which keeps its other answers', async () => {
  const { page, passage, button } = await openForm();
  await page.getByLabel('Audience note').fill('Students');
  await button('Pick from the Bible').click();
  await button('Use John 1').click();
  await expect(passage).toHaveValue('John 1');
  await expect(page.getByLabel('Audience note')).toHaveValue('Students');
});

test('a sermon started from a passage brings its questions along as notes', async () => {
  const { page } = await openForm();
  await page.goto('/passage/Romans 8:28');
  await page.getByRole('textbox', { name: 'Question' }).fill('Who are the called?');
  const answered = page.waitForResponse('**/ai/passage');
  await page.getByRole('button', { name: 'Send' }).click();
  await answered;
  await expect(page.getByRole('button', { name: 'Stop' })).toHaveCount(0);

  await page.goto('/sermon/new?passage=rom 8.28');
  await page.getByRole('button', { name: 'Includes your questions' }).click();
  await expect(page.getByLabel('Notes for the draft')).toHaveValue(
    /^Q: Who are the called\?\nA: ./,
  );
});

test('a double tap on Start makes one sermon and one request', async () => {
  const { page, passage, button, account, aiRequests } = await openForm([
    { type: 'account.update', defaultLengthMin: 20 },
  ]);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '20');
  await passage.fill('jn 3:16');
  await page.getByRole('radio', { name: 'Funeral' }).click();
  await button('Decrease target length').click();
  await page.getByRole('button', { name: 'My notes' }).click();
  await page.getByLabel('Notes for the draft').fill('Ruth kept bees.');
  await button('Start').dblclick();

  await expect(page).toHaveURL(/\/chat$/);
  await expect
    .poll(async () => (await account.call('GET', '/sermons')).body.sermons)
    .toMatchObject([
      { status: 'ready', occasion: 'funeral', targetLengthMin: 15, passages: 'John 3:16' },
    ]);
  expect((await fetchSermon(account, page.url().split('/').at(-2))).sermon.notes).toBe(
    'Ruth kept bees.',
  );
  expect(aiRequests).toHaveLength(1);
});

test('a sermon started offline syncs later, and asks for no draft by itself', async () => {
  const { page, context, passage, button, account, aiRequests } = await openForm();
  await passage.fill('Psalm 23');
  await expect(page.getByText('is my shepherd')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('ask for its draft once')).toBeVisible();
  await button('Start').click();
  await expect(page).toHaveURL(/\/chat$/);

  await context.setOffline(false);
  await expect
    .poll(async () => (await account.call('GET', '/sermons')).body.sermons)
    .toMatchObject([{ status: 'drafting' }]);
  expect(aiRequests).toEqual([]);
});

test('typed text is not lost without a question, by either Back button', async () => {
  const { page, passage, button } = await openForm();
  await passage.fill('Luke 15');
  await button('Back').click();
  await button('Keep editing').click();
  await pressBrowserBack(page);
  await button('Keep editing').click();
  await expect(passage).toHaveValue('Luke 15');

  await pressBrowserBack(page);
  await button('Discard').click();
  await expect(passage).toHaveCount(0);
  await expect(page).toHaveURL('/');
});

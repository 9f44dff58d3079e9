import { test } from 'vitest';
import { fetchSermon, seedSermon, seedSermons } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

const menus = (page) => page.getByRole('button', { name: /^Actions for/ });
const menuOf = (page, title) => page.getByRole('button', { name: `Actions for ${title}` });
const show = (page, filter) => page.getByRole('radio', { name: filter, exact: true }).click();

async function choose(page, title, action) {
  await menuOf(page, title).first().click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

/** From top to bottom, since a recycling list keeps no order in the document. */
const titlesShown = (page) =>
  menus(page).evaluateAll((buttons) =>
    buttons
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((button) => button.ariaLabel.replace('Actions for ', '')),
  );

test('a new account sees the empty list and a New button', async () => {
  const device = await app.open(await app.server.signUp());
  const { page } = device;
  await expect(page.getByText('No sermons yet — start your first one')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Sermons', 'Bible', 'Settings']);
  await expect(page).toHaveTitle('Tertius');
  expect(await device.accessibilityFaults()).toEqual([]);

  await page.getByRole('button', { name: 'New sermon' }).last().click();
  await expect(page).toHaveURL('/sermon/new');
});

test('search gives titles first, then the passage, then words in the text', async () => {
  const account = await app.server.signUp();
  const sermon = (title, passages, body) =>
    seedSermon(account, { title, passages, sourceText: passages, sections: [{}, { body }] });
  await sermon('Living in Romans 8', 'Galatians 5:1', 'Freedom is a gift.');
  await sermon('All Things', 'Romans 8:28', 'The lighthouse keeper’s lamp never failed.');
  await sermon('The Good Shepherd', 'Psalm 23', 'Paul says the same in Romans 8.');
  await sermon('Harvest', 'Ruth 2', 'She went out to glean.');
  const { page } = await app.open(account, { size: 'tablet' });

  await page.getByRole('searchbox').fill('romans 8');
  await expect
    .poll(() => titlesShown(page))
    .toEqual(['Living in Romans 8', 'All Things', 'The Good Shepherd']);
  await page.getByRole('searchbox').fill("  KEEPER'S lamp ");
  await expect.poll(() => titlesShown(page)).toEqual(['All Things']);
  await expect(page.getByText('lighthouse keeper’s lamp')).toBeVisible();
  await page.getByRole('searchbox').fill('(.*');
  await expect(page.getByText('No sermons match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(menus(page)).toHaveCount(4);
});

test('a swipe asks before deleting, and the sermon can be restored', async () => {
  const account = await app.server.signUp();
  const { sermonId } = await seedSermon(account, { title: 'Harvest' });
  const deletedAt = async () =>
    (await account.call('POST', '/sync', { cursor: null, changes: [] })).body.sermons.find(
      (doc) => doc.sermon.id === sermonId,
    ).sermon.deletedAt;
  const { page } = await app.open(account);

  async function swipeAnd(answer) {
    await menuOf(page, 'Harvest').hover();
    const { y } = await menuOf(page, 'Harvest').boundingBox();
    await page.mouse.move(280, y + 40);
    await page.mouse.down();
    await page.mouse.move(120, y + 40, { steps: 8 });
    await page.mouse.up();
    await page.getByRole('alertdialog').getByRole('button', { name: answer }).click();
  }

  await swipeAnd('Cancel');
  await expect(page).toHaveURL('/');
  await swipeAnd('Delete');
  await expect(menus(page)).toHaveCount(0);
  await expect.poll(deletedAt).not.toBeNull();

  await show(page, 'Recently deleted');
  await expect(page.getByText('30 days left')).toBeVisible();
  await page.getByRole('button', { name: 'Restore Harvest' }).click();
  await show(page, 'All');
  await expect(menus(page)).toHaveCount(1);
  await expect.poll(deletedAt).toBeNull();
});

test('a sermon is archived, unarchived and duplicated from its menu', async () => {
  const account = await app.server.signUp();
  const { sermonId } = await seedSermon(account, { title: 'Harvest' });
  const { page } = await app.open(account);

  await choose(page, 'Harvest', 'Archive');
  await expect(menus(page)).toHaveCount(0);
  await expect
    .poll(async () => (await fetchSermon(account, sermonId)).sermon.status)
    .toBe('archived');
  await show(page, 'Archived');
  await choose(page, 'Harvest', 'Unarchive');
  await show(page, 'Ready');
  await choose(page, 'Harvest', 'Duplicate');
  await expect(menus(page)).toHaveCount(2);
});

test('the list and its menu work by keyboard, in the dark', async () => {
  const account = await app.server.signUp();
  await seedSermons(account, 3);
  const device = await app.open(account, { size: 'laptop', colorScheme: 'dark' });
  const { page } = device;

  await menus(page).first().focus();
  expect(await device.accessibilityFaults()).toEqual([]);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeInViewport();
  expect(await device.accessibilityFaults()).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(menus(page).first()).toBeFocused();
});

test('an unknown address leads back to the app', async () => {
  const { page } = await app.open(await app.server.signUp());
  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to your sermons' }).click();
  await expect(page.getByRole('heading', { name: 'Sermons', exact: true })).toBeVisible();
});

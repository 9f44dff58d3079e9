import { test } from 'vitest';
import { goTo, verse } from '../support/reader';
import { seedSermon } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

async function study(reference, account?, options?) {
  const device = await app.open(account ?? (await app.server.signUp()), options);
  const { page } = device;
  await page.getByRole('tab', { name: 'Bible' }).click();
  await goTo(page, reference);
  await page.getByRole('button', { name: 'Study', exact: true }).click();
  const sheet = page.getByRole('dialog');
  return {
    ...device,
    sheet,
    button: (name) => sheet.getByRole('button', { name }),
    showTab: (name) => sheet.getByRole('radio', { name }).click(),
  };
}

test('a word opens its Greek, meaning, renderings and occurrences; Escape steps back', async () => {
  const { page, sheet, button, accessibilityFaults } = await study('1 Cor 13:13');
  await button(/^charity,/)
    .first()
    .click();
  for (const text of [
    'Strong’s G26',
    "ag-ah'-pay",
    'from agapáō; love',
    'charity · 28',
    'Found in 106 verses',
  ]) {
    await expect(sheet.getByText(text)).toBeVisible();
  }
  await expect(button(/^Matthew 24:12/)).toContainText('the love of many shall wax cold');
  expect(await accessibilityFaults()).toEqual([]);

  await button('agapáō · G25').click();
  await expect(sheet.getByText('Strong’s G25')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(sheet.getByText('Strong’s G26')).toBeVisible();
});

test('a related passage opens in the reader, with a way back', async () => {
  const { page, button, showTab } = await study('Romans 8:36');
  await showTab('Related');
  await button(/^Psalm 44:22/).click();
  await expect(verse(page, 22)).toContainText('we are counted as sheep');
  await expect(verse(page, 22)).toBeInViewport();
  await page.getByRole('button', { name: 'Back to Romans 8:36' }).click();
  await expect(verse(page, 36)).toBeInViewport();
  await expect(verse(page, 36)).toHaveAttribute('aria-pressed', 'true');
});

test('a topic opens its passages, and then its other headings', async () => {
  const { button, showTab, accessibilityFaults } = await study('1 Peter 5:7', null, {
    colorScheme: 'dark',
  });
  await showTab('Topics');
  await button(/^Care/).click();
  await expect(button(/^Psalm 55:22/)).toContainText('Cast thy burden upon the LORD');
  expect(await accessibilityFaults()).toEqual([]);
  await button('Whole topic').click();
  await button(/Martha/).click();
  await expect(button(/^Luke 10:40-41/)).toContainText('cumbered about much serving');
});

test('the sheet and New Sermon recall an earlier sermon on the text', async () => {
  const account = await app.server.signUp();
  const { sermonId } = await seedSermon(account, {
    title: 'Conquerors',
    passages: 'Romans 8:31-39',
  });
  const { page, sheet, button } = await study('Romans 8:35', account);
  await expect(sheet.getByText('You have preached on this text')).toBeVisible();
  await button(/^Conquerors/).click();
  await expect(page).toHaveURL(`/sermon/${sermonId}/edit`);
  await expect(sheet).toBeHidden();

  await page.goto('/sermon/new?passage=rom+8');
  await expect(page.getByText('You have preached on this text')).toBeVisible();
});

test('a theme suggests passages as it is typed', async () => {
  const { page } = await app.open(await app.server.signUp());
  await page.goto('/sermon/new');
  await page.getByRole('radio', { name: 'Theme' }).click();
  await page.getByRole('textbox', { name: 'Sermon theme' }).pressSequentially('anxiety');
  await page.getByRole('button', { name: /^Philippians 4:4-9 Care/ }).click();
  await expect(page.getByRole('textbox', { name: 'Scripture passage' })).toHaveValue(
    /^Philippians 4:4-9/,
  );
});

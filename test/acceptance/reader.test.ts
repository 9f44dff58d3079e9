import { test } from 'vitest';
import { goTo, searchBible, verse } from '../support/reader';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

async function openReader(options?) {
  const device = await app.open(await app.server.signUp(), options);
  const { page } = device;
  await page.getByRole('tab', { name: 'Bible' }).click();
  await expect(verse(page, 1)).toContainText('In the beginning was the Word');
  return {
    ...device,
    bar: page.getByRole('toolbar', { name: 'Selected verses' }),
    button: (name) => page.getByRole('button', { name, exact: true }),
  };
}

test('in airplane mode Psalm 23 opens, Ask is disabled, and study still works', async () => {
  const { page, context, bar, button } = await openReader({ serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
  await context.setOffline(true);
  await page.reload();

  await button(/Choose a book/).click();
  await page.getByRole('radio', { name: 'Old Testament' }).click();
  await button('Psalms').click();
  await button('Psalm 23').click();
  await expect(page.getByText('A Psalm of David.')).toBeVisible();
  await expect(page.getByText('KJV', { exact: true })).toBeVisible();
  await expect(verse(page, 1)).toContainText('The LORD is my shepherd; I shall not want.');
  await verse(page, 1).click();
  await expect(bar.getByRole('button', { name: 'Ask about this' })).toBeDisabled();
  await expect(page.getByText("You're offline — chat needs a connection.")).toBeVisible();

  await button('Study').click();
  await button(/^shepherd,/).click();
  await expect(page.getByText(/to tend a flock/)).toBeVisible();
  await button('Back').click();
  await page.getByRole('radio', { name: 'Related' }).click();
  await expect(button(/^John 10:11/)).toContainText('I am the good shepherd');
  await page.getByRole('radio', { name: 'Topics' }).click();
  await expect(button(/^Shepherd/)).toBeVisible();
});

test('a finger selects by holding and extends by tapping; the copy has its citation', async () => {
  const { page, context, bar, button } = await openReader({ hasTouch: true });
  await verse(page, 2).tap();
  await expect(page.getByText('Press and hold a verse to select it')).toBeVisible();
  await expect(bar).toBeHidden();

  const { x, y } = await verse(page, 2).boundingBox();
  const touch = await context.newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 80, y: y + 20 }],
  });
  await expect(bar).toContainText('John 1:2');
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await verse(page, 1).tap();
  await expect(bar).toContainText('John 1:1-2');

  await button('Copy with citation').tap();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    '“In the beginning was the Word, and the Word was with God, and the Word was God. The same was in the beginning with God.” (John 1:1-2, KJV)',
  );
});

test('the keyboard selects a range and reaches its actions; the next chapter clears it', async () => {
  const { page, bar, button, accessibilityFaults } = await openReader({ size: 'laptop' });
  await verse(page, 3).focus();
  for (const key of ['Enter', 'Tab', 'Space']) await page.keyboard.press(key);
  await expect(bar).toContainText('John 1:3-4');
  await expect(page.getByRole('button', { pressed: true })).toHaveCount(2);
  for (let stop = 0; stop < 4; stop++) await page.keyboard.press('Tab');
  await expect(button('Study')).toBeFocused();
  expect(await accessibilityFaults()).toEqual([]);

  await button('Previous chapter').click();
  await expect(page.getByRole('heading', { name: 'Luke 24' })).toBeInViewport();
  await expect(bar).toBeHidden();
});

test('one field finds words and references, and says why a reference is impossible', async () => {
  const { page, bar, button, accessibilityFaults } = await openReader();
  await searchBible(page, 'rom 8:40');
  await expect(page.getByText('Romans 8 has 39 verses')).toBeVisible();
  await page.getByRole('searchbox').fill('(zeppelin.*');
  await expect(page.getByText('No verse has those words')).toBeVisible();
  await page.getByRole('searchbox').fill('  Want SHEPHERD ');
  await expect(page.getByText('1 verse', { exact: true })).toBeVisible();
  expect(await accessibilityFaults()).toEqual([]);
  await button(/^Psalm 23:1/).click();
  await expect(bar).toContainText('Psalm 23:1');
});

test('the place survives rotation, larger type and a restart, and so do the settings', async () => {
  const { page, button, accessibilityFaults } = await openReader();
  await goTo(page, 'jn 6.35');
  const inPlace = () => expect(verse(page, 35)).toBeInViewport({ ratio: 0.9 });
  await inPlace();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await verse(page, 35).boundingBox()).width).toBeGreaterThan(500);
  await inPlace();
  await page.setViewportSize({ width: 390, height: 844 });

  await button('Reading settings').click();
  await button('Increase text size').click({ clickCount: 2 });
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await page.getByRole('switch', { name: /Red letters/ }).click();
  expect(await accessibilityFaults()).toEqual([]);
  await button('Close').click();
  await inPlace();

  await page.reload();
  await inPlace();
  const spoken = verse(page, 35).getByText(/^I am the bread of life/);
  await expect(spoken).toHaveCSS('color', 'rgb(184, 0, 0)');
  await expect(spoken).toHaveCSS('font-size', '22px');
  await expect(verse(page, 35)).toHaveCSS('background-color', 'rgb(245, 241, 232)');
});

test('after a question the reader is where it was, and the marked verse leads to the thread', async () => {
  const { page, button } = await openReader();
  await goTo(page, 'Romans 8:28-29');
  await button('Ask about this').click();
  await page.getByRole('textbox', { name: 'Question' }).fill('What is the good?');
  await button('Send').click();
  await expect(page.getByText(/Sample text/).first()).toBeVisible();
  await button('Back').click();

  await expect(verse(page, 29)).toHaveAccessibleName(/Has saved questions/);
  await expect(verse(page, 30)).not.toHaveAccessibleName(/Has saved questions/);
  await expect(verse(page, 28)).toBeInViewport();
  await button('Clear selection').click();
  await verse(page, 29).click();
  await button('Your questions on Romans 8:28-29').click();
  await expect(page.getByText('What is the good?', { exact: true })).toBeVisible();
});

test('a selection starts a sermon, and the picker changes its passage', async () => {
  const { page, button } = await openReader();
  await verse(page, 1).click();
  await verse(page, 5).click();
  await button('Start sermon from this').click();
  const field = page.getByRole('textbox', { name: 'Scripture passage' });
  await expect(field).toHaveValue('John 1:1-5');

  await button('Pick from the Bible').click();
  await goTo(page, 'Psalm 121');
  await expect(button('Use Psalm 121')).toBeVisible();
  await verse(page, 2).click();
  await verse(page, 1).click();
  await button('Use Psalm 121:1-2').click();
  await expect(field).toHaveValue('Psalm 121:1-2');
});

test('a book that fails to download says so, and Retry opens it', async () => {
  const { page, button } = await openReader();
  await page.route('**/Ruth-*.js', (route) => route.abort());
  await goTo(page, 'Ruth 1');
  await expect(page.getByText(/Couldn’t open this part of the Bible/)).toBeVisible();
  await page.unrouteAll();
  await button('Retry').click();
  await expect(verse(page, 1)).toContainText('when the judges ruled');
});

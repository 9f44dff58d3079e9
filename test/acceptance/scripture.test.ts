import { test } from 'vitest';
import { openSermon } from '../support/sermonScreen';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

const withBody = (body) => ({
  passages: 'Romans 8:28-39',
  sections: [{}, { body }, { body: 'Amen.' }],
});

test('a misquotation typed by hand is marked, compared with the KJV and mended in one tap', async () => {
  const { page, field, button, press, onServer, accessibilityFaults } = await openSermon(
    app,
    'edit',
    withBody('Welcome.'),
  );
  await field('Introduction text').fill(
    'Paul says, "all things work together for our good" (v. 28). Trust that.',
  );

  await press('Verify v. 28');
  const sheet = page.getByRole('dialog', { name: 'Verify quotation' });
  await expect(sheet.getByText('our', { exact: true })).toBeVisible();
  await expect(sheet).toContainText('to them who are the called according to his purpose.');
  expect(await accessibilityFaults()).toEqual([]);
  await press('Use KJV wording');

  const mended = 'Paul says, "all things work together for good" (v. 28). Trust that.';
  await expect(field('Introduction text')).toHaveValue(mended);
  await expect(button(/^Verify/)).toHaveCount(0);
  await expect.poll(async () => (await onServer()).sections[1].body).toBe(mended);
});

test("with no connection, another verse's words are traced to that verse", async () => {
  const { page, context, field, press } = await openSermon(app, 'edit', withBody('Welcome.'), {
    serviceWorkers: 'allow',
  });
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
  await context.setOffline(true);
  await page.reload();

  await field('Introduction text').fill(
    '“we are counted as sheep for the slaughter” (Romans 8:36)',
  );
  await press('Verify Romans 8:36', 'Change reference to Psalm 44:22');
  await expect(field('Introduction text')).toHaveValue(
    '“we are counted as sheep for the slaughter” (Psalm 44:22)',
  );
});

test.each(['light', 'dark'])(
  'references and markers in prose work by keyboard, in %s colours',
  async (colorScheme) => {
    const body = '> “Jesus wept.” (John 11:35)\n\nSee also Romans 8:40.';
    const { page, button, press, accessibilityFaults } = await openSermon(
      app,
      'preach',
      withBody(body),
      { colorScheme },
    );
    await press(/^Next/, 'Manuscript');
    await expect(button(/^Verify/)).toHaveCount(1);
    expect(await accessibilityFaults()).toEqual([]);

    const reference = page.getByRole('link', { name: 'John 11:35' });
    await reference.press('Enter');
    await expect(page.getByRole('dialog', { name: 'John 11:35' })).toContainText('Jesus wept.');
    await page.keyboard.press('Escape');
    await expect(reference).toBeFocused();

    await button('Verify Romans 8:40').press('Space');
    await expect(page.getByRole('dialog')).toContainText('Romans 8 has 39 verses.');
  },
);

test('only the books that a sermon quotes are downloaded', async () => {
  const { page, button } = await openSermon(
    app,
    'edit',
    withBody('“Jesus cried.” (John 11:35) Compare Genesis 50:1.'),
  );
  await button('Verify John 11:35').waitFor();
  const scripts = await page.evaluate(() =>
    Promise.all(
      performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .map(async ({ name }) => (await fetch(name)).text()),
    ),
  );
  const holds = (words) => scripts.some((script) => script.includes(words));
  expect([holds('Lazarus, come forth'), holds('Let there be light')]).toEqual([true, false]);
});

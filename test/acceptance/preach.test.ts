import { test } from 'vitest';
import { sessions } from '../../backend/src/models/tables/accounts';
import { openSermon } from '../support/sermonScreen';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();
const MINUTE = 60_000;

/** Three sections of ten minutes each, after the title. */
async function startPreaching() {
  const view = await openSermon(app, 'outline', { sections: 4, words: 3900 });
  const start = Date.now();
  const setMinute = (minute) => view.page.clock.setFixedTime(start + minute * MINUTE);
  await view.button('Preach').waitFor();
  await setMinute(0);
  await view.press('Preach', /^Next/);
  return { ...view, setMinute, timer: view.page.getByRole('timer') };
}

test('the timer starts with the first page, and says how far ahead or behind this section is', async () => {
  const { page, press, timer, setMinute, accessibilityFaults } = await startPreaching();
  await setMinute(6);
  await expect(timer).toHaveText('6:0024:00 left');
  await expect(page.getByText('On time')).toBeVisible();
  await setMinute(13.5);
  await expect(page.getByText('3 min behind')).toBeVisible();
  await press(/^Next/, /^Next/);
  await expect(page.getByText('6 min ahead')).toBeVisible();

  await press('Pause timer');
  await setMinute(20);
  await press('Resume timer');
  await setMinute(38);
  await expect(timer).toHaveText('31:301:30 over');
  expect(await accessibilityFaults()).toEqual([]);

  await press('Finish', 'Done', 'Preach');
  await expect(timer).toHaveText('0:0030:00 left');
  await expect(page.getByText('Title · 1 of 4')).toBeVisible();
});

test('place and timer survive rotation and a restart, but not a night', async () => {
  const { page, press, timer, setMinute } = await startPreaching();
  const scroller = page.getByTestId('preaching-page');
  const place = () => scroller.evaluate(({ scrollTop, scrollHeight }) => scrollTop / scrollHeight);
  await press(/^Next/, 'Manuscript');
  const remembered = () => page.evaluate(() => Object.values(localStorage).join());
  await expect(async () => {
    await scroller.evaluate((view) => (view.scrollTop = view.scrollHeight * 0.61));
    await expect.poll(remembered, { timeout: 3000 }).toContain('"scrolled":0.6');
  }).toPass();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(place).toBeCloseTo(0.6, 1);

  await setMinute(12);
  await page.reload();
  await expect(page.getByText('Point · 3 of 4')).toBeVisible();
  await expect.poll(place).toBeCloseTo(0.6, 1);
  await expect(timer).toContainText('12:00');

  await setMinute(12 * 60);
  await page.reload();
  await expect(timer).toHaveText('0:0030:00 left');
});

test('no banner, sync or sign-in prompt disturbs it', async () => {
  const { page, context, sections, press, elsewhere } = await openSermon(app, 'preach');
  await press(/^Next/);
  const requests = [];
  page.on('request', (request) => request.url().endsWith('/sync') && requests.push(request));
  await elsewhere({
    type: 'section.update',
    sectionId: sections[2].id,
    heading: 'Changed elsewhere',
  });
  await app.server.deps.db.delete(sessions);
  await context.setOffline(true);
  await press(/^Next/);
  await expect(page.getByText(/offline/)).toBeHidden();
  await context.setOffline(false);
  await press('Manuscript');
  await expect(page.getByRole('heading')).toHaveText(sections[2].heading);
  expect(requests).toEqual([]);

  await press('Leave the preaching view');
  await expect(page).toHaveURL('/sign-in');
});

test('it passes over blank sections, and has type size, a dark theme and references to read', async () => {
  const blank = { heading: '', body: '', outline: null };
  const { page, press, accessibilityFaults } = await openSermon(app, 'preach', {
    sections: [{}, blank, { body: 'Turn with me to John 11:35 now.' }],
  });
  await press(/^Next/, 'Manuscript', 'Reading options', 'Increase text size');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await press('Close');
  await expect(page.getByText('Turn with me')).toHaveCSS('font-size', '26px');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await page.getByText('John 11:35').click();
  await expect(page.getByRole('dialog')).toContainText('Jesus wept.');
  expect(await accessibilityFaults()).toEqual([]);
});

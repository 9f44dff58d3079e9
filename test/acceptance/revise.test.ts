import { afterEach, test } from 'vitest';
import { createSampleModel } from '../../dev/model/sampleModel';
import { openSermon } from '../support/sermonScreen';
import { expect, startSuite } from '../support/suite';

const model = createSampleModel();
const app = await startSuite({ model });
afterEach(() => model.set({ mode: 'sample' }));

const POINT_2 = 3;

async function askForRevision() {
  const editor = await openSermon(app, 'edit');
  const before = await editor.onServer();
  await editor.press('Revise with AI: Point 2');
  await editor.field('Instruction').fill('Make it more hopeful');
  await editor.press('Revise');
  return { ...editor, before };
}

test('revising point 2 and choosing Discard leaves the sermon unchanged', async () => {
  const { page, field, button, press, onServer, before, accessibilityFaults } =
    await askForRevision();
  await button('Accept').waitFor();
  const current = await page.getByText('Current', { exact: true }).boundingBox();
  const proposed = await page
    .getByText(/Sample revision/)
    .last()
    .boundingBox();
  expect(proposed.x).toBeGreaterThan(current.x + current.width);
  expect(await accessibilityFaults()).toEqual([]);

  await press('Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(field('Point 2 text')).toHaveValue(before.sections[POINT_2].body);
  expect(await onServer()).toEqual(before);
});

test('Accept writes the text and its outline for one request, and leaves the section open to chat', async () => {
  const { account, field, group, press, onServer, before } = await askForRevision();
  await press('Accept');
  await expect(field('Point 2 text')).toHaveValue(/Sample revision/);
  await expect
    .poll(async () => (await onServer()).sections[POINT_2].body)
    .toContain('Sample revision');

  const { sections, outline } = await onServer();
  expect(sections[POINT_2].editedByUser).toBe(false);
  expect(outline[POINT_2].speakerNotes).not.toBe(before.outline[POINT_2].speakerNotes);
  const { body } = await account.call('POST', '/sync', { cursor: null, changes: [] });
  expect(body.usage.aiRequests).toBe(1);
  await press('Outline');
  await expect(group('Point 2').getByRole('listitem')).not.toHaveCount(0);
  await expect(group('Point 2')).not.toContainText('Out of date');
});

test('a proposal outlasts its sheet, and Accept asks again if the section has changed', async () => {
  const { page, button, field, press } = await askForRevision();
  await button('Accept').waitFor();
  await press('Close', 'More for Point 1', 'Close');
  await field('Point 2 text').click();
  await field('Point 2 text').fill('Newer thoughts.');
  await press('Review the proposal: Point 2', 'Accept');
  await expect(page.getByRole('alertdialog')).toContainText('This section has changed');
  await press('Cancel');
  await expect(page.getByRole('dialog')).toContainText('Newer thoughts.');

  await press('Accept', 'Replace');
  await expect(field('Point 2 text')).toHaveValue(/Sample revision/);
  await press('More for Point 2', /^History/);
  await expect(button(/Newer thoughts/)).toBeVisible();
});

test('after a failure or Stop the instruction is still there, and nothing is written', async () => {
  model.set({ mode: 'malformed' });
  const { page, field, press, onServer, before } = await askForRevision();
  await expect(page.getByRole('alert')).toContainText('try again');

  model.set({ mode: 'slow' });
  await press('Revise', 'Stop');
  await expect(field('Instruction')).toHaveValue('Make it more hopeful');
  expect(await onServer()).toEqual(before);
});

test('offline, a revision cannot be asked for, and the sheet says why', async () => {
  const { page, context, button, press } = await openSermon(app, 'edit');
  await press('Revise with AI: Point 2', 'Make it shorter');
  await expect(button('Revise')).toBeEnabled();
  await context.setOffline(true);
  await expect(button('Revise')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('needs a connection');
});

test('beside the chat, an empty editor says that the first draft is being written', async () => {
  model.set({ mode: 'slow' });
  const emptySermon = { sections: [], title: 'Psalm 23' };
  const { page, press } = await openSermon(app, 'edit', emptySermon, { size: 'laptop' });
  await press('Write the draft');
  await expect(page.getByText('Your draft is being written')).toBeVisible();
  await press('Stop');
  await expect(page.getByText('Nothing written yet')).toBeVisible();
});

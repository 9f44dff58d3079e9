import { test } from 'vitest';
import { openSermon } from '../support/sermonScreen';
import { sermonText } from '../support/sermonText';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();
const openEditor = (options?, device?) => openSermon(app, 'edit', options, device);
const serverHas = (editor, read) => expect.poll(async () => read(await editor.onServer()));
const introduction = ({ sections }) => sections[1].body;
const order = ({ sections }) => sections.map(({ id }) => id);

test('typing is saved, protects its section until released, and asks nothing of the assistant', async () => {
  const editor = await openEditor();
  const { page, field, group, press } = editor;
  await field('Title text').fill('Coming Home');
  await field('Introduction heading').fill('The road back');
  await page.keyboard.press('Enter');
  await field('Introduction text').fill('He was still a long way off.');

  await serverHas(editor, ({ sermon, sections }) => ({
    ...sections[1],
    title: sermon.title,
  })).toMatchObject({
    title: 'Coming Home',
    heading: 'The road back',
    body: 'He was still a long way off.',
    editedByUser: true,
  });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(group('Introduction')).toContainText('Protected');
  expect(await editor.accessibilityFaults()).toEqual([]);

  await press('More for Introduction', /^Release/);
  await serverHas(editor, ({ sections }) => sections[1].editedByUser).toBe(false);
  await expect(group('Introduction')).not.toContainText('Protected');
  expect(app.server.deps.model.calls).toEqual([]);
});

test('words typed an instant before a reload are there after it', async () => {
  const { page, field } = await openEditor();
  await field('Introduction text').fill('Last words');
  await page.reload();
  await expect(field('Introduction text')).toHaveValue('Last words');
});

test('saves and pulls during typing move neither the text nor the caret', async () => {
  const editor = await openEditor({ sections: [{}, { body: 'The end.' }, {}, {}] });
  const { page, field, sections } = editor;
  const typed = 'In the beginning was the Word, and the Word was with God. ';
  await field('Introduction text').press('Control+Home');
  await page.keyboard.type(typed.slice(0, 9));
  await serverHas(editor, introduction).toBe(`${typed.slice(0, 9)}The end.`);
  await Promise.all([
    page.keyboard.type(typed.slice(9), { delay: 40 }),
    editor.elsewhere({
      type: 'section.write',
      sectionId: sections[2].id,
      body: 'From the laptop.',
      source: 'hand',
    }),
  ]);
  await expect(field('Point text')).toHaveValue('From the laptop.');
  await serverHas(editor, introduction).toBe(`${typed}The end.`);
});

test('a paste of 10,000 words is kept whole; one past the limit stays in the field, unsaved', async () => {
  const editor = await openEditor();
  const { page, field, press } = editor;
  const long = sermonText(7).body(10_000);
  await field('Introduction text').fill(long);
  await serverHas(editor, introduction).toBe(long);

  const tooLong = 'grace '.repeat(16_667);
  await field('Introduction text').fill(tooLong);
  await expect(page.getByRole('alert')).toContainText('over the limit of 100,000 characters by 2.');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await press('Back', 'Keep editing');
  await expect(field('Introduction text')).toHaveValue(tooLong);
  expect(introduction(await editor.onServer())).toBe(long);

  await field('Introduction text').fill(tooLong.slice(0, -2));
  await serverHas(editor, introduction).toHaveLength(100_000);
});

test('a save that the device refuses is shown, and goes through once there is room', async () => {
  const editor = await openEditor();
  const { page, field, group, press } = editor;
  await field('Introduction text').waitFor();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Too much for the room that is left, so half as much is tried.
      }
    }
  });
  await field('Introduction text').fill('No room at the inn.');
  await expect(group('Introduction').getByRole('alert')).toContainText('Not saved');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await field('Introduction text').blur();
  await serverHas(editor, introduction).toBe('No room at the inn.');
  await press('Back');
  await expect(page).toHaveURL('/');
});

test('sections move by dragging and by keyboard, and moving protects none', async () => {
  const editor = await openEditor({ sections: 5 }, { reducedMotion: 'no-preference' });
  const { page, button, press } = editor;
  const [title, intro, first, second, end] = order(editor);
  await press('Reorder sections');
  const handle = page.getByTestId('drag-handle').nth(1);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2, y + 2.8 * height, { steps: 20 });
  await page.mouse.up();
  await serverHas(editor, order).toEqual([title, first, second, intro, end]);

  await button('Move Conclusion up').press('Enter');
  await serverHas(editor, order).toEqual([title, first, second, end, intro]);
  await page.keyboard.press('Enter');
  await serverHas(editor, order).toEqual([title, first, end, second, intro]);
  expect((await editor.onServer()).sections.filter(({ editedByUser }) => editedByUser)).toEqual([]);
  expect(await editor.accessibilityFaults()).toEqual([]);
});

test('a section is added, changed in kind, split, deleted and restored', async () => {
  const editor = await openEditor({ sections: 3 });
  const { page, field, press } = editor;
  const middle = ({ sections }) =>
    sections.slice(2, -1).map(({ kind, body }) => `${kind}: ${body}`);
  await press('More for Introduction', 'Add a section below', /^Illustration/);
  await expect(field('Illustration text')).toBeFocused();
  await page.keyboard.type('Go.\nDo likewise.');
  await page.keyboard.press('Home');
  await press('More for the section at the cursor', /^Split at the cursor/);
  await press('More for Illustration 2', 'Change kind', /^Application/);
  await serverHas(editor, middle).toEqual(['illustration: Go.', 'application: Do likewise.']);

  await press('More for Illustration', 'Delete section');
  await serverHas(editor, middle).toEqual(['application: Do likewise.']);
  await press('Deleted sections (1)', 'Restore Illustration');
  await serverHas(editor, middle).toEqual(['illustration: Go.', 'application: Do likewise.']);
});

test('a sermon of 40 sections says that it takes no more', async () => {
  const { page, button, press } = await openEditor({ sections: 40 });
  await expect(page.getByText('A sermon can have up to 40 sections.')).toBeVisible();
  await expect(button('Add section')).toHaveCount(0);
  await press('More for Title');
  await expect(button(/^Add a section below/)).toBeDisabled();
});

test('the estimate is amber beyond 20% of a target that can be changed', async () => {
  const body = 'word '.repeat(19 * 130);
  const editor = await openEditor({ targetLengthMin: 15, sections: [{}, { body }] });
  const badge = editor.page.locator('[aria-label^="About 19 min"]');
  await expect(badge).toHaveAccessibleName(/Target 15 min, well over/);
  await expect(badge).toContainClass('bg-warning-tint');
  await editor.press(/^About 19 min/, 'Increase target length');
  await serverHas(editor, ({ sermon }) => sermon.targetLengthMin).toBe(20);
  await expect(badge).not.toContainClass('bg-warning-tint');
});

test('one line counts what is left before preaching, and jumps to each in turn', async () => {
  const far = sermonText(3).body(900);
  const { page, button, field, press } = await openEditor({
    sections: [
      {},
      { body: 'We remember [Add her name] and [Add a memory of her] today.' },
      { body: `${far}\n\n> “The Lord is my guide; I have all I need.” (Psalm 23:1)` },
    ],
  });
  const selected = () =>
    page.evaluate(() => {
      const {
        value = '',
        selectionStart,
        selectionEnd,
      } = document.activeElement as HTMLTextAreaElement;
      return value.slice(selectionStart, selectionEnd);
    });

  await press(/^1 quotation to verify · 2 prompts to fill in/);
  await expect.poll(selected).toBe('[Add her name]');
  await page.keyboard.type('Margaret Anne Whitlock');
  await press(/Go to the next$/);
  await expect.poll(selected).toBe('[Add a memory of her]');
  await page.keyboard.type('her garden');
  await press(/Go to the next$/);
  await expect.poll(selected).toContain('The Lord is my guide');
  await expect(button('Verify Psalm 23:1')).toBeInViewport();
  await expect(field('Introduction text')).toHaveValue(
    'We remember Margaret Anne Whitlock and her garden today.',
  );

  await field('Conclusion text').fill('Amen.');
  await expect(button(/Go to the next$/)).toHaveCount(0);
});

test('select all, type "x", wait: the text can be had back, offline too', async () => {
  const editor = await openEditor();
  const { page, context, field, press, sections } = editor;
  await field('Introduction text').press('Control+a');
  await context.setOffline(true);
  await page.keyboard.type('x');
  await expect(editor.group('Introduction')).toContainText('1 word');

  await press('More for Introduction', /^History/);
  await expect(page.getByText('only the versions replaced on this device')).toBeVisible();
  await press(/The assistant/, 'Restore this version');
  await expect(field('Introduction text')).toHaveValue(sections[1].body);
});

test('history holds text that another device replaced', async () => {
  const editor = await openEditor();
  const { field, press, sections } = editor;
  await editor.elsewhere({
    type: 'section.write',
    sectionId: sections[1].id,
    body: 'Rewritten.',
    source: 'hand',
  });
  await expect(field('Introduction text')).toHaveValue('Rewritten.');
  await press('More for Introduction', /^History/, /The assistant/);
  expect(await editor.accessibilityFaults()).toEqual([]);
  await press('Restore this version');
  await serverHas(editor, introduction).toBe(sections[1].body);
});

test('each section is its own form, so browser autofill scans only its two fields', async () => {
  const { field } = await openEditor();
  const fieldCount = await field('Introduction text').evaluate(({ form }) => form.elements.length);
  expect(fieldCount).toBe(2);
});

test('the coloured copy under a field breaks its lines where the field does', async () => {
  const { page, field, group } = await openEditor();
  const awkward = `*ἀγάπη* **😀**  [Add a story]\t${'long'.repeat(40)}\n- one   \n\n\n`;
  await field('Introduction text').fill(`${sermonText(5).body(1500)}\n\n${awkward}`);
  await expect(group('Introduction').locator('.bg-highlight')).toHaveText('[Add a story]');
  for (const width of [360, 401, 820]) {
    await page.setViewportSize({ width, height: 800 });
    const [copy, own] = await field('Introduction text').evaluate((input) => {
      input.style.minHeight = '0';
      return [input.parentElement.offsetHeight, input.offsetHeight];
    });
    expect(copy).toBe(own);
  }
});

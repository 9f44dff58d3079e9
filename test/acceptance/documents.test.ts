import { test } from 'vitest';
import { exportRecords } from '../../backend/src/models/tables/sermons';
import { lettersOf, readDocx, readPdf } from '../../backend/test/support/documents';
import { chooseExport, chooseFile, downloadExport } from '../support/documents';
import { fetchSermon, seedSermon } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const app = await startSuite();

async function openEditor(options) {
  const account = await app.server.signUp();
  const sermon = await seedSermon(account, {
    title: 'John 3:16 / "Hope"?',
    words: 900,
    ...options,
  });
  const device = await app.open(account);
  await device.page.goto(`/sermon/${sermon.sermonId}/edit`);
  const recorded = async () => {
    const rows = await app.server.deps.db.select().from(exportRecords);
    return rows
      .flatMap(({ sermonId, format }) => (sermonId === sermon.sermonId ? [format] : []))
      .sort();
  };
  return { ...device, ...sermon, account, recorded };
}

const introduction = (page) => page.getByRole('textbox', { name: 'Introduction text' });

test('6: a PDF of the outline has headings and notes only', async () => {
  const { page, sections, recorded } = await openEditor({
    sections: [{}, { body: 'A canary sings.' }, {}, {}],
  });
  const { name, file } = await downloadExport(page, 'PDF', 'Outline with notes');

  const { text } = await readPdf(file);
  expect(name).toBe('John 3.16 Hope (outline).pdf');
  for (const { outline } of sections) {
    for (const line of [outline.heading, ...outline.speakerNotes.split('\n')])
      expect(text).toContain(line);
  }
  expect(text).not.toContain('canary');
  expect(await recorded()).toEqual(['pdf']);
});

test('7: Word and plain text files hold the full text, to the last keystroke', async () => {
  const { page, sections, recorded } = await openEditor();
  sections[1].body = 'Typed a moment ago.';
  await introduction(page).fill(sections[1].body);
  const word = await downloadExport(page, 'Word (.docx)');
  const plain = await downloadExport(page, 'Plain text');

  const written = lettersOf(
    sections
      .slice(1)
      .map(({ heading, body }) => heading + body)
      .join(''),
  );
  expect([word.name, plain.name]).toEqual(['John 3.16 Hope.docx', 'John 3.16 Hope.txt']);
  expect(lettersOf((await readDocx(word.file)).text)).toContain(written);
  expect(lettersOf(plain.file.toString())).toContain(written);
  await expect.poll(recorded).toEqual(['docx', 'txt']);
});

test('offline, copy and share work and are recorded later, and PDF says why it waits', async () => {
  const { page, context, recorded, accessibilityFaults } = await openEditor({
    sections: [{}, { body: 'Old words.' }],
  });
  await introduction(page).waitFor();
  await context.setOffline(true);
  await introduction(page).fill('Written with no signal.');

  await chooseExport(page, 'Copy to clipboard');
  await expect(page.getByText('Copied', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Written with no signal.',
  );
  expect((await downloadExport(page, 'Share')).file.toString()).toContain(
    'Written with no signal.',
  );

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await expect(page.getByRole('button', { name: /^PDF.*needs a connection/ })).toBeDisabled();
  expect(await accessibilityFaults()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(recorded).toEqual(['clipboard', 'share']);
});

test('an exported Word file imports whole, after a PDF is refused', async () => {
  const { page, sections, account, accessibilityFaults } = await openEditor();
  const { name, file } = await downloadExport(page, 'Word (.docx)');
  await page.goto('/');
  await page.getByRole('button', { name: 'Import a sermon' }).click();
  await chooseFile(page, 'old.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByText('A PDF can’t be imported')).toBeVisible();
  expect(await accessibilityFaults()).toEqual([]);

  await chooseFile(page, name, file);
  await expect(introduction(page)).toHaveValue(sections[1].body);
  await expect
    .poll(async () => (await account.call('GET', '/sermons')).body.sermons)
    .toHaveLength(2);
  const copy = await fetchSermon(account, page.url().split('/').at(-2));
  expect(copy.sermon.status).toBe('ready');
  expect(copy.sections).toMatchObject(
    sections.map(({ heading, body }) => ({ heading, body, editedByUser: true })),
  );
});

test('pasted text has its quotations checked, with no AI request', async () => {
  const account = await app.server.signUp();
  const { page } = await app.open(account);
  await page.getByRole('button', { name: 'Import a sermon' }).click();
  await page
    .getByRole('textbox', { name: 'Or paste the text' })
    .fill('So Loved\n\n“For God so liked the world” (John 3:16).');
  await page.getByRole('button', { name: 'Import text' }).click();

  await expect(page.getByRole('button', { name: /verify/i }).first()).toBeVisible();
  const { body } = await account.call('POST', '/sync', { cursor: null, changes: [] });
  expect(body.usage.aiRequests).toBe(0);
});

import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { seedSermon } from '../../../test/support/sermons';
import { exportRecords } from '../../src/models/tables/sermons';
import { lettersOf, readDocx, readPdf } from '../support/documents';
import { startServer } from '../support/server';

const server = await startServer();
const account = await server.signUp();
afterAll(() => server.close());

const request = (sermonId, format, options) =>
  account.call('POST', '/export', { sermonId, format, content: 'full', ...options });

async function exported(format, sections, options) {
  const { sermonId } = await seedSermon(account, { title: 'Hope', sections: [{}, ...sections] });
  return (await request(sermonId, format, options)).body;
}

const READERS = {
  pdf: async (file) => (await readPdf(file)).text,
  docx: async (file) => (await readDocx(file)).text,
  txt: (file) => file.toString(),
};

describe.each(Object.entries(READERS))('%s', (format, read) => {
  test('holds every heading and word in order, with no Markdown', async () => {
    const { sermonId, sections } = await seedSermon(account);
    const text = await read((await request(sermonId, format)).body);
    const written = sections.slice(1).map(({ heading, body }) => heading + body);
    expect(lettersOf(text)).toContain(lettersOf(written.join('')));
    expect(text).not.toMatch(/[*>#]|verify/);
  });

  test('keeps awkward characters, and marks a misquotation', async () => {
    const body =
      'Zoë, Dvořák and Nguyễn say “ἀγάπη” <&> </w:t> (a\\b)\u0007.\n\n> “God so liked the world” (John 3:16)';
    const text = await read(await exported(format, [{ body }]));
    expect(text).toContain('Zoë, Dvořák and Nguyễn say “ἀγάπη” <&> </w:t> (a\\b).');
    expect(text).toMatch(/John 3:16\)? \[verify\]/);
  });
});

describe('a PDF', () => {
  test('numbers its pages, on the paper asked for', async () => {
    const { pages } = await readPdf(await exported('pdf', [{}], { paper: 'a4' }));
    expect(pages[1]).toMatchObject({ size: [595, 842], footer: `Hope 2 of ${pages.length}` });
  });

  test('never ends a page on a heading, or starts one with a citation', async () => {
    const sections = Array.from({ length: 39 }, (_, index) => ({
      heading: `Heading ${index}`,
      body: `${'A line.\n\n'.repeat(index % 7)}> “Jesus wept.” (John 11:35)`,
    }));
    const { pages } = await readPdf(await exported('pdf', sections));
    expect(pages.length).toBeGreaterThan(10);
    for (const { text } of pages) expect(text).not.toMatch(/Heading \d+$|^John/);
  });

  test('keeps a very long word inside the margins', async () => {
    const { pages, text } = await readPdf(await exported('pdf', [{ body: 'W'.repeat(500) }]));
    expect(lettersOf(text)).toContain('W'.repeat(500));
    expect(Math.max(...pages[0].items.map(({ x, width }) => x + width))).toBeLessThanOrEqual(540);
  });

  test('is not held up by thousands of accents on one letter', async () => {
    const { text } = await readPdf(
      await exported('pdf', [{ body: `a${'\u0301'.repeat(50_000)} Amen` }]),
    );
    expect(text).toContain('Amen');
  });

  test('sets Hebrew from right to left within an English line', async () => {
    const { pages } = await readPdf(
      await exported('pdf', [{ body: 'Before בראשית ברא, אלהים after' }]),
    );
    const places = ['Before', 'אלהים', 'בראשית ברא', 'after'].map(
      (words) => pages[0].items.find(({ text }) => text.includes(words)).x,
    );
    expect(places).toEqual(places.toSorted((a, b) => a - b));
    expect(new Set(places).size).toBe(4);
  });

  test('draws emoji, and says so where it cannot draw a character', async () => {
    const { text } = await readPdf(await exported('pdf', [{ body: 'Pray 🙏 for 李' }]));
    expect(text).toContain('Pray 🙏 for � � stands for a character that this PDF cannot show');
  });

  test('sets speaker notes in large type', async () => {
    const outline = { heading: 'One', keyPoints: ['A point'], speakerNotes: 'Slow down' };
    const { pages } = await readPdf(await exported('pdf', [{ outline }], { content: 'outline' }));
    expect(pages[0].items.find(({ text }) => text.includes('Slow down')).size).toBe(18);
  });
});

test('a Word file uses real heading, quotation and list styles', async () => {
  const body =
    '> “Jesus wept.” (John 11:35)\n\n## Why\n\n- love\n\n1. grief\n2. **anger**\n\nOne\ntwo חסד\n\n9. typed';
  const { html, xml } = await readDocx(await exported('docx', [{ heading: 'Tears', body }]));
  expect(html).toContain(
    '<h1>Tears</h1><blockquote>“Jesus wept.”</blockquote><p>John 11:35</p><h2>Why</h2>' +
      '<ul><li>love</li></ul><ol><li>grief</li><li><strong>anger</strong></li></ol>' +
      '<p>One<br />two חסד</p><p>9.\ttyped</p>',
  );
  expect(xml('document')).toMatch(/<w:rtl\/><\/w:rPr><w:t[^>]*>חסד</);
  expect(xml('footer1')).toContain('NUMPAGES');

  const defined = xml('styles').match(/(?<=w:styleId=")\w+/g);
  expect(defined).toEqual([...new Set(defined)]);
  expect(defined).toEqual(expect.arrayContaining(xml('document').match(/(?<=Style w:val=")\w+/g)));
});

describe('POST /export', () => {
  const recordsOf = (sermonId) =>
    server.deps.db.select().from(exportRecords).where(eq(exportRecords.sermonId, sermonId));

  test.each([
    ['John 3:16 / "Hope"?', 'attachment; filename="John 3.16 Hope.pdf"'],
    ['ἀ', `attachment; filename="?.pdf"; filename*=UTF-8''%E1%BC%80.pdf`],
  ])('names the file for %j safely', async (title, header) => {
    const { sermonId } = await seedSermon(account, { title, words: 100 });
    const { headers } = await request(sermonId, 'pdf');
    expect(headers.get('content-disposition')).toBe(header);
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test.each([
    [{}, 'pdf'],
    [{ share: true }, 'share'],
  ])('with %j leaves one record', async (options, format) => {
    const { sermonId } = await seedSermon(account, { words: 100 });
    await request(sermonId, 'pdf', { content: 'both', ...options });
    expect(await recordsOf(sermonId)).toMatchObject([{ format, content: 'both' }]);
  });

  test('refuses an empty sermon, and records nothing', async () => {
    const { sermonId } = await seedSermon(account, { sections: [] });
    expect(await request(sermonId, 'pdf')).toMatchObject({
      status: 422,
      body: { message: 'Nothing to export yet.' },
    });
    expect(await recordsOf(sermonId)).toEqual([]);
  });

  test('gives nothing to a stranger, or for a deleted sermon or an unknown format', async () => {
    const { sermonId } = await seedSermon(account, { words: 100 });
    const body = { sermonId, format: 'txt', content: 'full' };
    const stranger = await server.signUp();
    expect((await stranger.call('POST', '/export', body)).status).toBe(404);
    expect((await server.call('POST', '/export', body)).status).toBe(401);
    expect((await request(sermonId, 'html')).status).toBe(400);
    await account.call('DELETE', `/sermons/${sermonId}`);
    expect((await request(sermonId, 'txt')).status).toBe(404);
  });
});

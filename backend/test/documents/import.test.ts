import { randomUUID } from 'node:crypto';
import { MIME_TYPES } from '@tertius/core/export';
import { toSermon } from '@tertius/core/import';
import {
  Document,
  ExternalHyperlink,
  FootnoteReferenceRun,
  Packer,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { strToU8, zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { fetchSermon, pushChanges, seedSermon } from '../../../test/support/sermons';
import { startServer } from '../support/server';

const server = await startServer();
const account = await server.signUp();
afterAll(() => server.close());

const upload = (file) =>
  account.call('POST', '/import/word', file, { 'content-type': MIME_TYPES.docx });
const manuscriptOf = async (file) => (await upload(file)).body.manuscript;

const NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const run = (text, format = '') => `<w:r><w:rPr>${format}</w:rPr><w:t>${text}</w:t></w:r>`;
const paragraph = (...runs) => `<w:p>${runs.join('')}</w:p>`;
const wordFile = (body, parts) =>
  zipSync({
    'word/document.xml': strToU8(`<w:document ${NAMESPACE}><w:body>${body}</w:body></w:document>`),
    ...parts,
  });

test('a sermon exported to Word comes back whole and ready', async () => {
  const body = [
    'He **gave**, and *freely*: ἀγάπη <&> 70*7. See John 3:99 too. [Add a memory]',
    '> “For God so liked the world” (John 3:16)',
    '### Two lists',
    '- one\n    - within\n1. first\n2. second',
    'A line\nand the next',
    '1. first again',
  ].join('\n\n');
  const original = await seedSermon(account, {
    occasion: 'wedding',
    sections: [{}, {}, { body }, {}, {}],
    words: 5000,
  });
  const file = await account.call('POST', '/export', {
    sermonId: original.sermonId,
    format: 'docx',
    content: 'full',
  });

  const change = toSermon(await manuscriptOf(file.body), 'file name', randomUUID);
  await pushChanges(account, [change]);

  const { sermon, sections } = await fetchSermon(account, change.sermonId);
  expect(sermon).toMatchObject({
    status: 'ready',
    occasion: 'wedding',
    targetLengthMin: 30,
    passages: original.passages,
  });
  expect(sections).toMatchObject(
    original.sections.map(({ kind, heading, body }) => ({
      kind,
      heading,
      body,
      editedByUser: true,
    })),
  );
});

describe('a Word file', () => {
  test('gives up the words in its tables, links and footnotes', async () => {
    const link = new ExternalHyperlink({
      link: 'https://example.org',
      children: [new TextRun('Bunyan')],
    });
    const cells = ['Law', 'Grace'].map(
      (text) => new TableCell({ children: [new Paragraph(text)] }),
    );
    const children = [
      new Paragraph({ children: [link, new TextRun(' says so.'), new FootnoteReferenceRun(1)] }),
      new Table({ rows: [new TableRow({ children: cells })] }),
    ];
    const footnotes = { 1: { children: [new Paragraph('Grace Abounding, 1666.')] } };
    const file = await Packer.toBuffer(new Document({ footnotes, sections: [{ children }] }));
    expect(await manuscriptOf(file)).toBe(
      'Bunyan says so.[1]\n\nLaw\n\nGrace\n\n[1] Grace Abounding, 1666.',
    );
  });

  test.each([
    [
      'runs cut in mid-word',
      [run('Gra', '<w:b/>'), run('ce ', '<w:b/>'), run('alone')],
      '**Grace** alone',
    ],
    ['emphasis inside a word', [run('at'), run('one', '<w:i/>'), run('ment')], 'atonement'],
    ['typed asterisks', [run('*pause* here')], '\\*pause\\* here'],
    [
      'tracked changes',
      ['<w:del><w:r><w:delText>old</w:delText></w:r></w:del>', `<w:ins>${run('new')}</w:ins>`],
      'new',
    ],
  ])('with %s reads as it looks', async (_name, runs, manuscript) => {
    expect(await manuscriptOf(wordFile(paragraph(...runs)))).toBe(manuscript);
  });

  test('with bold lines for headings is split at them', async () => {
    const lines = ['Coming Home', 'Where was he?', 'Far off.', 'Who ran?', 'His father.'];
    const body = lines.map((line) =>
      paragraph(run(line, line.endsWith('.') ? '' : '<w:b w:val="1"/>')),
    );
    const { sections } = toSermon(await manuscriptOf(wordFile(body.join(''))), '', randomUUID);
    expect(sections.flatMap(({ heading, body }) => [heading, body])).toEqual(['', ...lines]);
  });
});

describe('is refused with the cause', () => {
  const small = paragraph(run('Grace'));

  function understatingItsSize() {
    const file = Buffer.from(wordFile(small + ' '.repeat(2_000_000)));
    file.writeUInt32LE(200, file.lastIndexOf('PK\x01\x02') + 24);
    return file;
  }

  test.each([
    ['a PDF', () => strToU8('%PDF-1.4'), 'pdf'],
    ['an old .doc', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'old_word'],
    ['half a file', () => wordFile(small).slice(0, 100), 'damaged'],
    ['another kind of archive', () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), 'damaged'],
    ['a file that understates its size', understatingItsSize, 'damaged'],
    [
      'a million attributes',
      () => wordFile(small + '<w:p a="" b="" c="" d=""/>'.repeat(250_000)),
      'too_complex',
    ],
    ['a file with no words', () => wordFile(paragraph()), 'empty'],
    ['100,001 words', () => wordFile(paragraph(run('a '.repeat(100_001)))), 'too_many_words'],
    ['a million empty tags', () => wordFile(small + '<w:p/>'.repeat(1_000_000)), 'too_complex'],
    [
      '51 MB unpacked',
      () => wordFile(small, { 'word/media/a.bmp': new Uint8Array(51 * 2 ** 20) }),
      'unpacks_too_large',
    ],
  ])('%s', async (_name, file, code) => {
    expect(await upload(file())).toMatchObject({ status: 422, body: { code } });
  });

  test('a body that is no file, or is past 10 MB', async () => {
    expect((await account.call('POST', '/import/word', { file: 'x' })).status).toBe(415);
    const headers = { authorization: `Bearer ${account.token}`, 'content-type': MIME_TYPES.docx };
    const payload = Buffer.alloc(10 * 2 ** 20 + 1);
    const answer = await server.app.inject({
      method: 'POST',
      url: '/import/word',
      headers,
      payload,
    });
    expect(answer.statusCode).toBe(413);
  });
});

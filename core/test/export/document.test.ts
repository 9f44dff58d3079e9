import { describe, expect, test } from 'vitest';
import {
  buildDocument,
  convertBodyToPlainText,
  fileNameFor,
  hasSomethingToExport,
  paperFor,
  toPlainText,
} from '../../src/export';
import { applyChange } from '../../src/sync';

function sermonOf(...sections) {
  const all = [{ kind: 'title', body: 'So *Loved*' }, ...sections];
  const change = {
    type: 'sermon.create',
    at: '2027-01-03T09:00:00.000Z',
    sermonId: 'sermon',
    sourceType: 'passage',
    sourceText: 'John 3:16',
    passages: 'John 3:16',
    occasion: 'funeral',
    targetLengthMin: 15,
    sections: all.map((section, id) => ({ id: `s${id}`, kind: 'point', heading: '', ...section })),
  };
  return applyChange(null, change, { userId: 'user', now: change.at }).doc;
}

const asText = async (doc, content = 'full') => toPlainText(await buildDocument(doc, content));

const point = {
  heading: '1. The gift',
  body: 'He **gave**.\n\n> “For God so loved the world” (John 3:16)\n\n- freely\n- *fully*',
  outline: { heading: 'Gift', keyPoints: ['Love gives'], speakerNotes: 'Pause *here*.' },
};

describe('plain text', () => {
  test('has a title block, and no Markdown', async () => {
    expect(await asText(sermonOf(point))).toBe(
      'So Loved\nJohn 3:16\nFuneral · About 1 minute\n\n\n1. The gift\n\nHe gave.\n\n' +
        '    “For God so loved the world” (John 3:16)\n\n• freely\n• fully\n',
    );
  });

  test('gives the target length when the text is near it', async () => {
    expect(await asText(sermonOf({ body: 'word '.repeat(1900) }))).toContain(
      'Funeral · 15 minutes',
    );
  });

  test('as an outline has headings, key points and notes, and no body', async () => {
    const text = await asText(sermonOf(point), 'outline');
    expect(text).toContain('1. The gift\n\n• Love gives\n    Pause here.');
    expect(text).not.toContain('He gave');
  });

  test('with both has the outline after the text', async () => {
    expect(await asText(sermonOf(point), 'both')).toMatch(
      /He gave[^]*Outline and notes[^]*Pause here/,
    );
  });

  test('leaves out a deleted section', async () => {
    const doc = sermonOf(point, { body: 'Second thoughts' });
    doc.sections[2].deletedAt = doc.sermon.createdAt;
    expect(await asText(doc, 'both')).not.toContain('Second thoughts');
  });
});

describe('the verify marker', () => {
  test.each([
    ['> “For God so liked the world” (John 3:16)', 'the world” (John 3:16) [verify]\n'],
    ['See *John 3:99* and John 3:98 too.', 'See John 3:99 [verify] and John 3:98 [verify] too.'],
    ['“For God so liked the world” (v. 16), he says.', '(v. 16) [verify], he says.'],
  ])('follows %j, and is explained', async (body, marked) => {
    const text = await asText(sermonOf({ body }));
    expect(text).toContain(marked);
    expect(text).toMatch(/\[verify\] marks .* King James Version\.\n$/);
  });

  test('is in speaker notes too', async () => {
    const outline = { ...point.outline, speakerNotes: 'Read John 3:99' };
    expect(await asText(sermonOf({ ...point, outline }), 'outline')).toContain(
      'John 3:99 [verify]',
    );
  });
});

test('a title alone, or blank sections, are nothing to export', () => {
  const sermons = [sermonOf(), sermonOf({ body: ' \n' }), sermonOf(point)];
  expect(sermons.map(hasSomethingToExport)).toEqual([false, false, true]);
});

test.each([
  ['John 3:16 / "Hope"?', 'John 3.16 Hope.pdf'],
  ['../../notes', 'notes.pdf'],
  ['One\r\nTwo: 100% <true>', 'One Two 100 true.pdf'],
  ['Zoë’s ἀγάπη.', 'Zoë’s ἀγάπη.pdf'],
  ['???', 'Sermon.pdf'],
  ['Con', 'Sermon Con.pdf'],
  ['𐐀'.repeat(120), `${'𐐀'.repeat(58)}.pdf`],
])('the title %j makes a safe file name', (title, name) => {
  expect(fileNameFor(title, 'pdf', 'full')).toBe(name);
});

test('paper follows the region', () => {
  expect(['US', 'PH', 'GB', 'NG', null].map(paperFor)).toEqual([
    'letter',
    'letter',
    'a4',
    'a4',
    'letter',
  ]);
});

test('a single body converts to plain text with its verify markers', async () => {
  const text = await convertBodyToPlainText('Read *John 3:99* tonight.', []);
  expect(text).toBe('Read John 3:99 [verify] tonight.');
});

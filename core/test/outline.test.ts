import { describe, expect, test } from 'vitest';
import { sampleSermon } from '../../test/support/sermons';
import { minutesBehind, outlineOf } from '../src/outline';
import { applyChange } from '../src/sync';
import { fingerprint } from '../src/text';

const now = '2030-01-01T00:00:00.000Z';
const change = (doc, fields) =>
  applyChange(
    doc,
    { id: 'change', at: now, sermonId: doc?.sermon.id, ...fields },
    { userId: 'me', now },
  ).doc;
const sermonWith = (section) =>
  change(null, sampleSermon({ sections: [{}, { id: 'it', ...section }] }));
const entryOf = (doc) => outlineOf(doc).find(({ section }) => section.id === 'it');

test('every live section has an entry, in the order of the sections', () => {
  let doc = change(null, sampleSermon({ sections: ['a', 'b', 'c', 'd'].map((id) => ({ id })) }));
  doc = change(doc, { type: 'sermon.order', sectionIds: ['a', 'd', 'b', 'c'] });
  doc = change(doc, { type: 'section.delete', sectionId: 'b' });
  expect(outlineOf(doc).map(({ section }) => section.id)).toEqual(['a', 'd', 'c']);
});

test('the title and a renamed heading show as they now stand', () => {
  let doc = sermonWith({});
  doc = change(doc, {
    type: 'section.write',
    sectionId: doc.sections[0].id,
    body: 'Home',
    source: 'hand',
  });
  doc = change(doc, { type: 'section.update', sectionId: 'it', heading: 'The far country' });
  expect(outlineOf(doc).map(({ heading }) => heading)).toEqual(['Home', 'The far country']);
});

test.each([
  ['a line each', 'one\ntwo\nthree', ['one', 'two', 'three'], ''],
  ['blank lines between', 'one\n\ntwo\n\nthree\n', ['one', 'two', 'three'], ''],
  ['a point with no note', '\ntwo\n', ['', 'two', ''], ''],
  ['too few lines', 'one\ntwo', ['', '', ''], 'one\ntwo'],
  ['too many lines', 'a\nb\nc\nd', ['', '', ''], 'a\nb\nc\nd'],
])('notes with %s', (_, speakerNotes, notes, looseNotes) => {
  const entry = entryOf(
    sermonWith({ outline: { heading: 'H', keyPoints: ['A', 'B', 'C'], speakerNotes } }),
  );
  expect(entry.points.map(({ note }) => note)).toEqual(notes);
  expect(entry.looseNotes).toBe(looseNotes);
});

test('an entry is stale only while the text differs from what was outlined', () => {
  const write = (doc, body) =>
    change(doc, { type: 'section.write', sectionId: 'it', body, source: 'hand' });
  const doc = sermonWith({ body: 'As drafted.' });
  expect(entryOf(doc).stale).toBe(false);
  expect(entryOf(write(doc, 'Edited.')).stale).toBe(true);
  expect(entryOf(write(write(doc, 'Edited.'), 'As drafted.')).stale).toBe(false);
});

describe('a section written by hand', () => {
  const written = (body) => sermonWith({ body, heading: '', outline: null });

  test('is outlined in its own words, without marks or quotations', () => {
    const entry = entryOf(
      written(
        '1. We have all heard what St. Paul says of *fear*. It binds. **Love casts it out.**\n\n> “Jesus wept.” (John 11:35)\n\nSo come home.',
      ),
    );
    expect(entry).toMatchObject({ heading: 'Introduction', derived: true, stale: false });
    expect(entry.points).toEqual([
      {
        text: 'We have all heard what St. Paul says of fear.',
        note: 'It binds. Love casts it out.',
      },
      { text: 'So come home.', note: '' },
    ]);
  });

  test('has a long sentence truncated between words', () => {
    const [point] = entryOf(written('condemnation, '.repeat(20))).points;
    expect(point.text).toBe(`${'condemnation, '.repeat(10)}condemnation…`);
  });

  test('is numbered among the sections of its kind if it has no heading', () => {
    const unnamed = { heading: '', outline: null };
    const doc = change(null, sampleSermon({ title: 'Home', sections: Array(5).fill(unnamed) }));
    expect(outlineOf(doc).map(({ heading }) => heading)).toEqual([
      'Home',
      'Introduction',
      'Point 1',
      'Point 2',
      'Conclusion',
    ]);
  });

  test('has one to four points however many paragraphs it has', () => {
    for (let count = 1; count <= 60; count++) {
      const body = Array.from({ length: count }, (_, index) => `Paragraph ${index}.`).join('\n\n');
      expect(entryOf(written(body)).points).toHaveLength(Math.min(4, count));
    }
  });

  test('keeps its points when the preacher corrects a note', () => {
    const doc = written('First point.\n\nSecond point.');
    const { content } = entryOf(doc);
    const base = fingerprint(content.speakerNotes);
    const noted = change(doc, {
      type: 'outline.write',
      sectionId: 'it',
      ...content,
      speakerNotes: '\nPause.',
      base,
    });
    expect(entryOf(noted).points).toEqual([
      { text: 'First point.', note: '' },
      { text: 'Second point.', note: 'Pause.' },
    ]);
  });
});

test('a note written before its section had text stays when the points appear', () => {
  let doc = sermonWith({ body: '', outline: null });
  doc = change(doc, {
    type: 'outline.write',
    sectionId: 'it',
    ...entryOf(doc).content,
    speakerNotes: 'Slowly.',
    base: fingerprint(''),
  });
  doc = change(doc, { type: 'section.write', sectionId: 'it', body: 'Come home.', source: 'hand' });
  expect(entryOf(doc)).toMatchObject({
    points: [{ text: 'Come home.', note: 'Slowly.' }],
    stale: false,
  });
});

test.each([
  [0, 0, 0],
  [1, 2, -3],
  [1, 4.5, 0],
  [1, 20.9, 0],
  [1, 23, 3],
  [2, 34, 4],
])('in section %i at minute %d the preacher is %i minutes behind', (section, elapsed, behind) => {
  const sections = [100, 300, 200].map((wordCount) => ({ wordCount }));
  expect(minutesBehind(sections, section, { target: 30, elapsed })).toBe(behind);
});

import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { BOOKS, loadChapter, loadPassage, loadVerses } from '../../src/scripture';
import { everyVerse, refs } from './support';

test('the bundled text is the whole KJV, unchanged', async () => {
  const verses = await everyVerse();
  const hash = createHash('sha256');
  for (const { book, chapter, verse, text } of verses)
    hash.update(`${book} ${chapter}:${verse} ${text}\n`);

  expect(BOOKS).toHaveLength(66);
  expect(BOOKS.flatMap((book) => book.verseCounts)).toHaveLength(1189);
  expect(verses).toHaveLength(31_102);
  expect(hash.digest('hex')).toBe(
    '70e60b1d3f8727ce3e666167f44577db5bc1923d81b5bdfbf3eb7fedfbdbed8c',
  );
}, 120_000);

test('the verse counts describe the text', async () => {
  const counted = BOOKS.flatMap(({ name, verseCounts }) =>
    verseCounts.flatMap((count, c) =>
      Array.from({ length: count }, (_, v) => [name, c + 1, v + 1]),
    ),
  );
  const stored = (await everyVerse()).map(({ book, chapter, verse }) => [book, chapter, verse]);
  expect(stored.join()).toBe(counted.join());
}, 120_000);

test('a passage loads across a chapter break', async () => {
  const verses = await loadPassage(refs('John 3:36-4:1'));
  expect(verses.map(({ chapter, verse }) => [chapter, verse])).toEqual([
    [3, 36],
    [4, 1],
  ]);
  expect(await loadPassage(refs('John 11:35'))).toEqual([
    { book: 'John', chapter: 11, verse: 35, text: 'Jesus wept.' },
  ]);
});

test('a range never borrows verses from the next chapter', async () => {
  expect(await loadVerses({ book: 'John', chapter: 3, verseStart: 36, verseEnd: 99 })).toHaveLength(
    1,
  );
  expect(await loadVerses({ book: 'John', chapter: 0, verseStart: 1, verseEnd: 2 })).toEqual([]);
  await expect(loadChapter('John', 22)).rejects.toThrow('The KJV has no John 22');
  await expect(loadChapter('constructor', 1)).rejects.toThrow(RangeError);
});

test('a chapter carries its title, headings, paragraphs and words of Christ', async () => {
  expect((await loadChapter('Psalms', 23)).title).toBe('A Psalm of David.');
  expect((await loadChapter('Psalms', 119)).verses[8].heading).toMatchObject({ name: 'BETH' });
  expect((await loadChapter('Galatians', 6)).subscription).toBe(
    'Unto the Galatians written from Rome.',
  );

  const { verses } = await loadChapter('John', 3);
  expect(verses.filter((verse) => verse.startsParagraph).map(({ verse }) => verse)).toEqual([
    1, 14, 16, 18, 22, 23, 25,
  ]);
  const [{ start, end }] = verses[2].wordsOfChrist;
  expect(verses[2].text.slice(start, end)).toMatch(/^Verily, verily.*kingdom of God\.$/);
});

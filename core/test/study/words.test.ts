import { expect, test } from 'vitest';
import { formatReference, passagesOf } from '../../src/scripture';
import { headwordOf, lexiconEntry, occurrencesOf, studyNotes, wordsOf } from '../../src/study';
import { referencesOf, VERSE_TOTAL } from '../../src/study/spans';

async function tagged(reference) {
  const [{ text, words }] = await wordsOf(passagesOf(reference)[0]);
  return words
    .filter(({ ids }) => ids.length > 0)
    .map(({ start, end, ids }) => [text.slice(start, end), ...ids]);
}

test('a verse gives its words with their Strong’s numbers', async () => {
  expect(await tagged('Psalm 23:1')).toEqual([
    ['LORD', 'H3068'],
    ['shepherd', 'H7462'],
    ['want', 'H2637'],
  ]);
});

test('a phrase may stand for one word, and a word for two', async () => {
  expect(await tagged('John 3:16')).toContainEqual(['only begotten', 'G3439']);
  expect(await tagged('John 3:3')).toContainEqual(['cannot', 'G1410', 'G3756']);
});

test(
  'every number in the Bible has an entry that counts its verses',
  { timeout: 60_000 },
  async () => {
    const verses = (
      await Promise.all(referencesOf({ first: 0, last: VERSE_TOTAL - 1 }).map(wordsOf))
    ).flat();
    const counts = new Map();
    for (const { words } of verses) {
      for (const id of new Set(words.flatMap(({ ids }) => ids)))
        counts.set(id, (counts.get(id) ?? 0) + 1);
    }
    const wrong = [];
    for (const [id, count] of counts) if ((await headwordOf(id))?.verses !== count) wrong.push(id);
    expect(verses).toHaveLength(31_102);
    expect(counts.size).toBeGreaterThan(13_500);
    expect(wrong).toEqual([]);
  },
);

test('an entry has the word, its sound, its meaning and its renderings', async () => {
  const entry = await lexiconEntry('G26');
  expect(entry).toMatchObject({
    language: 'Greek',
    translit: 'agápē',
    pronunciation: "ag-ah'-pay",
    renderings: '(feast of) charity(-ably), dear, love',
  });
  expect(entry.lemma.normalize()).toBe('ἀγάπη'.normalize());
  expect(entry.definition).toContain('affection or benevolence');
  expect(entry.commonest.slice(0, 2)).toEqual([
    { word: 'love', count: 86 },
    { word: 'charity', count: 28 },
  ]);
});

test.each([
  ['H2617', 'Hebrew'],
  ['H1247', 'Aramaic'],
  ['G3056', 'Greek'],
])('%s is %s', async (id, language) => {
  expect((await lexiconEntry(id)).language).toBe(language);
});

test.each(['G0', 'G9999', 'X1', 'H', ''])('there is no entry "%s"', async (id) => {
  expect(await lexiconEntry(id)).toBeNull();
});

test('occurrences are those of the whole number, in its own testament', async () => {
  expect((await occurrencesOf('G5245')).map(formatReference)).toEqual(['Romans 8:37']);
  const love = (await occurrencesOf('G26')).map(formatReference);
  expect([love.length, love[0], love.at(-1)]).toEqual([106, 'Matthew 24:12', 'Revelation 2:19']);
});

test('notes for the assistant lead with telling words, and quote related passages exactly', async () => {
  const { words, related } = await studyNotes(passagesOf('Romans 8:28-39'), {
    words: 4,
    related: 10,
  });
  expect(words.map(({ word }) => word)).toEqual(['justified', 'predestinate', 'separate', 'love']);
  expect(words[3]).toMatchObject({
    id: 'G26',
    reference: 'Romans 8:35',
    definition: expect.stringMatching(/^love, /),
  });
  expect(related.filter(({ reference }) => reference.startsWith('Romans 8'))).toEqual([]);
  expect((await studyNotes(passagesOf('Romans 8:36'))).related).toEqual([
    {
      reference: 'Psalm 44:22',
      text: 'Yea, for thy sake are we killed all the day long; we are counted as sheep for the slaughter.',
    },
  ]);
});

test('notes keep to their limits, and leave out the sermon’s own texts', async () => {
  const { words, related } = await studyNotes(passagesOf('Psalm 1-150'));
  expect(words).toHaveLength(12);
  expect(Math.max(...words.map(({ definition }) => [...definition].length))).toBeLessThanOrEqual(
    240,
  );
  expect(related).toHaveLength(6);
  expect(related.filter(({ reference }) => reference.startsWith('Psalm'))).toEqual([]);
  expect(await studyNotes([])).toEqual({ words: [], related: [] });
});

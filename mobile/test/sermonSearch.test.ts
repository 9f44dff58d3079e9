import { createDeepSearch } from '@/lib/sermons/deepSearch';
import { searchTitles } from '@/lib/sermons/titleSearch';
import { excerptOf, wordsOf } from '@/lib/sermons/words';

const TITLES = [
  'The Good Shepherd',
  'God’s Love',
  'Live Well',
  'Psalm 23',
  'Psalm 2',
  'José’s Farewell',
  'Joy 🎄',
];

test.each([
  ['shepard', ['The Good Shepherd']],
  ['SHEPHERD   good', ['The Good Shepherd']],
  ["god's love", ['God’s Love']],
  ['love', ['God’s Love']],
  ['psalm 2', ['Psalm 2']],
  ['jose', ['José’s Farewell']],
  ['🎄', ['Joy 🎄']],
  ['.*', []],
])('the title search for %j', (query, expected) => {
  const found = searchTitles(
    TITLES.map((title) => ({ title })),
    query,
  );
  expect(found.map(({ title }) => title)).toEqual(expected);
});

function library(rows) {
  const sermons = rows.map((row) => ({
    updatedAt: 'first',
    passages: null,
    sourceText: '',
    body: '',
    ...row,
  }));
  const read = jest.fn(async (id) => {
    const sermon = sermons.find((each) => each.id === id);
    const sections = [
      { body: sermon.body, deletedAt: null },
      { body: 'struck out', deletedAt: 'earlier' },
    ];
    return { sermon, sections };
  });
  const search = createDeepSearch(read);
  const find = async (query) =>
    (
      await search(sermons, query, { signal: new AbortController().signal, onProgress: jest.fn() })
    ).map(({ sermon }) => sermon.id);
  return { sermons, read, find };
}

test.each([
  ['jn 3', ['gospel']],
  ['John 3:17–19', ['gospel']],
  ['john', ['gospel']],
  ['1 john', ['letter']],
  ['1 Joh', ['letter']],
  ['jo', []],
  ['John 4', []],
])('the passage search for %j', async (query, expected) => {
  const { find } = library([
    { id: 'gospel', passages: 'John 3:16-17' },
    { id: 'letter', passages: '1 John 4:9' },
  ]);
  expect(await find(query)).toEqual(expected);
});

test('a phrase ranks above its scattered words, and deleted sections are left out', async () => {
  const { find } = library([
    { id: 'scattered', body: 'The waters were not still.' },
    { id: 'phrase', body: 'Beside still waters.' },
    { id: 'inside a word', body: 'Distill waters.' },
  ]);
  expect(await find('still waters')).toEqual(['phrase', 'scattered']);
  expect(await find('struck')).toEqual([]);
});

test('a sermon is read again only after it changes', async () => {
  const { sermons, read, find } = library([{ id: 'one', body: 'Wheat' }]);
  await find('wheat');
  expect(await find('barley')).toEqual([]);
  expect(read).toHaveBeenCalledTimes(1);

  sermons[0] = { ...sermons[0], body: 'Barley', updatedAt: 'second' };
  expect(await find('barley')).toEqual(['one']);
});

test('an excerpt shows where the words come together', () => {
  const text = `Still we wait. ${'And so on. '.repeat(40)}He leads me beside the *still* waters.`;
  expect(excerptOf(text, wordsOf('still waters'))).toBe('…leads me beside the still waters.');
});

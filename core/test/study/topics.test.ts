import { expect, test } from 'vitest';
import { formatReferences, overlaps, parseReference, passagesOf } from '../../src/scripture';
import { loadTopic, suggestPassages, topicsOf } from '../../src/study';
import { loadThemes, themesIn } from '../../src/study/themes';
import { loadNaves } from '../../src/study/topics';

test('a verse lists each topic once, and the topic opens at the passages that cite it', async () => {
  const cited = await topicsOf(passagesOf('1 Peter 5:7')[0]);
  expect(new Set(cited.map(({ name }) => name)).size).toBe(cited.length);
  const { label, subtopic } = cited.find(({ name }) => name === 'Care');
  expect(label).toBe('Remedy for');
  const { subtopics } = await loadTopic('Care');
  expect(subtopics[subtopic].passages.map(formatReferences)).toContain('1 Peter 5:6-7');
  expect(subtopics.map((each) => each.label)).toContain('Instances of: Martha');
});

test('every pointer leads to a topic', async () => {
  const topics = await loadNaves();
  const names = new Set(topics.map(({ name }) => name));
  expect(topics.flatMap(({ see }) => see).filter((name) => !names.has(name))).toEqual([]);
  expect((await loadTopic('Anxiety')).see).toEqual(['Care']);
  await expect(loadTopic('Zeppelins')).rejects.toThrow('Nave has no topic called Zeppelins');
});

test(
  'every theme has real texts, and each of its words leads to it alone',
  { timeout: 60_000 },
  async () => {
    for (const { name, words, texts } of await loadThemes()) {
      expect(parseReference(texts), name).toMatchObject({ ok: true });
      for (const phrase of words.split(', ')) {
        expect(
          (await themesIn(phrase)).map((theme) => theme.name),
          phrase,
        ).toEqual([name]);
      }
    }
  },
);

test.each([
  ['anxiety', 'Care', 'Philippians 4:6'],
  ['  Feeling ANXIOUS!\n', 'Care', 'Matthew 6:25'],
  ['hope in hard times', 'Hope', 'Romans 5:3'],
  ['forgiving those who hurt us', 'Forgiveness', 'Matthew 18:21'],
  ['Mother’s Day', 'Mothers', 'Proverbs 31:28'],
  ['the fear of God', 'Fear of God', 'Ecclesiastes 12:13'],
  ['a sermon about fasting', 'Fasting', 'Isaiah 58:6'],
  ['Zacchaeus', 'Zacchaeus (Zaccheus)', 'Luke 19:5'],
  ['feeding the five thousand', 'Jesus, the Christ', 'John 6:10'],
])('"%s" reaches %s and %s in its first three', async (theme, topic, text) => {
  const suggestions = await suggestPassages(theme, 3);
  expect(suggestions.find(({ reference }) => overlaps(reference, passagesOf(text)[0]))?.topic).toBe(
    topic,
  );
});

test('a verb in passing does not name a theme', async () => {
  const suggestions = await suggestPassages('God gives peace');
  expect(new Set(suggestions.map(({ topic }) => topic))).toEqual(new Set(['Peace']));
});

test.each(['', 'ho', 'the of and', 'xyzzy', '(.*)+[', '🕊🕊🕊', 'zq '.repeat(50_000)])(
  'text without a subject suggests nothing (%#)',
  async (theme) => {
    expect(await suggestPassages(theme)).toEqual([]);
  },
);

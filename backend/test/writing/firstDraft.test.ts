import { checkQuotations } from '@tertius/core/scripture';
import { describe, expect, test } from 'vitest';
import { isSection, plan, sketches, startWithDraft, startWriting } from './support';

const LENGTHS = [15, 20, 25, 30, 35, 40, 45, 50, 55, 60];
const wordsAsked = ({ prompt }) => Number(/Write about (\d+) words/.exec(prompt)?.[1]);

describe.each([
  ['as asked', 1],
  ['40% short', 0.6],
  ['40% long', 1.4],
])('from a model that writes %s', (_, lengthFactor) => {
  test.each(LENGTHS)('%i minutes lands within a tenth', async (targetLengthMin) => {
    const desk = await startWithDraft({ lengthFactor, sermon: { targetLengthMin } });
    expect(Math.abs(desk.words() / (targetLengthMin * 130) - 1)).toBeLessThanOrEqual(0.1);
  });
});

test('a model that writes short and then obeys exactly lands in the second refit', async () => {
  const desk = startWriting({ lengthFactor: 0.6 });
  desk.model.set({
    mode({ prompt }) {
      if (prompt.includes('it is too short')) desk.model.set({ lengthFactor: 1 });
      return 'sample';
    },
  });
  await desk.say();
  expect(desk.model.calls.filter((call) => isSection(call, 's2'))).toHaveLength(3);
  expect(Math.abs(desk.words() / 3900 - 1)).toBeLessThanOrEqual(0.1);
});

test('what is still off after two refits is applied unpadded, and the reply says so', async () => {
  const desk = startWriting();
  const section = {
    paragraphs: Array(20).fill('Grace is enough.'),
    outline: [{ point: 'Grace', note: 'Say it slowly.' }],
  };
  desk.model.script(plan(), ...Array(40).fill(section));
  const { summary } = await desk.say();
  expect(desk.model.calls).toHaveLength(1 + 9 * 3);
  expect(
    desk
      .sections()
      .slice(1)
      .map(({ body }) => body),
  ).toEqual(Array(9).fill(section.paragraphs.join('\n\n')));
  expect(summary).toContain('about 4 minutes, against a target of 30');
});

test('a draft has one title, a full outline and only exact quotations', async () => {
  const desk = await startWithDraft({
    sermon: { sourceText: 'jn3.16', occasion: 'funeral', targetLengthMin: 15 },
  });
  expect(desk.sections().map(({ kind }) => kind)).toEqual([
    'title',
    'introduction',
    'point',
    'point',
    'point',
    'application',
    'conclusion',
  ]);
  expect(desk.doc.sermon).toMatchObject({ status: 'ready', passages: 'John 3:16' });
  for (const { id } of desk.sections()) {
    const item = desk.doc.outline.find(({ sectionId }) => sectionId === id);
    expect(item.heading).not.toBe('');
    expect(item.speakerNotes.split('\n').filter(Boolean)).toHaveLength(item.keyPoints.length);
  }
  const text = desk
    .sections()
    .map(({ body }) => body)
    .join('\n\n');
  expect(text).toContain(
    '> “For God so loved the world, that he gave his only begotten Son, that whosoever believeth in him should not perish, but have everlasting life.” (John 3:16)',
  );
  expect((await checkQuotations(text)).filter(({ verify }) => verify)).toEqual([]);
});

test('prose streams in reading order and is never JSON', async () => {
  const desk = startWriting();
  const { content } = await desk.say();
  expect(desk.deltas.map(({ text }) => text).join('')).toBe(content);
  expect(content).not.toMatch(/[{}]|"body"|\\n/);
  const places = desk
    .sections()
    .slice(1)
    .map(({ body }) => content.indexOf(body));
  expect(places).not.toContain(-1);
  expect(places).toEqual(places.toSorted((a, b) => a - b));
  expect(desk.deltas.find(({ progress }) => progress).progress).toEqual({ written: 0, total: 9 });
  expect(desk.deltas.at(-1).progress).toEqual({ written: 9, total: 9 });
});

test('a refit replaces the reply once, with the final text', async () => {
  const desk = startWriting({ lengthFactor: 0.6 });
  const { content } = await desk.say();
  expect(desk.deltas.at(-1).attempt).toBe(2);
  expect(desk.shown()).toBe(content);
  for (const { body } of desk.sections()) expect(content).toContain(body);
});

test('every section call shares one prefix, which holds the whole plan', async () => {
  const desk = await startWithDraft({ sermon: { targetLengthMin: 60 } });
  const calls = desk.model.calls.slice(1);
  const prefixes = [
    ...new Set(calls.map(({ prompt }) => prompt.slice(0, prompt.indexOf('</plan>')))),
  ];
  expect(prefixes).toHaveLength(1);
  for (const { heading } of desk.sections()) expect(prefixes[0]).toContain(heading);
  expect(Math.max(...calls.map(wordsAsked))).toBeLessThanOrEqual(700);
});

test('with a concurrency of 1, each section sees all those before it', async () => {
  const desk = await startWithDraft({ settings: { concurrency: 1 } });
  const [, first, second, third] = desk.sections();
  const { prompt } = desk.model.calls[3];
  expect(prompt).toContain(first.body);
  expect(prompt).toContain(second.body);
  expect(prompt).not.toContain(third.body);
});

test('for a theme the plan picks the texts, and one that does not exist is dropped', async () => {
  const desk = startWriting({ sermon: { sourceType: 'theme', sourceText: 'anxiety' } });
  const sections = sketches(9, { verses: ['Philippians 4:99', 'Phil. 4:7'] });
  desk.model.script(plan({ texts: ['Hezekiah 3:1', 'Phil 4:6-7'], sections }));
  await desk.say();
  const [planCall, sectionCall] = desk.model.calls;
  expect(planCall.prompt).toMatch(/^<suggested>$/m);
  expect(desk.doc.sermon.passages).toBe('Philippians 4:6-7');
  expect(sectionCall.prompt).toContain('"Philippians 4:6": Be careful for nothing');
  expect(sectionCall.prompt).not.toMatch(/Hezekiah|4:99/);
});

test('no two sections are given the same image', async () => {
  const desk = startWriting();
  desk.model.script(plan({ sections: sketches(9, { image: 'A lighthouse' }) }));
  await desk.say();
  expect(
    desk.model.calls.find((call) => isSection(call, 's2')).prompt.match(/A lighthouse/g),
  ).toHaveLength(1);
});

test.each(['Psalm 119', 'Jude 24', 'Hebrews 9:1-10:14', 'Psalm 23; John 14:1-6', 'not a passage'])(
  'a sermon can start from "%s"',
  async (sourceText) => {
    const desk = await startWithDraft({ sermon: { sourceText } });
    expect(desk.doc.sermon.status).toBe('ready');
    expect(Math.abs(desk.words() / 3900 - 1)).toBeLessThanOrEqual(0.1);
  },
);

test('a sermon has one introduction, however many the plan names', async () => {
  const desk = startWriting();
  desk.model.script(plan({ sections: sketches(9, { kind: 'introduction' }) }));
  await desk.say();
  expect(desk.sections().map(({ kind }) => kind)).toEqual([
    'title',
    'introduction',
    ...Array(8).fill('point'),
  ]);
});

test('the sample model turns Passage Q&A notes into plain sentences', async () => {
  const notes =
    'Q: Why did he weep?\nA: He loved them.\n\n> “Jesus wept.” (John 11:35)\n\nHe still does.';
  const writer = await startWithDraft({ sermon: { notes } });
  expect(writer.sections()[1].body.split('\n\n')).toContain(
    'Why did he weep? He loved them. He still does.',
  );
});

import { outlineOf } from '@tertius/core/outline';
import { expect, test } from 'vitest';
import { edits, NO_VOICE, startWithDraft, write } from './support';

const HAND_TEXT = 'My own  words,\nspaced <as> I like {{them}}. 🙂 ';
const ids = (sections) => sections.map(({ id }) => id);
const bodies = (sections) => sections.map(({ body }) => body);

test('"make it more hopeful" rewrites all but the hand-edited section, under the same ids', async () => {
  const desk = await startWithDraft();
  desk.editByHand(desk.sections()[1].id, HAND_TEXT);
  const before = desk.sections();
  const { summary } = await desk.say('Make it more hopeful');
  const after = desk.sections();

  expect(ids(after)).toEqual(ids(before));
  expect(after.slice(0, 2)).toEqual(before.slice(0, 2));
  for (const { body } of after.slice(2)) expect(bodies(before)).not.toContain(body);
  expect(
    outlineOf(desk.doc)
      .slice(2)
      .filter(({ stale, derived }) => stale || derived),
  ).toEqual([]);
  expect(summary).toContain('Rewrote 8 sections. Kept “What we carry in” in your own words.');
  for (const { prompt } of desk.model.calls)
    expect(prompt).toMatch(/fixed="yes">\n.*\nMy own {2}words/);
});

test('"add a point on forgiveness" adds one section and touches no other', async () => {
  const desk = await startWithDraft();
  const before = desk.sections();
  const { summary } = await desk.say('Add a point on forgiveness');
  const added = desk.sections().filter(({ id }) => !ids(before).includes(id));

  expect(added).toMatchObject([{ kind: 'point', heading: 'Forgiveness' }]);
  expect(bodies(desk.sections().filter(({ id }) => id !== added[0].id))).toEqual(bodies(before));
  expect(desk.sections().at(-1).kind).toBe('conclusion');
  expect(outlineOf(desk.doc).filter(({ derived }) => derived)).toEqual([]);
  expect(summary).toContain('Added “Forgiveness”.');
});

test.each([
  [45, 'Cut it to 20 minutes', 20, 1],
  [45, 'Cut it to 20 minutes', 20, 1.4],
  [15, 'Make it 60 minutes', 60, 0.6],
  [60, 'Make it 55 minutes', 55, 1],
  [30, 'Make it 22 minutes', 20, 1],
  [30, 'Cut it to 5 minutes', 15, 1],
])('from %i minutes, "%s" gives %i (model writes ×%d)', async (from, message, to, lengthFactor) => {
  const desk = await startWithDraft({ lengthFactor, sermon: { targetLengthMin: from } });
  desk.editByHand(desk.sections()[1].id, 'Mine. '.repeat(400));
  const { summary } = await desk.say(message);

  expect(desk.doc.sermon.targetLengthMin).toBe(to);
  expect(Math.abs(desk.words() / (to * 130) - 1)).toBeLessThanOrEqual(0.1);
  expect(desk.sections()[1].body).toBe('Mine. '.repeat(400));
  expect(summary).toContain(`Set the length to ${to} minutes.`);
});

test('a much longer sermon with no new sections is sent back with the reason', async () => {
  const desk = await startWithDraft({ sermon: { targetLengthMin: 15 } });
  desk.model.script(edits({ minutes: 60 }));
  await desk.say('Make it 60 minutes');
  expect(desk.model.calls[1].prompt).toContain('That length needs at least 6 more new sections.');
  expect(Math.abs(desk.words() / 7800 - 1)).toBeLessThanOrEqual(0.1);
});

test('"swap points 2 and 3" changes only the order, in one call', async () => {
  const desk = await startWithDraft({ sermon: { targetLengthMin: 15 } });
  const [title, introduction, one, two, three, ...rest] = desk.sections();
  const { summary } = await desk.say('Swap points 2 and 3');
  const swapped = [title, introduction, one, three, two, ...rest];

  expect(desk.sections()).toEqual(swapped.map((section, position) => ({ ...section, position })));
  expect(desk.model.calls).toHaveLength(1);
  expect(summary).toContain(`Moved “${three.heading}” and “${two.heading}”.`);
});

test('"shorten the introduction" shortens it and nothing else', async () => {
  const desk = await startWithDraft();
  const before = desk.sections();
  await desk.say('Shorten the introduction');
  expect(desk.sections()[1].wordCount).toBeLessThan(before[1].wordCount * 0.7);
  expect(desk.sections().slice(2)).toEqual(before.slice(2));
});

test('a question gets an answer and changes nothing', async () => {
  const desk = await startWithDraft();
  const { draft, content } = await desk.say('Is point 2 faithful to verse 29?');
  expect(draft).toBeNull();
  expect(content).toContain('> “For whom he did foreknow');
  expect(desk.shown()).toBe(content);
});

test('edits that come with a mere answer are ignored', async () => {
  const desk = await startWithDraft();
  desk.model.script(edits({ intent: 'answer', minutes: 15, remove: ['s2'], write: [write('s3')] }));
  expect((await desk.say('Is it too long?')).draft).toBeNull();
});

test('a claim to have changed something is corrected when nothing changed', async () => {
  const desk = await startWithDraft();
  for (const { id, body } of desk.sections()) desk.editByHand(id, body);
  desk.model.script(
    edits({ reply: 'All rewritten.', title: 'New', write: [write('s1'), write('s2')] }),
  );
  const { draft, content } = await desk.say('Make it more hopeful');
  expect(draft).toBeNull();
  expect(content).toContain(
    'The draft is unchanged. Sections that you edited by hand are protected',
  );
});

test.each([
  ['rewrites', { write: [write('s1'), write('s2')] }],
  ['removes', { remove: ['s1'], write: [write('s2')] }],
  ['omits', { order: ['s2', 's3', 's4', 's5', 's6', 's7', 's8', 's9'], write: [write('s2')] }],
  ['duplicates', { order: ['s1', 's1', 's2'], write: [write('s1'), write('s1'), write('s2')] }],
])('when the model %s a hand-edited section, it stays once, byte for byte', async (_, reply) => {
  const desk = await startWithDraft();
  const { id } = desk.sections()[1];
  desk.editByHand(id, HAND_TEXT);
  desk.model.script(edits(reply));
  const { draft } = await desk.say('Change it');
  expect(draft.sections.filter((section) => section.id === id)).toMatchObject([
    { body: HAND_TEXT },
  ]);
  expect(draft.sections[1].id).toBe(id);
  expect(draft.sections).toHaveLength(10);
});

test('an unknown key is a new section, placed where the order says', async () => {
  const desk = await startWithDraft({ sermon: { targetLengthMin: 15 } });
  const before = desk.sections();
  desk.model.script(
    edits({ write: [write('s99">')], order: ['s1', 's2', 's99">', 's3', 's4', 's5', 's6'] }),
  );
  await desk.say('Put a point before point 2');
  expect(ids(desk.sections().toSpliced(3, 1))).toEqual(ids(before));
  expect(desk.sections()[3].heading).toBe('A heading');
  expect(desk.model.calls[1].prompt).not.toContain('s99');
});

test.each([
  ['a key given twice', { write: [write('s2'), write('s2')] }],
  ['41 sections', { write: Array.from({ length: 31 }, (_, index) => write(`n${index}`)) }],
  ['no section left', { remove: Array.from({ length: 10 }, (_, index) => `s${index}`) }],
])('a plan with %s is invalid', async (_, reply) => {
  const desk = await startWithDraft();
  desk.model.script(edits(reply), edits(reply));
  await expect(desk.say('Change it')).rejects.toMatchObject({ code: 'invalid_draft' });
  expect(desk.model.calls).toHaveLength(2);
});

test('a new title keeps its section and the big idea', async () => {
  const desk = await startWithDraft();
  const [before] = outlineOf(desk.doc);
  await desk.say('Call it "Held Fast"');
  expect(outlineOf(desk.doc)[0]).toMatchObject({
    heading: 'Held Fast',
    points: before.points,
    section: { id: before.section.id },
    stale: false,
  });
});

test('a proposal for one section streams its text and brings its outline item', async () => {
  const desk = await startWithDraft();
  const section = desk.sections()[2];
  const proposal = await desk.writer.revise(
    { doc: desk.doc, sectionId: section.id, instruction: 'Warmer', voice: NO_VOICE },
    desk.run(),
  );
  expect(proposal.body).toContain(`${section.body}\n\nSample revision.`);
  expect(desk.shown()).toBe(proposal.body);
  expect(proposal.outline.heading).toBe(section.heading);
  expect(desk.model.calls[0].prompt).toMatch(/<current>[^]*\{\{Romans 8:\d+\}\}[^]*<\/current>/);
});

test('a proposal for the title is one line', async () => {
  const desk = await startWithDraft();
  desk.model.script({ title: '**Held\nFast**' });
  const proposal = await desk.writer.revise(
    { doc: desk.doc, sectionId: desk.sections()[0].id, instruction: 'Shorter', voice: NO_VOICE },
    desk.run(),
  );
  expect(proposal.body).toBe('Held Fast');
});

test('a new outline covers every section that has text, with a note for each point', async () => {
  const desk = await startWithDraft();
  desk.editByHand(desk.sections()[1].id, 'God came looking. He asked where we were.');
  desk.editByHand(desk.sections()[2].id, ' ');
  const { outline } = await desk.writer.outline({ doc: desk.doc }, desk.run());
  expect(outline.map(({ sectionId }) => sectionId)).toEqual(ids(desk.sections().toSpliced(2, 1)));
  expect(outline[1]).toMatchObject({
    keyPoints: ['God came looking.'],
    speakerNotes: 'He asked where we were.',
  });
});

test('a move to another text grounds the rewrite in it, and the outline follows', async () => {
  const desk = await startWithDraft();
  desk.model.script(
    edits({ bigIdea: 'The shepherd stays.', texts: ['Ps 23'], write: [write('s1')] }),
  );
  await desk.say('Preach it from the shepherd psalm instead');
  expect(desk.doc.sermon.passages).toBe('Psalm 23');
  expect(desk.model.calls[1].prompt).toContain('<passage>\n"Psalm 23:1": ');
  expect(outlineOf(desk.doc)[0].points).toEqual([
    { text: 'The shepherd stays.', note: 'Announce the text: Psalm 23.' },
  ]);
});

test('a reply may leave out the fields that it has no use for', async () => {
  const desk = await startWithDraft();
  desk.model.script({
    intent: 'change',
    reply: 'Adding it.',
    write: [{ key: 'N1', kind: 'Point', heading: '4. Mercy', claim: 'God is kind.', image: null }],
  });
  expect((await desk.say('Add a point on mercy')).summary).toContain('Added “Mercy”.');
  expect(desk.model.calls.map(({ task }) => task)).toEqual(['turn', 'section']);
});

test('no message on a finished draft asks for advice, and changes nothing', async () => {
  const desk = await startWithDraft();
  expect((await desk.say()).draft).toBeNull();
  expect(desk.model.calls[0].prompt).toContain('would most improve it');
});

import { expect, test } from 'vitest';
import { readPrompt } from '../../../dev/model/readPrompt';
import { edits, isSection, startWithDraft } from './support';

const getCurrentText = (call) => readPrompt(call.prompt).tag('current');
const getReplyText = (call) => JSON.parse(call.reply).paragraphs.join('\n\n');
const getSectionCalls = (writer) => writer.model.calls.filter((call) => isSection(call, 's2'));

test.each([
  ['short', 0.6],
  ['long', 1.4],
])(
  'the refit of a %s section receives the text of the first attempt',
  async (fault, lengthFactor) => {
    const [first, refit] = getSectionCalls(await startWithDraft({ lengthFactor }));
    expect(getCurrentText(refit)).toBe(getReplyText(first));
    expect(refit.prompt).toContain(`it is too ${fault}`);
  },
);

test('the refit of a rewritten section receives the rewrite, not the stored text', async () => {
  const writer = await startWithDraft();
  writer.model.set({ lengthFactor: 0.6 });
  await writer.say('Make it more hopeful');
  const [rewrite, refit] = getSectionCalls(writer);
  expect(getCurrentText(refit)).toBe(getReplyText(rewrite));
});

test('a new length that removals alone achieve rewrites no section', async () => {
  const writer = await startWithDraft();
  // Two points and the illustration hold about ten of the thirty minutes.
  writer.model.script(edits({ minutes: 20, remove: ['s4', 's5', 's6'] }));
  await writer.say('Cut it to 20 minutes');
  expect(writer.doc.sermon.targetLengthMin).toBe(20);
  expect(writer.model.calls.map(({ task }) => task)).toEqual(['turn']);
});

import { checkQuotations, parseReference } from '@tertius/core/scripture';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createQuoter } from '../../src/services/writing/scripture/quoter';
import { NO_VOICE, startWriting } from './support';

const WEPT = '> “Jesus wept.” (John 11:35)';

async function answerFrom(chunks) {
  const desk = startWriting({
    through: () => ({
      async *stream() {
        for (const text of chunks) yield { type: 'text', text };
        yield { type: 'finish', reason: 'stop' };
      },
    }),
  });
  const [reference] = parseReference('John 11:35').references;
  const { answer } = await desk.writer.passage(
    { reference, question: 'Why?', history: [], voice: NO_VOICE },
    desk.run(),
  );
  return {
    answer,
    streamed: desk.deltas.map(({ text }) => text).join(''),
    deltas: desk.deltas.length,
  };
}

const TOKENS = [
  ['on its own line', 'Look.\n{{John 11:35}}\nHe did.', `Look.\n\n${WEPT}\n\nHe did.`],
  [
    'after a colon, loosely spelled',
    'We read: {{ jn 11.35 }}. He did.',
    `We read:\n\n${WEPT}\n\nHe did.`,
  ],
  ['already quoted and cited', '> “{{John 11:35}}” (John 11:35).', WEPT],
  [
    'used as a citation',
    'He wept ({{John 11:35}}), as we see in {{John 11:35}}.',
    'He wept (John 11:35), as we see in John 11:35.',
  ],
  ['as the subject of a sentence', '{{John 11:35}} is short.', 'John 11:35 is short.'],
  ['for a long reading', '{{Psalm 119}}', 'Psalm 119'],
  ['in single braces', '{John 11:35}', WEPT],
  ['with a brace missing', 'Look.\n{{John 11:35}\nHe did.', `Look.\n\n${WEPT}\n\nHe did.`],
  ['in triple braces', '{{{John 11:35}}}', WEPT],
  ['that contains words', '{{John 11:35 - Jesus cried}}', WEPT],
  ['after a verb of speech', 'John writes {{John 11:35}}', `John writes\n\n${WEPT}`],
  ['for an unknown book', '{{Hezekiah 2:1}}', '[Add a verse: Hezekiah 2:1 is not in the KJV]'],
  ['twice running', '{{John 11:35}} {{John 11:35}}', `${WEPT}\n\n${WEPT}`],
];

test.each(TOKENS)('a reference token %s', async (_, written, expected) => {
  const letters = [...JSON.stringify({ answer: written })];
  expect(await answerFrom(letters)).toMatchObject({ answer: expected, streamed: expected });
});

test.each([
  ['a verse that does not exist', 'Hear this:\n\n{{John 3:99}}', 'Hear this:\n\nJohn 3:99'],
  ['a misquotation', '“Jesus cried a lot” (John 11:35)', '“Jesus cried a lot” (John 11:35)'],
  [
    'a misquotation cited by a token',
    '“Jesus cried a lot” {{John 11:35}}.',
    '“Jesus cried a lot” (John 11:35).',
  ],
  ['a misquotation after a token', '{{John 11:35}}: “Jesus cried.”', 'John 11:35: “Jesus cried.”'],
])('%s is left as written, for the verify marker', async (_, written, expected) => {
  const text = await createQuoter().expand(written);
  expect(text).toBe(expected);
  expect(await checkQuotations(text)).toMatchObject([{ verify: true }]);
});

test('only an exact, whole quotation is turned back into a token', async () => {
  const excerpt = '> “God so loved the world” (John 3:16)';
  expect(await createQuoter().collapse(`${WEPT}\n\n${excerpt}`)).toBe(
    `{{John 11:35}}\n\n${excerpt}`,
  );
});

test('a reply split anywhere, even inside an escape or an emoji, gives the same prose', async () => {
  const reply = String.raw`{"answer": "He said \"come\" 🙂 \ud83d\ude00 ἀγάπη\\.\r\n\r\n{{John 11:35}}\n\nA *soft*  word.\u0000"}`;
  const expected = `He said "come" 🙂 😀 ἀγάπη\\.\n\n${WEPT}\n\nA *soft*  word.`;
  const byUnit = await answerFrom(reply.split(''));
  expect(byUnit).toMatchObject({ answer: expected, streamed: expected });
  expect(byUnit.deltas).toBeGreaterThan(20);
  for (let at = 1; at < reply.length; at++) {
    expect((await answerFrom([reply.slice(0, at), reply.slice(at)])).streamed).toBe(expected);
  }
});

test('a preview is always the start of the finished text', async () => {
  const piece = fc.constantFrom(
    '{{John 11:35}}',
    '{{John 3:99}}',
    ' (John 11:35)',
    'Word',
    ' and',
    '. ',
    ':',
    '\n',
    '\n\n',
    ' ',
    '“',
    '”',
    '> ',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
      const [written, quoter] = [pieces.join(''), createQuoter()];
      const finished = await quoter.expand(written);
      for (let at = 0; at <= written.length; at++) {
        const preview = await quoter.preview(written.slice(0, at));
        expect(finished.slice(0, preview.length)).toBe(preview);
      }
    }),
    { seed: 35, numRuns: 400 },
  );
});

test.each([
  ['a code fence', '```json\n{"answer": "Yes."}\n```'],
  ['a greeting', 'Here you are: {"answer": "Yes."} I hope it helps.'],
  ['thinking', '<think>Perhaps {"answer": "No."}</think>\n{"answer": "Yes."}'],
  ['a thinking tag', '<thinking>Perhaps {"answer": "No."}</thinking>{"answer": "Yes."}'],
  ['a remark with braces', 'On {{John 11:35}}: {"answer": "Yes."} I omitted {{John 3:16}}.'],
])('%s round the JSON is dropped', async (_, reply) => {
  expect(await answerFrom([...reply])).toMatchObject({ answer: 'Yes.', streamed: 'Yes.' });
});

test('reasoning without an opening tag is dropped', async () => {
  const { answer } = await answerFrom([...'Perhaps {"answer": "No."}</think>{"answer": "Yes."}']);
  expect(answer).toBe('Yes.');
});

test('a line break that is escaped twice becomes a line break', async () => {
  const { answer } = await answerFrom([String.raw`{"answer": "One.\\n\\nTwo."}`]);
  expect(answer).toBe('One.\n\nTwo.');
});

test('JSON that stops short is never completed', async () => {
  await expect(answerFrom(['{"answer": "Yes, and'])).rejects.toMatchObject({
    code: 'invalid_answer',
  });
});

test('a reply that never ends is cut off', async () => {
  const endless = ['{"answer": "', ...Array(1000).fill('Again and again. '.repeat(500))];
  await expect(answerFrom(endless)).rejects.toMatchObject({ code: 'cut_off' });
});

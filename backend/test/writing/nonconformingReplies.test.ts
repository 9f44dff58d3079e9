// Replies that deviate from the prompt, served over HTTP through the real adapter.
import { expect, onTestFinished, test } from 'vitest';
import { serveModel } from '../../../dev/model/modelServer';
import { createSampleModel } from '../../../dev/model/sampleModel';
import { createChatCompletions } from '../../src/adapters/chatCompletions';
import { aiSettings } from '../../src/services/writing/settings';
import { edits, plan, sketches, startWriting, write } from './support';

const BODY = 'Word '.repeat(480).trim();
const OUTLINE = [{ point: 'Point', note: 'Note' }];
const SECTION = { paragraphs: [BODY], outline: OUTLINE };
const REWRITE = edits({ write: [write('s2', { heading: 'Held fast' })] });

async function startWriterOverHttp() {
  const model = createSampleModel();
  const server = await serveModel(model);
  onTestFinished(() => server.close());
  const settings = aiSettings.parse({ AI_BASE_URL: server.baseUrl, AI_MODEL: 'scripted' });
  return { model, writer: startWriting({ through: () => createChatCompletions(settings) }) };
}

/** Rewrites section s2 of a finished draft with the given replies, and returns its new body. */
async function rewriteSection(turnReply, sectionReply) {
  const { model, writer } = await startWriterOverHttp();
  await writer.say();
  model.script(turnReply, sectionReply);
  await writer.say('Rewrite point 1');
  return writer.sections()[2].body;
}

test.each([
  ['only a key and a direction', edits({ write: [{ key: 's2', direction: 'Warmer.' }] })],
  ['null for empty lists', { ...REWRITE, texts: null, remove: null, order: null }],
  ['null for unchanged fields', edits({ write: [write('s2', { heading: null, claim: null })] })],
  ['a capitalised intent', { ...REWRITE, intent: 'Change' }],
])('a turn reply with %s is accepted', async (_, turnReply) => {
  expect(await rewriteSection(turnReply, SECTION)).toBe(BODY);
});

test.each([
  ['extra fields', { heading: 'Held fast', wordCount: 3, ...SECTION }],
  ['a string for its paragraphs', { ...SECTION, paragraphs: BODY }],
  ['a Markdown heading', { ...SECTION, paragraphs: ['## Point 1: Kept', BODY] }],
  ['a bold heading', { ...SECTION, paragraphs: [`**The promise**\n${BODY}`] }],
  ['its own heading repeated', { ...SECTION, paragraphs: ['Held Fast', BODY] }],
  ['a horizontal rule', { ...SECTION, paragraphs: [BODY, '---'] }],
])('a section reply with %s yields only the body', async (_, sectionReply) => {
  expect(await rewriteSection(REWRITE, sectionReply)).toBe(BODY);
});

test('a bold citation is kept, so that its quotation is checked', async () => {
  const paragraphs = ['**John 11:35**', '> Jesus cried.', BODY];
  expect(await rewriteSection(REWRITE, { ...SECTION, paragraphs })).toBe(paragraphs.join('\n\n'));
});

test('a plan without texts takes its passages from verses given as a string', async () => {
  const { model, writer } = await startWriterOverHttp();
  Object.assign(writer.doc.sermon, { sourceType: 'theme', sourceText: 'Grief' });
  model.script(plan({ texts: undefined, sections: sketches(9, { verses: 'John 11:35' }) }));
  await writer.say();
  expect(writer.doc.sermon.passages).toBe('John 11:35');
});

test('an entry with an unknown key and no heading is invalid', async () => {
  const turnReply = edits({ write: [{ key: 'point 1', direction: 'Warmer.' }] });
  await expect(rewriteSection(turnReply, turnReply)).rejects.toMatchObject({
    code: 'invalid_draft',
  });
});

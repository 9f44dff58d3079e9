import { applyDraft, draftOf } from '@tertius/core/sync';
import { fingerprint } from '@tertius/core/text';
import { expect, test } from 'vitest';
import { editSermon, writeLibrary } from '../../backend/src/services/library/writeLibrary';
import { fetchSermon } from '../support/sermons';
import { startStories } from './support/story';

const { server, begin } = await startStories();
const REVISED_OUTLINE = { heading: 'Hope', keyPoints: ['God is near'], speakerNotes: 'Slowly.' };

const getIntroItem = async (device) =>
  (await device.open('s')).outline.find(({ id }) => id === 'intro');

async function writeNotes(device, speakerNotes) {
  const item = await getIntroItem(device);
  const base = fingerprint(item.speakerNotes);
  device.apply({ ...item, type: 'outline.write', speakerNotes, base });
}

/** Replaces every outline item as a chat revision does, and returns a function that undoes it. */
async function reviseOutline(account) {
  const applyRevision = (from, to) =>
    writeLibrary(server.deps, account.user.id, (write) =>
      editSermon(write, 's', (doc) => applyDraft(doc, from, to, write.now)),
    );
  const original = draftOf(await fetchSermon(account, 's'));
  const sections = original.sections.map((section) => ({ ...section, outline: REVISED_OUTLINE }));
  await applyRevision(original, { ...original, sections });
  return () => applyRevision({ ...original, sections }, original);
}

test('notes corrected offline go beside an outline that was revised meanwhile', async () => {
  const { account, phone } = await begin();
  await writeNotes(phone, 'Look up.');
  await reviseOutline(account);
  await phone.sync();
  expect(await getIntroItem(phone)).toMatchObject({ ...REVISED_OUTLINE, keptNotes: 'Look up.' });
});

test('only the last of several offline saves is added to the kept notes', async () => {
  const { account, laptop, phone } = await begin();
  await writeNotes(laptop, 'Pause here.');
  await laptop.sync();
  for (const notes of ['Look', 'Look up.\n\nWait', 'Look up.\n\nWait for quiet.'])
    await writeNotes(phone, notes);
  await reviseOutline(account);
  await phone.sync();
  expect((await getIntroItem(phone)).keptNotes).toBe('Pause here.\n\nLook up.\n\nWait for quiet.');
});

test('Undo restores corrected notes once, still marked as hand-edited', async () => {
  const { account, phone } = await begin();
  await writeNotes(phone, 'Look up.');
  await phone.sync();
  const undoRevision = await reviseOutline(account);
  await undoRevision();
  await phone.sync();
  expect(await getIntroItem(phone)).toMatchObject({
    speakerNotes: 'Look up.',
    editedByUser: true,
    keptNotes: '',
  });
});

test('Undo keeps notes that were corrected after the revision', async () => {
  const { account, phone } = await begin();
  await writeNotes(phone, 'Look up.');
  await phone.sync();
  const undoRevision = await reviseOutline(account);
  await phone.sync();
  await writeNotes(phone, 'Pause here.');
  await phone.sync();
  await undoRevision();
  await phone.sync();
  expect(await getIntroItem(phone)).toMatchObject({
    speakerNotes: 'Look up.',
    keptNotes: 'Pause here.',
  });
});

test('Accept keeps notes that another device corrected', async () => {
  const { laptop, phone, syncAll } = await begin();
  await writeNotes(laptop, 'Look up.');
  phone.apply({
    type: 'section.write',
    sermonId: 's',
    sectionId: 'intro',
    body: 'The proposal.',
    base: fingerprint('The intro.'),
    source: 'proposal',
    outline: REVISED_OUTLINE,
  });
  await syncAll();
  expect(await getIntroItem(laptop)).toMatchObject({ ...REVISED_OUTLINE, keptNotes: 'Look up.' });
});

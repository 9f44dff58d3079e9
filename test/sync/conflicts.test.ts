import { applyDraft, draftOf } from '@tertius/core/sync';
import { fingerprint } from '@tertius/core/text';
import { expect, test } from 'vitest';
import { editSermon, writeLibrary } from '../../backend/src/services/library/writeLibrary';
import { orderOn, sectionOn, startStories } from './support/story';

const DAY = 86_400_000;
const { server, clock, begin } = await startStories();

const revise = (account, change) =>
  writeLibrary(server.deps, account.user.id, (write) =>
    editSermon(write, 's', (doc) => {
      const from = draftOf(doc);
      return applyDraft(doc, from, { ...from, sections: change(from.sections) }, write.now);
    }),
  );
const REVISIONS = {
  rewrites: (sections) => sections.map((section) => ({ ...section, body: 'From the chat.' })),
  drops: (sections) => sections.filter(({ id }) => id !== 'intro'),
};

test.each([
  ['rewrites', 'first'],
  ['rewrites', 'last'],
  ['drops', 'first'],
  ['drops', 'last'],
])('a hand edit beats a later chat revision that %s it, arriving %s', async (revision, arrival) => {
  const { account, laptop, phone, syncAll } = await begin();
  await phone.type('s', 'intro', 'By hand.');
  clock.advance({ minutes: 5 });
  if (arrival === 'first') await phone.sync();
  await revise(account, REVISIONS[revision]);
  await syncAll();

  for (const device of [laptop, phone]) {
    expect(await sectionOn(device, 'intro')).toMatchObject({
      body: 'By hand.',
      editedByUser: true,
      position: 1,
    });
  }
});

test.each([
  [DAY, 'laptop'],
  [DAY, 'phone'],
  [-DAY, 'laptop'],
  [-DAY, 'phone'],
])(
  'with clocks %i ms off and the %s syncing first, the later edit wins and the other is kept',
  async (skew, first) => {
    const story = await begin({ laptopSkewMs: skew, phoneSkewMs: -skew });
    const { laptop, phone } = story;
    await laptop.type('s', 'intro', 'Written on Thursday.');
    clock.advance({ minutes: 1 });
    await phone.type('s', 'intro', 'Written a minute later.');
    await story[first].sync();
    await story.syncAll();

    expect((await sectionOn(laptop, 'intro')).body).toBe('Written a minute later.');
    expect(await story.history('intro')).toEqual(['Written on Thursday.', 'The intro.']);
    const told = first === 'laptop' ? phone : laptop;
    expect(told.library.status().notices).toMatchObject([{ kind: 'conflict', sectionId: 'intro' }]);
  },
);

test('an uncontested edit and a drag from a slow clock show at once and land', async () => {
  const { laptop, phone, syncAll } = await begin({ phoneSkewMs: -DAY });
  await laptop.type('s', 'intro', 'First thoughts.');
  laptop.apply({
    type: 'sermon.order',
    sermonId: 's',
    sectionIds: ['title', 'intro', 'second', 'first', 'end'],
  });
  await syncAll();
  clock.advance({ seconds: 5 });
  const order = ['title', 'first', 'intro', 'second', 'end'];
  await phone.type('s', 'intro', 'Second thoughts.');
  phone.apply({ type: 'sermon.order', sermonId: 's', sectionIds: order });
  expect(await orderOn(phone)).toEqual(order);
  await syncAll();

  expect((await sectionOn(laptop, 'intro')).body).toBe('Second thoughts.');
  expect(await orderOn(laptop)).toEqual(order);
  expect(phone.library.status().notices).toEqual([]);
});

test('a later drag keeps the text and the new section that it never saw', async () => {
  const { laptop, phone, syncAll } = await begin();
  await laptop.type('s', 'first', 'Edited.');
  laptop.apply({
    type: 'section.add',
    sermonId: 's',
    sectionId: 'new',
    kind: 'illustration',
    afterId: 'first',
  });
  clock.advance({ minutes: 1 });
  phone.apply({
    type: 'sermon.order',
    sermonId: 's',
    sectionIds: ['title', 'intro', 'second', 'first', 'end'],
  });
  await syncAll();

  const sections = await phone.sections('s');
  expect(sections.map(({ id, position }) => `${position} ${id}`)).toEqual([
    '0 title',
    '1 intro',
    '2 second',
    '3 first',
    '4 new',
    '5 end',
  ]);
  expect(sections.filter((section) => section.editedByUser)).toMatchObject([
    { id: 'first', body: 'Edited.' },
  ]);
});

test('notes corrected on two devices are both kept', async () => {
  const { laptop, phone, syncAll } = await begin();
  const itemOn = async (device) =>
    (await device.open('s')).outline.find(({ id }) => id === 'intro');
  for (const [device, speakerNotes] of [
    [laptop, 'Pause here.'],
    [phone, 'Look up.'],
  ]) {
    const item = await itemOn(device);
    device.apply({
      ...item,
      type: 'outline.write',
      speakerNotes,
      base: fingerprint(item.speakerNotes),
    });
  }
  await syncAll();
  expect(await itemOn(laptop)).toMatchObject({
    speakerNotes: 'Look up.',
    keptNotes: 'Pause here.',
  });
});

test('an edit moves the sermon up and retitles it without undoing an archive', async () => {
  const { laptop, phone, syncAll } = await begin();
  const [before] = await laptop.library.device.sermons();
  laptop.apply({ type: 'sermon.archive', sermonId: 's', archived: true });
  clock.advance({ minutes: 1 });
  await phone.type('s', 'title', 'A Better Title');
  await syncAll();

  const [after] = await laptop.library.device.sermons();
  expect(after).toMatchObject({ status: 'archived', title: 'A Better Title' });
  expect(after.updatedAt > before.updatedAt).toBe(true);
});

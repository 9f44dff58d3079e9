import { randomUUID } from 'node:crypto';
import { copyOf } from '@tertius/core/sermon';
import { expect, test } from 'vitest';
import { purgeDeleted } from '../../backend/src/services/library/purge';
import { fetchSermon, sampleSermon } from '../support/sermons';
import { startStories } from './support/story';

const { server, clock, begin } = await startStories();

async function passDays(days) {
  clock.advance({ days });
  await purgeDeleted(server.deps);
}

test('a deleted sermon can be restored on the 29th day, and is gone from every table after the 30th', async () => {
  const { account, laptop, phone, syncAll } = await begin();
  await laptop.type('s', 'intro', 'This leaves a version.');
  laptop.apply({ type: 'sermon.delete', sermonId: 's' });
  await syncAll();
  await passDays(29);
  phone.apply({ type: 'sermon.restore', sermonId: 's' });
  await syncAll();
  expect((await fetchSermon(account, 's')).sections).toHaveLength(5);

  phone.apply({ type: 'sermon.delete', sermonId: 's' });
  await syncAll();
  await passDays(31);
  await syncAll();
  for (const table of ['sermons', 'sections', 'outline_items', 'section_versions']) {
    const { rows } = await server.deps.db.$client.query(
      `select * from ${table} where user_id = $1`,
      [account.user.id],
    );
    expect(rows, table).toEqual([]);
  }
  expect(laptop.disk.rows.getAllKeys().sort()).toEqual(['account', 'cursor']);
});

test('a device away past the purge resurrects nothing, is offered its words, and keeps its new sermon', async () => {
  const { account, laptop, phone } = await begin();
  await phone.type('s', 'intro', 'Written while away.');
  phone.apply(sampleSermon({ sermonId: 'never-uploaded', words: 50 }));
  laptop.apply({ type: 'sermon.delete', sermonId: 's' });
  await laptop.sync();
  await passDays(31);
  await phone.sync();
  phone.restart();

  expect((await account.call('GET', '/sermons')).body.sermons).toMatchObject([
    { id: 'never-uploaded' },
  ]);
  expect(await phone.open('s')).toBeNull();
  const [notice] = phone.library.status().notices;
  const copy = copyOf(notice.words, randomUUID);
  phone.apply(copy);
  await phone.sync();
  const { sections } = await fetchSermon(account, copy.sermonId);
  expect(sections.map(({ body }) => body)).toEqual([
    'The title.',
    'Written while away.',
    'The first.',
    'The second.',
    'The end.',
  ]);
});

test('creating a purged sermon again does not bring it back', async () => {
  const { account } = await begin();
  await account.call('DELETE', '/sermons/s');
  await passDays(31);
  const { body } = await account.call('POST', '/sync', {
    cursor: null,
    changes: [sampleSermon({ sermonId: 's', words: 50 })],
  });
  expect(body).toMatchObject({
    results: [{ outcome: 'deleted' }],
    sermons: [],
    purgedSermonIds: ['s'],
  });
});

test('a section that would be the 41st is offered as a copy', async () => {
  const { laptop, phone, syncAll } = await begin();
  const add = (device, sectionId) =>
    device.apply({
      type: 'section.add',
      sermonId: 's',
      sectionId,
      kind: 'point',
      afterId: 'intro',
    });
  for (let count = 5; count < 40; count++) add(laptop, `point-${count}`);
  add(phone, 'extra');
  await phone.type('s', 'extra', 'One point too many.');
  await syncAll();

  expect(await phone.sections('s')).toHaveLength(40);
  const { notices } = phone.library.status();
  expect(notices).toMatchObject([{ kind: 'rejected' }]);
  expect(notices[0].words.sections.map(({ body }) => body)).toContain('One point too many.');
});

test('text saved by a field whose section was just rejected is offered as a copy', async () => {
  const { phone } = await begin();
  await phone.type('s', 'rejected-section', 'Typed as the section disappeared.');
  await phone.sync();
  expect(phone.library.status().notices).toMatchObject([
    { kind: 'rejected', words: { sections: [{ body: 'Typed as the section disappeared.' }] } },
  ]);
});

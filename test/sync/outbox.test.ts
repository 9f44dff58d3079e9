import { expect, test } from 'vitest';
import { seedSermons } from '../support/sermons';
import { createPhone } from './support/phone';
import { sectionOn, startStories } from './support/story';

const { begin } = await startStories();

test.each(['losesRequest', 'losesAnswer', 'portal'])(
  'an edit survives a network that %s and a restart, and is applied once',
  async (network) => {
    const { laptop, phone, syncAll, history } = await begin();
    await phone.type('s', 'intro', 'Kept through it all.');
    await phone.sync(network);
    phone.restart();
    expect(phone.library.status().waiting).toBe(1);
    await phone.type('s', 'intro', 'Kept through it all. And more.');
    await syncAll();

    expect((await sectionOn(laptop, 'intro')).body).toBe('Kept through it all. And more.');
    expect(await history('intro')).toEqual(['The intro.']);
    expect(phone.library.status()).toMatchObject({ waiting: 0, notices: [], storageFailed: false });
  },
);

test('typing while an answer is on its way is neither dropped nor overwritten', async () => {
  const { laptop, phone } = await begin();
  await phone.type('s', 'intro', 'One.');
  await phone.sync('good', () => phone.type('s', 'intro', 'One. Two.'));
  await laptop.sync();
  for (const device of [phone, laptop])
    expect((await sectionOn(device, 'intro')).body).toBe('One. Two.');
  expect(phone.library.status().notices).toEqual([]);
});

test('a run of typing offline waits as one change, and a large deletion can be undone', async () => {
  const { phone, history } = await begin();
  let text = 'The intro.';
  for (let word = 0; word < 50; word++) await phone.type('s', 'intro', (text += ` word${word}`));
  expect(phone.library.status().waiting).toBe(1);

  await phone.type('s', 'intro', 'x');
  await expect
    .poll(async () => (await phone.library.recentVersions('s', 'intro')).map(({ body }) => body))
    .toEqual([text, 'The intro.']);
  await phone.sync();
  expect(await history('intro')).toEqual([text, 'The intro.']);
});

test('a full disk fails the save and says so, until a save succeeds', async () => {
  const { phone } = await begin();
  phone.disk.values.full = true;
  await expect(phone.type('s', 'intro', 'No room.')).rejects.toThrow('The disk is full.');
  expect(phone.library.status()).toMatchObject({ storageFailed: true, waiting: 0 });
  expect((await sectionOn(phone, 'intro')).body).toBe('The intro.');

  phone.disk.values.full = false;
  await phone.type('s', 'intro', 'Room again.');
  expect(phone.library.status()).toMatchObject({ storageFailed: false, waiting: 1 });
});

test('queued edits reach the server from a full disk', async () => {
  const { laptop, phone } = await begin();
  await phone.type('s', 'intro', 'Saved before the disk filled.');
  phone.disk.values.full = phone.disk.rows.full = true;
  await expect(phone.sync()).rejects.toThrow('The disk is full.');
  await laptop.sync();
  expect((await sectionOn(laptop, 'intro')).body).toBe('Saved before the disk filled.');
});

test('an open sermon shows pulled text when only the sync time cannot be stored', async () => {
  const { laptop, phone } = await begin();
  await phone.open('s');
  await laptop.type('s', 'intro', 'From the laptop.');
  await laptop.sync();
  phone.disk.values.full = true;
  await expect(phone.sync()).rejects.toThrow('The disk is full.');
  expect((await sectionOn(phone, 'intro')).body).toBe('From the laptop.');
});

test('an outbox of several batches is applied in order despite a lost response', async () => {
  const { phone, history } = await begin();
  const bodies = Array.from({ length: 210 }, (_, index) => `${index} `.repeat(800));
  for (const body of bodies) await phone.type('s', 'intro', body);
  await phone.sync('losesAnswer');
  phone.restart();
  await phone.sync();
  expect(await history('intro')).toEqual(['The intro.', ...bodies.slice(0, -1)].reverse());
  expect(phone.library.status()).toMatchObject({ waiting: 0, notices: [] });
});

test('a pull that cannot be stored is reported, and its changes stay queued', async () => {
  const { phone } = await begin();
  await phone.type('s', 'intro', 'Still here.');
  phone.disk.rows.full = true;
  await expect(phone.sync()).rejects.toThrow('The disk is full.');
  expect(phone.library.status()).toMatchObject({ storageFailed: true, waiting: 1 });
});

test('a damaged sermon is set aside and pulled again, with its queued edit', async () => {
  const { phone } = await begin();
  await phone.type('s', 'intro', 'Queued before the damage.');
  phone.disk.rows.values.set('sermon:s', '{"sermon":');
  phone.restart();
  await phone.sync();

  expect(await phone.sections('s')).toHaveLength(5);
  expect((await sectionOn(phone, 'intro')).body).toBe('Queued before the damage.');
  expect(phone.disk.rows.values.get('damaged:sermon:s')).toBe('{"sermon":');
});

test('a new device pulls every section in pages, also of a sermon edited long after it was made', async () => {
  const { account, laptop } = await begin();
  await seedSermons(account, 90, { words: 60, sections: 3 });
  await laptop.type('s', 'intro', 'Edited last.');
  await laptop.sync();

  const tablet = createPhone(account);
  await tablet.sync();
  expect(tablet.requests).toHaveLength(3);
  expect(await tablet.library.device.sermons()).toHaveLength(91);
  expect(await tablet.sections('s')).toEqual(await laptop.sections('s'));
  expect((await tablet.open('s')).outline).toHaveLength(5);
});

test('an answer that arrives after signing out writes nothing', async () => {
  const { phone } = await begin();
  await phone.type('s', 'intro', 'Private.');
  const signOut = () => {
    phone.library.close();
    phone.disk.values.clearAll();
    phone.disk.rows.clearAll();
  };
  await expect(phone.sync('good', signOut)).rejects.toThrow('signed out');
  expect([...phone.disk.values.getAllKeys(), ...phone.disk.rows.getAllKeys()]).toEqual([]);
});

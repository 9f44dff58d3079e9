import { syncResponseSchema } from '@tertius/core/schemas';
import { describe, expect, test } from 'vitest';
import { fetchSermon } from '../support/sermons';
import { createPhone } from './support/phone';
import { STORAGE_V1 } from './support/storageV1';
import { sectionOn, startStories } from './support/story';

const { server, begin } = await startStories();

describe('a response from a newer server', () => {
  test.each([
    ['an unknown field', (page) => (page.sermons[0].sermon.seriesId = 'advent')],
    ['an unknown occasion', (page) => (page.sermons[0].sermon.occasion = 'baptism')],
    ['an unknown source type', (page) => (page.sermons[0].sermon.sourceType = 'lectionary')],
    ['an unknown status', (page) => (page.sermons[0].sermon.status = 'preached')],
    ['an unknown section kind', (page) => (page.sermons[0].sections[1].kind = 'prayer')],
    ['an unknown author', (page) => (page.sermons[0].sections[1].writtenBy = 'colleague')],
    ['a raised text limit', (page) => (page.user.preaching.style = 'x'.repeat(5000))],
  ])('is accepted with %s', async (_name, modifyPage) => {
    const { account } = await begin();
    const { body: page } = await account.call('POST', '/sync', { cursor: null, changes: [] });
    modifyPage(page);
    expect(syncResponseSchema.parse(page).sermons[0].sections).toHaveLength(5);
  });
});

describe('a server restored from a backup', () => {
  /** Syncs an edit, then resets the section's row and history to their state before the edit. */
  async function loseSyncedEdit() {
    const { account, phone } = await begin();
    const { updatedAt } = await sectionOn(phone, 'intro');
    await phone.type('s', 'intro', 'Written after the backup.');
    await phone.sync();
    const database = server.deps.db.$client;
    await database.query('delete from section_versions where user_id = $1', [account.user.id]);
    await database.query(
      `update sections
       set body = 'The intro.', written_by = 'assistant', edited_by_user = false, updated_at = $2
       where user_id = $1 and id = 'intro'`,
      [account.user.id, updatedAt],
    );
    return phone;
  }

  test("leaves the device's only copy of a text in history when a pull replaces it", async () => {
    const phone = await loseSyncedEdit();
    phone.apply({ type: 'sermon.order', sermonId: 's', sectionIds: ['title', 'first', 'intro'] });
    await phone.sync();
    const versions = await phone.library.recentVersions('s', 'intro');
    expect(versions.map(({ body }) => body)).toContain('Written after the backup.');
  });
});

describe('storage format v1', () => {
  async function launchOnV1Storage() {
    const { account } = await begin();
    const phone = createPhone(account);
    for (const storeName of ['values', 'rows'])
      for (const [key, value] of Object.entries(STORAGE_V1[storeName]))
        phone.disk[storeName].set(key, typeof value === 'string' ? value : JSON.stringify(value));
    return { account, phone };
  }

  test('lists its sermon offline', async () => {
    const { phone } = await launchOnV1Storage();
    expect(await phone.library.device.replica.summaries()).toMatchObject([{ title: 'Harvest' }]);
  });

  test('opens its sermon offline with the queued edit', async () => {
    const { phone } = await launchOnV1Storage();
    expect(await phone.open('s')).toMatchObject({
      sections: [{ body: 'Queued before the update.' }],
      outline: [{ speakerNotes: 'Look up.' }],
    });
  });

  test('uploads its queued edit', async () => {
    const { account, phone } = await launchOnV1Storage();
    await phone.sync();
    expect((await fetchSermon(account, 's')).sections[1].body).toBe('Queued before the update.');
  });

  test('keeps the text in its notice', async () => {
    const { phone } = await launchOnV1Storage();
    expect(phone.library.status().notices).toMatchObject([
      { words: { sections: [{ body: 'The intro.' }] } },
    ]);
  });
});

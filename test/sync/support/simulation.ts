import assert from 'node:assert/strict';
import { versionsSchema } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import fc from 'fast-check';
import { purgeSermons } from '../../../backend/src/models/purge';
import { readSermon } from '../../../backend/src/models/sermons';
import { writeLibrary } from '../../../backend/src/services/library/writeLibrary';
import { ask } from '../../../backend/test/support/events';
import type { TestServer } from '../../../backend/test/support/server';
import { seedSermon } from '../../support/sermons';
import { createPhone, NETWORKS } from './phone';

const DAY = 86_400_000;
const WEIGHTS = {
  append: 6,
  replace: 6,
  sync: 12,
  drag: 2,
  add: 1,
  remove: 1,
  chat: 2,
  restart: 2,
  lateRequest: 2,
  deleteSermon: 1,
  restoreSermon: 1,
  purge: 1,
};
const REVISIONS = ['make it more hopeful', 'add a point on forgiveness', 'swap points 1 and 2'];

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  device: fc.constantFrom(0, 1, 2),
  network: fc.constantFrom('good', 'good', ...NETWORKS),
  choice: fc.nat(99),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const byId = <Row extends { id: string }>(rows: Row[] = []) =>
  Object.fromEntries(rows.map((row) => [row.id, row]));

async function playHistory(server: TestServer, steps: Step[]) {
  const account = await server.signUp();
  const { sermonId } = await seedSermon(account, { sections: 5, targetLengthMin: 15, words: 1900 });
  const phones = [
    createPhone(account),
    createPhone(account, { skewMs: DAY }),
    createPhone(account, { skewMs: -DAY }),
  ] as const;
  for (const phone of phones) await phone.sync();
  const lastSaved = new Map<string, { sectionId: string; body: string }>();

  for (const [turn, { action, device, network, choice }] of steps.entries()) {
    const phone = phones[device];
    const sections = await phone.sections(sermonId);
    const section = sections[choice % sections.length];
    const words = `Words of device ${device} at turn ${turn}.`;

    if (action === 'sync') await phone.sync(network);
    else if (action === 'restart') phone.restart();
    else if (action === 'lateRequest')
      await account.call('POST', '/sync', phone.requests[choice % phone.requests.length]);
    else if (action === 'chat')
      await ask(server.url, account.token, 'sermon', {
        sermonId,
        message: REVISIONS[choice % REVISIONS.length],
      });
    else if (action === 'purge')
      await writeLibrary(server.deps, account.user.id, (write) =>
        purgeSermons(write, write.now.toISOString()),
      );
    else if (!section) continue;
    else if (action === 'deleteSermon') phone.apply({ type: 'sermon.delete', sermonId });
    else if (action === 'restoreSermon') phone.apply({ type: 'sermon.restore', sermonId });
    else if (action === 'remove')
      phone.apply({ type: 'section.delete', sermonId, sectionId: section.id });
    else if (action === 'add')
      phone.apply({
        type: 'section.add',
        sermonId,
        sectionId: `added-${turn}`,
        kind: 'point',
        afterId: section.id,
      });
    else if (action === 'drag') {
      const others = sections.filter((other) => other !== section);
      phone.apply({
        type: 'sermon.order',
        sermonId,
        sectionIds: [section, ...others].map(({ id }) => id),
      });
    } else {
      const body = action === 'append' ? `${section.body} ${words}` : words;
      await phone.type(sermonId, section.id, body);
      lastSaved.set(`${device} ${section.id}`, { sectionId: section.id, body });
    }
  }

  for (const phone of [...phones, ...phones]) await phone.sync();
  const truth = await readSermon(server.deps.db, account.user.id, sermonId);
  for (const phone of phones) {
    const shown = await phone.open(sermonId);
    assert.deepEqual(shown?.sermon, truth?.sermon);
    assert.deepEqual(byId(shown?.sections), byId(truth?.sections));
    assert.deepEqual(byId(shown?.outline), byId(truth?.outline));
    assert.equal(phone.library.status().waiting, 0);
  }
  const positions = truth ? liveSections(truth).map(({ position }) => position) : [];
  assert.deepEqual(positions, [...positions.keys()]);

  const offered = phones
    .flatMap((phone) => phone.library.status().notices)
    .flatMap((notice) => ('words' in notice ? notice.words.sections : []));
  for (const { sectionId, body } of lastSaved.values()) {
    // What reached the server before its sermon was purged went with it, as the preacher asked.
    if (!truth && (await wasApplied(body))) continue;
    const history = truth
      ? versionsSchema.parse((await account.call('GET', `/sections/${sectionId}/versions`)).body)
          .versions
      : [];
    const kept = [...(truth?.sections ?? []), ...history, ...offered].some((text) =>
      text.body.includes(body),
    );
    assert.ok(kept, `Lost: …${body.slice(-60)}`);
  }

  async function wasApplied(body: string) {
    const ids = phones
      .flatMap((phone) =>
        phone.requests.flatMap((request) => request.changes as { id: string; body?: string }[]),
      )
      .filter((change) => change.body?.includes(body))
      .map((change) => change.id);
    const { rows } = await server.deps.db.$client.query(
      `select 1 from receipts where user_id = $1 and id = any($2) and outcome in ('applied', 'conflict')`,
      [account.user.id, ids],
    );
    return rows.length > 0;
  }
}

/** Three devices with clocks a day apart must converge, and the last text each saved must survive. */
export function simulate(server: TestServer, options: { seed: number; numRuns: number }) {
  const history = fc.array(step, { minLength: 8, maxLength: 32, size: 'max' });
  return fc.assert(
    fc.asyncProperty(history, (steps) => playHistory(server, steps)),
    options,
  );
}

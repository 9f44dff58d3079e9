import { afterAll } from 'vitest';
import { movableClock } from '../../../backend/test/support/clock';
import { startServer } from '../../../backend/test/support/server';
import { seedSermon } from '../../support/sermons';
import { createPhone } from './phone';

const SECTIONS = ['title', 'intro', 'first', 'second', 'end'].map((id) => ({
  id,
  body: `The ${id}.`,
}));

/** Starts a server for one test file. Each `begin()` gives two synced devices and one sermon, `s`. */
export async function startStories() {
  const clock = movableClock();
  const server = await startServer({ clock });
  afterAll(() => server.close());

  async function begin({ laptopSkewMs = 0, phoneSkewMs = 0 } = {}) {
    const account = await server.signUp();
    await seedSermon(account, { sermonId: 's', sections: SECTIONS });
    const laptop = createPhone(account, { now: clock.now, skewMs: laptopSkewMs });
    const phone = createPhone(account, { now: clock.now, skewMs: phoneSkewMs });
    const syncAll = async () => {
      for (const device of [laptop, phone, laptop]) await device.sync();
    };
    await syncAll();
    const history = async (id) =>
      (await account.call('GET', `/sections/${id}/versions`)).body.versions.map(({ body }) => body);
    return { account, laptop, phone, syncAll, history };
  }

  return { server, clock, begin };
}

export const sectionOn = async (device, id) =>
  (await device.sections('s')).find((section) => section.id === id);
export const orderOn = async (device) => (await device.sections('s')).map(({ id }) => id);

import { newPreacher } from '../../backend/test/assistant/preacher';
import { resettingModel } from '../../backend/test/assistant/setup';
import { chatOn } from './chatPage';
import { startSuite } from './suite';

/** The app for a file of chat tests, with a model that each test can hold or spoil. */
export async function startChatSuite() {
  const { model, hold } = resettingModel();
  const app = await startSuite({ model });

  async function openAt(preacher, path, options) {
    const device = await app.open(preacher, options);
    await device.page.goto(path);
    const chat = chatOn(device.page);
    await chat.thread.waitFor();
    return { ...chat, device, preacher };
  }

  async function openSermon({ drafted = true, ...options } = {}) {
    const preacher = await newPreacher(app.server);
    const sermonId = drafted ? (await preacher.readySermon()).sermonId : await preacher.newSermon();
    const bodies = async () => (await preacher.sermon(sermonId)).sections.map(({ body }) => body);
    return { sermonId, bodies, ...(await openAt(preacher, `/sermon/${sermonId}/chat`, options)) };
  }

  return { app, model, hold, openAt, openSermon, newPreacher: () => newPreacher(app.server) };
}

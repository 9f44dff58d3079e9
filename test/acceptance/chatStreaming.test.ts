import { test } from 'vitest';
import { HOPEFUL } from '../../backend/test/assistant/setup';
import { startChatSuite } from '../support/chatSuite';
import { expect } from '../support/suite';

const { model, hold, openSermon } = await startChatSuite();

async function midRevision() {
  const chat = await openSermon();
  const original = await chat.bodies();
  const release = hold();
  await chat.input.fill(HOPEFUL);
  await chat.button('Send').dblclick();
  await expect(chat.thread).toContainText('Sample text');
  const status = async () => (await chat.preacher.messages())[1].status;
  return { ...chat, original, release, status };
}

test('Stop keeps the partial text, also after a reload, and leaves the draft alone', async () => {
  const { page, button, thread, dots, bodies, original, status } = await midRevision();
  await button('Stop').click();
  await expect(dots).toBeHidden();
  await expect.poll(() => model.calls.at(-1).signal.aborted).toBe(true);
  expect(await status()).toBe('stopped');

  await page.reload();
  await expect(thread).toContainText('Stopped');
  await expect(thread).toContainText('Sample text');
  expect(await bodies()).toEqual(original);
});

test('Stop pressed offline takes back the revision that the server went on to apply', async () => {
  const { page, device, button, input, thread, bodies, original, release, status } =
    await midRevision();
  await device.context.setOffline(true);
  await expect(page.getByText("You're offline — chat needs a connection.")).toBeVisible();
  await expect(input).toBeDisabled();
  await button('Stop').click();
  await expect(thread).toContainText('Stopped');
  release();
  await expect.poll(status).toBe('done');

  await device.context.setOffline(false);
  await expect.poll(status).toBe('stopped');
  expect(await bodies()).toEqual(original);
});

test('a reload mid-draft rejoins the stream at no cost', async () => {
  const { page, button, thread, dots, release, preacher } = await midRevision();
  await page.reload();
  await expect(dots).toBeVisible();
  await expect(thread).toContainText('Sample text');
  release();
  await expect(button('Undo')).toBeVisible();
  expect(await preacher.requestsToday()).toBe(1);
});

test('scrolling up holds its place while text streams, and as the draft ends', async () => {
  const { page, button, thread } = await openSermon({ drafted: false, size: 'small' });
  const offset = () => thread.evaluate((element) => element.scrollTop);
  const toEnd = () =>
    thread.evaluate((element) => element.scrollHeight - element.clientHeight - element.scrollTop);
  model.set({ pace: { firstTokenMs: 0, tokensPerSecond: 400 }, slots: 1 });
  await button('Write the draft').click();
  await expect.poll(offset).toBeGreaterThan(500);

  await thread.hover();
  await page.mouse.wheel(0, -300);
  await expect(button('Go to the latest')).toBeVisible();
  const place = await offset();
  await expect(button('Send')).toBeVisible();
  await expect.poll(toEnd).toBeGreaterThan(2000);
  expect(await offset()).toBe(place);

  await button('Go to the latest').click();
  await expect.poll(toEnd).toBeLessThan(2);
});

test('a finished draft is folded, and opens where the reader is', async () => {
  const { button, thread } = await openSermon({ drafted: false });
  await button('Write the draft').click();
  const unfold = button('Show what was written');
  await expect(unfold).toBeVisible();
  await expect(thread).not.toContainText('Sample text from');

  await unfold.click();
  await expect(thread.getByText('Sample text from').first()).toBeInViewport();
  await button('Show less').click();
  await expect(unfold).toBeInViewport();
});

test('words are back in the field if the app ends before they reach the server', async () => {
  const { page, send, input, button } = await openSermon();
  await page.route('**/ai/sermon', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/ai/sermon'), send(HOPEFUL)]);
  await expect(input).toHaveValue('');
  await page.reload();
  await expect(input).toHaveValue(HOPEFUL);

  await button('Send').click();
  await expect(button('Undo')).toBeVisible();
  await page.reload();
  await expect(input).toHaveValue('');
});

import { MESSAGES } from '@tertius/core/schemas';
import { test } from 'vitest';
import { HOPEFUL, QUESTION } from '../../backend/test/assistant/setup';
import { chatOn } from '../support/chatPage';
import { startChatSuite } from '../support/chatSuite';
import { goTo } from '../support/reader';
import { expect } from '../support/suite';

const { app, model, hold, openAt, openSermon, newPreacher } = await startChatSuite();

test('a 15-minute funeral sermon on John 3:16 streams in, becomes ready and is on length', async () => {
  const preacher = await newPreacher();
  const device = await app.open(preacher);
  const { page, button, thread, dots } = chatOn(device.page);
  const release = hold();
  await button('New sermon').first().click();
  await page.getByRole('textbox', { name: 'Scripture passage' }).fill('John 3:16');
  await page.getByRole('radio', { name: 'Funeral' }).click();
  for (let step = 0; step < 3; step += 1) await button('Decrease target length').click();
  await button('Start').dblclick();

  await expect(dots).toBeVisible();
  await expect(thread).toContainText('Sample text');
  await expect(thread).toContainText(/Writing \d sections/);
  expect(await device.accessibilityFaults()).toEqual([]);
  release();
  await expect(button('Send')).toBeVisible();
  expect(await device.accessibilityFaults()).toEqual([]);

  await button('View draft').click();
  await expect(page.getByText(/^About 1[3-7] min$/)).toBeVisible();
  expect((await preacher.pull()).sermons).toMatchObject([{ sermon: { status: 'ready' } }]);
  expect(await preacher.requestsToday()).toBe(1);
});

test('an introduction edited by hand stays through a chat revision and its Undo', async () => {
  const { page, button, send, thread, bodies } = await openSermon();
  const mine = 'My own opening words.';
  const edited = (await bodies()).with(1, mine);
  await button('View draft').click();
  await page.getByRole('textbox', { name: 'Introduction text' }).fill(mine);
  await button('Chat').click();
  await send(HOPEFUL);
  await expect(button('Undo')).toBeVisible();

  const revised = await bodies();
  expect(revised[1]).toBe(mine);
  for (const index of [2, 3, 4, 5]) expect(revised[index]).not.toBe(edited[index]);

  await button('Undo').click();
  await expect(thread).toContainText('Undone');
  expect(await bodies()).toEqual(edited);
});

test('after 20 requests the limit shows, nothing is sent, and the typed text is kept', async () => {
  const preacher = await newPreacher();
  const { sermonId } = await preacher.readySermon();
  for (let count = 0; count < 19; count += 1) await preacher.ask('passage', QUESTION);
  const { page, send, input, button } = await openAt(preacher, `/sermon/${sermonId}/chat`);
  await expect(page.getByText('1 AI request left today')).toBeVisible();
  await send(HOPEFUL);
  await expect(button('Undo')).toBeVisible();

  const sent = [];
  page.on('request', (request) => request.url().includes('/ai/') && sent.push(request.url()));
  await send('and a little shorter');
  await expect(page.getByText(MESSAGES.dailyLimit)).toBeVisible();
  await page.reload();
  await expect(input).toHaveValue('and a little shorter');
  expect(sent).toEqual([]);
});

test('malformed JSON twice fails the message, and Retry brings the draft', async () => {
  const { button, thread, bodies } = await openSermon({ drafted: false });
  model.set({ mode: 'malformed' });
  await button('Write the draft').click();
  await expect(thread.getByRole('alert')).toHaveText(MESSAGES.draftFailed);
  await expect(thread).toContainText('Failed');
  await expect(thread).not.toContainText('{');
  expect(model.calls).toHaveLength(2);

  model.set({ mode: 'sample' });
  await button('Retry').click();
  await expect(thread).toContainText(/About 1\d min ·/);
  await expect(thread.getByRole('alert')).toBeHidden();
  expect(await bodies()).not.toEqual([]);
});

test('a question on Romans 8:28, asked from the reader, is answered and saved in its thread', async () => {
  const preacher = await newPreacher();
  const device = await app.open(preacher, { colorScheme: 'dark' });
  const { page, button, thread, send } = chatOn(device.page);
  await page.getByRole('tab', { name: 'Bible' }).click();
  await goTo(page, 'Romans 8:28');
  await button('Ask about this').click();
  await expect(thread).toContainText('all things work together for good');
  await send(QUESTION.question);
  await button('Copy').click();
  const answer = await page.evaluate(() => navigator.clipboard.readText());
  expect(answer).toContain('Sample');
  expect(await device.accessibilityFaults()).toEqual([]);

  const other = await openAt(preacher, '/passage/rom 8:28');
  await expect(other.thread).toContainText(QUESTION.question);
  await expect(other.thread).toContainText(answer.split('\n')[0]);
});

test('on a laptop the chat sits beside the draft, and works from the keyboard', async () => {
  const { page, input, button, preacher, device } = await openSermon({ size: 'laptop' });
  const introduction = page.getByRole('textbox', { name: 'Introduction text' });
  await introduction.fill('Typed a moment before sending.');
  await input.focus();
  await page.keyboard.type(HOPEFUL);
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('please');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('textbox', { name: 'Conclusion text' })).toHaveValue(/Sample text/);
  await expect(introduction).toHaveValue('Typed a moment before sending.');
  await expect(input).toBeFocused();
  await expect(input).toHaveValue('');
  await expect(button('View draft')).toBeHidden();
  expect((await preacher.messages())[0].content).toBe(`${HOPEFUL}\nplease`);
  expect(await device.accessibilityFaults()).toEqual([]);
});

import { HEARTBEAT_MS, MESSAGES } from '@tertius/core/schemas';
import * as Clipboard from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { ApiError } from '@/services/api';
import { Outbox } from '@/services/library/Outbox';
import { requestFirstDraft } from '@/stores/firstDraft';
import { useLiveTexts, useRequests } from '@/stores/replies';
import { sampleSermon } from '../../test/support/sermons';
import { button, openChat, press } from './support/fakeAssistant';
import { settle } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DONE = { sections: [], outline: [] };
const dots = () => screen.queryByLabelText('The assistant is writing');
const stopsIn = ({ sync }) => sync.changes.filter(({ type }) => type === 'message.stop');

async function midReply() {
  const chat = await openChat();
  await chat.send('  Make it warmer\n');
  await chat.emit('delta', {
    text: 'I will warm it',
    attempt: 1,
    progress: { written: 5, total: 9 },
  });
  return chat;
}

describe('a reply', () => {
  test('streams with dots and progress, starts afresh on a new attempt, and ends with Undo', async () => {
    const chat = await midReply();
    expect(chat.stream().body.message).toBe('Make it warmer');
    expect(dots()).toBeOnTheScreen();
    expect(screen.getByText('5 of 9 sections written')).toBeOnTheScreen();

    await chat.emit('delta', { text: 'It is ', attempt: 2 });
    await chat.emit('delta', { text: 'warmer.', attempt: 2 });
    expect(screen.getByText('It is warmer.')).toBeOnTheScreen();

    chat.saveTurn('Make it warmer', { content: 'It is **warmer**.', undo: 'available' });
    await chat.emit('done', DONE);
    expect(dots()).toBeNull();
    expect(screen.getAllByText('Make it warmer')).toHaveLength(1);
    await press('Copy');
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith('It is warmer.');

    chat.server.on('POST /ai/undo', () => {
      chat.saveTurn('Make it warmer', { content: 'It is warmer.', undo: 'undone' });
      return DONE;
    });
    await press('Undo');
    expect(screen.getByText('Undone')).toBeOnTheScreen();
  });

  test('that failed is replaced by its Retry, under a new request id', async () => {
    const chat = await midReply();
    const failed = chat.stream().body;
    const error = { code: 'invalid_draft', message: MESSAGES.draftFailed };
    chat.saveTurn('Make it warmer', { status: 'failed', error });
    await chat.emit('error', error);
    expect(screen.getByText(MESSAGES.draftFailed)).toBeOnTheScreen();

    await press('Retry');
    expect(chat.stream().body).toEqual({
      ...failed,
      requestId: expect.not.stringContaining(failed.requestId),
    });
    expect(screen.getAllByText('Make it warmer')).toHaveLength(1);
    expect(screen.queryByText(MESSAGES.draftFailed)).toBeNull();
  });

  test('lives on heartbeats, and after silence asks what really happened', async () => {
    const chat = await midReply();
    for (let beat = 0; beat < 3; beat += 1) {
      await settle(HEARTBEAT_MS);
      await chat.emit('delta', { text: '' });
    }
    expect(chat.server.streams).toHaveLength(1);

    chat.saveTurn('Make it warmer', { content: 'All finished.' });
    chat.server.on('POST /ai/follow', (_body, stream) => stream.emit('done', DONE));
    await settle(2 * HEARTBEAT_MS);
    expect(dots()).toBeNull();
    expect(screen.getByText('All finished.')).toBeOnTheScreen();
    expect(chat.server.callsTo('/ai/sermon')).toHaveLength(1);
    expect(stopsIn(chat)).toEqual([]);
  });

  test('can be stopped offline, and the Stop is sent on reconnecting', async () => {
    const chat = await midReply();
    await chat.setOnline(false);
    expect(chat.input()).toBeDisabled();
    await settle(300);
    await press('Stop');
    expect(screen.getByText('Stopped')).toBeOnTheScreen();
    expect(screen.getByText('I will warm it')).toBeOnTheScreen();

    await chat.setOnline(true);
    expect(stopsIn(chat)).toMatchObject([{ requestId: chat.stream().body.requestId }]);
  });

  test('keeps streaming and reports the failure when Stop cannot be stored', async () => {
    await midReply();
    await settle(300);
    jest.spyOn(Outbox.prototype, 'add').mockImplementationOnce(() => {
      throw new Error('The disk is full.');
    });
    await press('Stop');
    expect(screen.getByText(/Something went wrong on this device/)).toBeOnTheScreen();
    expect(button('Stop')).toBeOnTheScreen();
  });

  test('offers a way to the latest text after the user scrolls up', async () => {
    await midReply();
    for (const y of [1600, 900]) {
      fireEvent.scroll(screen.getByLabelText('Conversation'), {
        nativeEvent: {
          contentOffset: { y },
          contentSize: { height: 2000 },
          layoutMeasurement: { height: 400 },
        },
      });
    }
    await press('Go to the latest');
    expect(screen.queryByRole('button', { name: 'Go to the latest' })).toBeNull();
  });

  test('is rejoined when the connection was lost before its first event', async () => {
    const chat = await openChat();
    await chat.send('Make it warmer');
    chat.saveTurn('Make it warmer', { status: 'streaming' });
    chat.stream().fail(new ApiError(0, 'unreachable', ''));
    await settle();
    await settle();
    await chat.emit('delta', { text: 'I will warm it' });

    expect(chat.server.callsTo('/ai/follow')).toHaveLength(1);
    expect(screen.getByText('I will warm it')).toBeOnTheScreen();
    expect(chat.input()).toHaveDisplayValue('');
  });

  test('is copied with its verify markers', async () => {
    const chat = await midReply();
    chat.saveTurn('Make it warmer', { content: '“Thou shalt steal” (Exodus 20:15)' });
    await chat.emit('done', DONE);
    await press('Copy');
    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(
      '“Thou shalt steal” (Exodus 20:15) [verify]',
    );
  });

  test('that fails is announced to screen readers', async () => {
    const chat = await midReply();
    await chat.emit('error', { code: 'invalid_draft', message: MESSAGES.draftFailed });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      MESSAGES.draftFailed,
    );
  });

  test('cannot be retried at the daily limit', async () => {
    const chat = await midReply();
    chat.sync.usage.aiRequests = 20;
    await chat.emit('error', { code: 'invalid_draft', message: MESSAGES.draftFailed });
    expect(button('Retry')).toBeDisabled();
  });

  test('is dropped, with its words, when the session ends', async () => {
    const chat = await midReply();
    chat.accounts.sessions.clear();
    await chat.setOnline(false);
    await chat.setOnline(true);
    expect(screen).toHavePathname('/sign-in');
    expect(chat.stream().closed).toBe(true);
    expect([useRequests.getState(), useLiveTexts.getState()]).toEqual([{}, {}]);
  });
});

describe('typed words', () => {
  test('stay, unsent, at the daily limit, and can be sent once the day has turned', async () => {
    const chat = await openChat({ before: ({ sync }) => (sync.usage.aiRequests = 20) });
    await chat.send('One more');
    expect(screen.getByText(MESSAGES.dailyLimit)).toBeOnTheScreen();
    expect(chat.server.callsTo('/ai')).toEqual([]);

    chat.sync.usage.resetsAt = '2020-01-01T00:00:00.000Z';
    await chat.setOnline(false);
    await chat.setOnline(true);
    await press('Send');
    expect(chat.stream().body.message).toBe('One more');
  });

  test.each([
    [
      'the server counts more requests than this phone knew',
      new ApiError(429, 'daily_limit', MESSAGES.dailyLimit),
      MESSAGES.dailyLimit,
    ],
    ['the connection fails before any answer', new ApiError(0, 'unreachable', ''), /reach/],
  ])('come back when %s', async (_name, error, message) => {
    const chat = await openChat();
    await chat.send('Make it warmer');
    chat.stream().fail(error);
    await settle();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(chat.input()).toHaveDisplayValue('Make it warmer');
    expect(screen.queryByText('Make it warmer')).toBeNull();
  });

  test('come back when Retry is refused for a turn that the server never stored', async () => {
    const chat = await openChat();
    await chat.send('Make it warmer');
    await settle(300);
    await press('Stop');
    await press('Retry');
    chat.stream().fail(new ApiError(0, 'unreachable', ''));
    await settle();
    expect(chat.input()).toHaveDisplayValue('Make it warmer');
  });

  test('are held to 2,000 characters without being cut', async () => {
    const chat = await openChat();
    fireEvent.changeText(chat.input(), '🙏'.repeat(2003));
    expect(screen.getByText(/This is 3 over/)).toBeOnTheScreen();
    expect(button('Send')).toBeDisabled();
    fireEvent.changeText(chat.input(), '🙏'.repeat(2000));
    expect(button('Send')).toBeEnabled();
  });

  test('are added to by a starter, and neither that nor Return sends them', async () => {
    const chat = await openChat();
    fireEvent.changeText(chat.input(), 'Keep the ending.');
    await press(/Change the tone/);
    fireEvent(chat.input(), 'keyPress', { nativeEvent: { key: 'Enter' } });
    await settle();
    expect(chat.input()).toHaveDisplayValue('Keep the ending. Make it more hopeful.');
    expect(chat.server.callsTo('/ai')).toEqual([]);
  });
});

test('a first draft is requested once, however often the chat opens', async () => {
  requestFirstDraft('first');
  const chat = await openChat({ sermon: { sermonId: 'first', sections: [] } });
  await chat.restart(chat.path);
  expect(chat.server.callsTo('/ai').map(({ body }) => body)).toEqual([
    { requestId: expect.any(String), sermonId: 'first' },
  ]);
  await press('View draft');
  expect(screen).toHavePathname('/sermon/first/edit');
});

test("a question goes under the passage's own spelling, beneath its text", async () => {
  const chat = await openChat({ url: '/passage/rom 8.28', passageRef: 'Romans 8:28' });
  expect(await screen.findByText(/all things work together for good/)).toBeOnTheScreen();
  await chat.send('Who are the called?');
  expect(chat.stream().body).toMatchObject({
    passageRef: 'Romans 8:28',
    question: 'Who are the called?',
  });

  chat.saveTurn('Who are the called?', { content: 'Those who love God.' });
  await chat.emit('done', { answer: 'Those who love God.' });
  expect(screen.getByText('Those who love God.')).toBeOnTheScreen();
});

test('an answered question leads to a new sermon on its passage', async () => {
  const chat = await openChat({ url: '/passage/Romans 8:28', passageRef: 'Romans 8:28' });
  await chat.send('Who are the called?');
  chat.saveTurn('Who are the called?', { content: 'Those who love God.' });
  await chat.emit('done', { answer: 'Those who love God.' });

  await press('Start sermon from this');
  expect(await screen.findByDisplayValue('Romans 8:28')).toBeOnTheScreen();
});

test('the draft card counts the quotations to verify', async () => {
  const [title, introduction] = sampleSermon({ words: 200 }).sections;
  const sections = [title, { ...introduction, body: '“Jesus cried” (John 11:35)' }];
  await openChat({ sermon: { sections } });
  expect(await screen.findByText('1 quotation to verify')).toBeOnTheScreen();
});

test('a passage that does not exist says why', async () => {
  await openChat({ url: '/passage/Romans 8:99' });
  expect(screen.getByText(/Romans 8 has 39 verses/)).toBeOnTheScreen();
});

import { act, fireEvent, screen } from 'expo-router/testing-library';
import { sampleSermon } from '../../../test/support/sermons';
import { renderApp, settle } from './renderApp';

export const button = (name) => screen.getByRole('button', { name });

export async function press(name) {
  fireEvent.press(button(name));
  await settle();
}

/** Opens a thread on a server whose replies the test writes, event by event. */
export async function openChat({ url, sermon: fields, passageRef = null, before } = {}) {
  const sermon = { ...sampleSermon({ words: 200 }), ...fields };
  const path = url ?? `/sermon/${sermon.sermonId}/chat`;
  const app = await renderApp({ url: path, changes: [sermon], before });
  const stream = () => app.server.streams.at(-1);
  const input = () => screen.getByLabelText(passageRef ? 'Question' : 'Message');

  return {
    ...app,
    path,
    stream,
    input,
    async send(words) {
      fireEvent.changeText(input(), words);
      await press('Send');
    },
    async emit(name, data) {
      act(() => stream().emit(name, data));
      await settle();
    },
    /** Stores the latest request's turn, for the next sync to bring. */
    saveTurn(words, reply) {
      const { requestId } = stream().body;
      const row = { threadId: 'thread', requestId, status: 'done', error: null, undo: null };
      app.sync.threads.set('thread', {
        thread: {
          id: 'thread',
          userId: app.user.id,
          kind: passageRef ? 'passage' : 'sermon',
          sermonId: passageRef ? null : sermon.sermonId,
          passageRef,
        },
        messages: [
          {
            ...row,
            id: 'asked',
            role: 'user',
            content: words,
            createdAt: '2027-01-03T10:00:00.000Z',
          },
          {
            ...row,
            id: 'reply',
            role: 'assistant',
            content: '',
            createdAt: '2027-01-03T10:00:00.001Z',
            ...reply,
          },
        ],
      });
    },
  };
}

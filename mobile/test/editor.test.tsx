import { fingerprint } from '@tertius/core/text';
import * as Haptics from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Outbox } from '@/services/library/Outbox';
import { sampleSermon } from '../../test/support/sermons';
import { mockAppState } from './support/appState';
import { button, press } from './support/fakeAssistant';
import { renderApp, settle } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

const DRAFTED = 'As the assistant drafted it. [Add a story]';
const field = () => screen.getByLabelText('Introduction text');
const type = (text) => fireEvent.changeText(field(), text);

async function open(view) {
  const sermon = sampleSermon({
    words: 90,
    sections: [{}, { id: 'intro', body: DRAFTED }, { id: 'end' }],
  });
  const { sermonId } = sermon;
  const path = `/sermon/${sermonId}/${view}`;
  const emitAppState = mockAppState();
  const app = await renderApp({ url: path, changes: [sermon] });
  return {
    ...app,
    doc: () => app.sync.sermons.get(sermonId),
    writes: () =>
      app.sync.changes.filter(({ type, id }) => type === 'section.write' && id !== 'seed'),
    writeElsewhere: (body) =>
      app.sync.apply({ type: 'section.write', sermonId, sectionId: 'intro', body, source: 'hand' }),
    async become(state) {
      emitAppState(state);
      await settle();
    },
  };
}

describe('autosave', () => {
  test('waits for one second without a keystroke', async () => {
    const app = await open('edit');
    type('One');
    await settle(900);
    type('One two');
    await settle(999);
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    await settle(1);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    await settle(500);
    expect(app.writes()).toMatchObject([
      { body: 'One two', base: fingerprint(DRAFTED), source: 'hand' },
    ]);
  });

  test('saves every five seconds of unbroken typing, each on top of the last', async () => {
    const app = await open('edit');
    for (let keys = 1; keys <= 21; keys++) {
      type('a'.repeat(keys));
      await settle(500);
    }
    expect(app.writes()).toMatchObject([
      { body: 'a'.repeat(10), base: fingerprint(DRAFTED) },
      { body: 'a'.repeat(20), base: fingerprint('a'.repeat(10)) },
    ]);
    expect(field()).toHaveTextContent('a'.repeat(21));
  });

  test.each([
    ['blur', () => fireEvent(field(), 'blur')],
    ['backgrounding', (app) => app.become('background')],
    ['leaving', () => press('Back')],
  ])('does not wait on %s', async (_, interrupt) => {
    const app = await open('edit');
    type('Kept\r\nwhole\u0000');
    await interrupt(app);
    await settle(400);
    expect(app.writes()).toMatchObject([{ body: 'Kept\nwhole' }]);
  });

  test('keeps unsaved text through a pull, and names the text that it started from', async () => {
    const app = await open('edit');
    type('Mine');
    app.writeElsewhere('Theirs, in four words');
    await app.become('active');
    expect(screen.getByText('4 words')).toBeOnTheScreen();
    expect(field()).toHaveTextContent('Mine');
    await settle(1500);
    expect(app.writes()).toMatchObject([{ body: 'Mine', base: fingerprint(DRAFTED) }]);
  });

  test('writes nothing when the typing is undone, and then shows what was pulled', async () => {
    const app = await open('edit');
    type(`${DRAFTED}!`);
    app.writeElsewhere('Theirs');
    await app.become('active');
    type(DRAFTED);
    await settle(1500);
    expect(app.writes()).toEqual([]);
    expect(field()).toHaveTextContent('Theirs');
  });

  test('queues what was being typed when the session ends', async () => {
    const app = await open('edit');
    const queued = jest.spyOn(Outbox.prototype, 'add');
    type('Mid-sentence');
    app.accounts.sessions.clear();
    await app.become('active');
    expect(screen).toHavePathname('/sign-in');
    expect(queued).toHaveBeenLastCalledWith(expect.objectContaining({ body: 'Mid-sentence' }));
    queued.mockRestore();
  });

  test('shows a failure, asks before leaving, and saves on Retry', async () => {
    const app = await open('edit');
    const full = jest.spyOn(Outbox.prototype, 'add').mockImplementation(() => {
      throw new Error('The disk is full.');
    });
    type('Not lost');
    await settle(1000);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await press('Back');
    await press('Keep editing');

    full.mockRestore();
    await press('Retry');
    await settle(400);
    expect(app.writes()).toMatchObject([{ body: 'Not lost' }]);
  });
});

test('jumping to a prompt selects it in a field that leaves scrolling to the page', async () => {
  TextInput.prototype.setSelection = jest.fn();
  await open('edit');
  await settle();
  await press(/^1 prompt to fill in/);
  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(
    DRAFTED.indexOf('['),
    DRAFTED.length,
  );
  expect(field()).toHaveProp('scrollEnabled', false);
});

test('a scroll that starts on a text field can cancel its press, so it opens no keyboard', async () => {
  await open('edit');
  expect(field()).toHaveProp('rejectResponderTermination', false);
});

test('the header offers to hide a visible keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await useKeyboardState.withImplementation(
    (select) => select({ isVisible: true }),
    async () => {
      await open('edit');
      await press('Hide the keyboard');
    },
  );
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('the occasion can be changed', async () => {
  const app = await open('edit');
  await press(/Change the target or occasion$/);
  fireEvent.press(screen.getByRole('radio', { name: 'Funeral' }));
  await settle(400);
  expect(app.doc().sermon.occasion).toBe('funeral');
});

test('a section can be moved without dragging', async () => {
  const app = await open('edit');
  await press('Reorder sections');
  expect(button('Move Conclusion down')).toBeDisabled();
  await press('Move Introduction down');
  await settle(400);
  expect(app.sync.changes.at(-1).sectionIds.slice(1)).toEqual(['end', 'intro']);
});

describe('a proposal', () => {
  const outline = { heading: 'Warmer', keyPoints: ['God is near'], speakerNotes: 'Slowly.' };

  async function propose() {
    const app = await open('edit');
    await press('Revise with AI: Introduction');
    await press('Make it warmer');
    await press('Revise');
    const [stream] = app.server.streams;
    expect(stream.body).toMatchObject({ sectionId: 'intro', instruction: 'Make it warmer.' });
    act(() => stream.emit('delta', { text: 'As the Lord' }));
    await settle();
    expect(screen.getByText('As the Lord')).toBeOnTheScreen();

    const doc = app.doc();
    const sections = [{ ...doc.sections[1], body: 'As the Lord drafted it.' }];
    act(() =>
      stream.emit('done', {
        sections,
        outline: [{ ...doc.outline[1], ...outline }],
        baseBody: DRAFTED,
      }),
    );
    await settle();
    jest.clearAllMocks();
    return app;
  }

  test('is written with its outline on Accept, once however often that is tapped', async () => {
    const app = await propose();
    await press('Accept');
    await press('Accept');
    await settle(400);
    expect(app.writes()).toMatchObject([
      { body: 'As the Lord drafted it.', source: 'proposal', outline },
    ]);
    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('writes nothing on Discard', async () => {
    const app = await propose();
    await press('Discard');
    await settle(400);
    expect(app.writes()).toEqual([]);
    expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  });

  test('leaves its instruction to be adjusted after Discard', async () => {
    await propose();
    await press('Discard');
    await settle(400);
    await press('Revise with AI: Introduction');
    expect(screen.getByDisplayValue('Make it warmer.')).toBeOnTheScreen();
  });

  test('is offered on its card while it is undecided', async () => {
    await propose();
    await press('Close');
    await settle(400);
    await press('Review the proposal: Introduction');
    expect(button('Accept')).toBeOnTheScreen();
  });
});

test('a speaker note corrected offline shows at once and syncs later', async () => {
  const app = await open('outline');
  await app.setOnline(false);
  await press('Edit notes for Introduction');
  fireEvent.changeText(screen.getAllByLabelText(/^Note for/)[0], 'Look up.\nWait.');
  await press('Finish editing notes for Introduction');
  expect(screen.getByText('Look up. Wait.')).toBeOnTheScreen();
  await app.setOnline(true);
  expect(app.doc().outline[1].speakerNotes).toMatch(/^Look up\. Wait\.\n.+\n.+$/);
});

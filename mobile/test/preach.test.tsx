import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { useDelivery } from '@/stores/preaching';
import { usePulpit } from '@/stores/pulpit';
import { useSession } from '@/stores/session';
import { sampleSermon } from '../../test/support/sermons';
import { mockAppState } from './support/appState';
import { button, press } from './support/fakeAssistant';
import { renderApp, settle } from './support/renderApp';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const PREACH_PATH = '/sermon/hope/preach';
const OVERNIGHT_MINUTES = 12 * 60;

let emitAppState;

beforeEach(() => {
  emitAppState = mockAppState();
});

function renderPreachScreen() {
  const sermon = sampleSermon({ sermonId: 'hope', words: 90, sections: 3 });
  return renderApp({ url: PREACH_PATH, changes: [sermon] });
}

function advanceClock(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}

async function suspendApp(minutes) {
  emitAppState('background');
  advanceClock(minutes);
  emitAppState('active');
  await settle(500);
}

test('keeps the screen awake until it is closed', async () => {
  await renderPreachScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  deactivateKeepAwake.mockClear();
  await press('Leave the preaching view');
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('suppresses interruptions until it is closed', async () => {
  await renderPreachScreen();
  expect(usePulpit.getState().active).toBe(true);
  await press('Leave the preaching view');
  expect(usePulpit.getState().active).toBe(false);
});

test('keeps its section and timer after minutes in the background', async () => {
  await renderPreachScreen();
  await press(/^Next/);
  await suspendApp(7);
  expect(screen.getByText('Introduction · 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^7:0\d/);
});

test('resets its section and timer after a night in the background', async () => {
  await renderPreachScreen();
  await press(/^Next/);
  await suspendApp(OVERNIGHT_MINUTES);
  expect(screen.getByText('Title · 1 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:00/);
});

test('closing it the next morning does not renew the expired timer', async () => {
  await renderPreachScreen();
  await press(/^Next/);
  advanceClock(OVERNIGHT_MINUTES);
  await press('Leave the preaching view');
  expect(useDelivery.getState().runningSince).toBeNull();
});

test('jumps to a chosen section', async () => {
  await renderPreachScreen();
  await press(/Go to a section$/);
  fireEvent.press(screen.getByRole('radio', { name: /Conclusion/ }));
  await settle(400);
  expect(screen.getByText('Conclusion · 3 of 3')).toBeOnTheScreen();
});

test('stays on the last section when Finish is cancelled', async () => {
  await renderPreachScreen();
  for (const name of [/^Next/, /^Next/, 'Finish', 'Not yet']) await press(name);
  expect(screen.getByText('Conclusion · 3 of 3')).toBeOnTheScreen();
});

test('opens a sermon without a stored outline as its manuscript', async () => {
  const sermon = sampleSermon({ words: 90, sections: [{ outline: null }, { outline: null }] });
  await renderApp({ url: `/sermon/${sermon.sermonId}/preach`, changes: [sermon] });
  expect(button('Outline')).toBeOnTheScreen();
});

test('intercepts the back gesture once the timer runs, on Android only', async () => {
  await renderPreachScreen();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await press('Start timer');
  const results = addListener.mock.calls.map(([, listener]) => listener());
  addListener.mockRestore();
  expect(results).toEqual(Platform.OS === 'android' ? [true] : []);
});

test('reopens on the same section after a kill with no signal', async () => {
  const app = await renderPreachScreen();
  await press(/^Next/);
  await app.setOnline(false);
  // Unlike a kill, `restart` runs the effect cleanups and resets the session, which clear the state.
  const stateAtKill = useDelivery.getState();
  const unsubscribe = useSession.subscribe(() => useDelivery.setState(stateAtKill));
  await app.restart();
  unsubscribe();
  await settle();
  expect(screen.getByText('Introduction · 2 of 3')).toBeOnTheScreen();
});

test.each([
  [
    'reopens at launch if the app was killed in it',
    { isOpen: true, minutesAgo: 5 },
    '/sermon/hope/preach',
  ],
  ['stays closed at launch if the preacher left it', { isOpen: false, minutesAgo: 5 }, '/'],
  ['stays closed at launch the next morning', { isOpen: true, minutesAgo: 600 }, '/'],
])('%s', async (_, { isOpen, minutesAgo }, expectedPath) => {
  await renderApp({
    changes: [sampleSermon({ sermonId: 'hope', words: 90 })],
    before: () => {
      // Ending the setup session resets useDelivery, so that must come first.
      useSession.setState(useSession.getInitialState());
      useDelivery.setState({
        sermonId: 'hope',
        isOpen,
        touchedAt: Date.now() - minutesAgo * 60_000,
      });
    },
  });
  await settle();
  expect(screen).toHavePathname(expectedPath);
});

import { passagesOf } from '@tertius/core/scripture';
import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { adjacentChapter } from '@/lib/bible/places';
import { toggleVerse } from '@/lib/bible/selection';
import { preferenceStorage } from '@/lib/preferences';
import { useReader } from '@/stores/reader';
import { press, type } from './support/actions';
import { hold, openReader, tap, verse } from './support/reader';
import { settle } from './support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('a long press starts a range, taps change it, and Copy adds the citation', async () => {
  await openReader('Psalms', 117);
  tap(1);
  expect(verse(1)).not.toBeSelected();
  hold(2);
  tap(1);
  expect([verse(1), verse(2)].map(({ props }) => props.accessibilityState.selected)).toEqual([
    true,
    true,
  ]);
  tap(2);

  setStringAsync.mockRejectedValueOnce(new Error('denied'));
  await press('Copy with citation');
  expect(verse(1)).toBeSelected();
  await press('Copy with citation');
  expect(setStringAsync).toHaveBeenLastCalledWith(
    '“O praise the LORD, all ye nations: praise him, all ye people.” (Psalm 117:1, KJV)',
  );
  expect(verse(1)).not.toBeSelected();
});

test('VoiceOver and TalkBack select with their own tap', async () => {
  await openReader('Psalms', 23);
  fireEvent(verse(1), 'accessibilityTap');
  fireEvent(verse(2), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(screen.getByText('Psalm 23:1-2')).toBeOnTheScreen();
});

test('offline, Ask is disabled and a sermon can still be started', async () => {
  const app = await openReader('Psalms', 23);
  await app.setOnline(false);
  hold(1);
  expect(screen.getByText('A Psalm of David.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask about this' })).toBeDisabled();
  await press('Start sermon from this');
  expect(screen.getByDisplayValue('Psalm 23:1')).toBeOnTheScreen();
});

test('a one-chapter book opens at once, and is there after a restart', async () => {
  const app = await openReader('John', 1);
  hold(1);
  await press(/Choose a book/);
  await press('Jude');
  expect(screen.queryByLabelText('Selected verses')).toBeNull();
  await app.restart('/bible');
  expect(verse(1)).toHaveTextContent(/Jude, the servant of Jesus Christ/);
});

test('the keyboard’s search key opens a typed reference', async () => {
  await openReader('John', 1);
  await press('Search the Bible');
  type('Reference or words', ' I Pet. 1:1–2');
  fireEvent(screen.getByLabelText('Reference or words'), 'submitEditing');
  await settle(1000);
  expect(screen.getByLabelText('Selected verses')).toHaveTextContent(/^1 Peter 1:1-2/);
});

test('the picker fills New Sermon with a tap, and leaves the reader’s place alone', async () => {
  await openReader('Psalms', 23, { url: '/sermon/new' });
  await press('Pick from the Bible');
  await press('Next chapter');
  tap(1);
  await press('Use Psalm 24:1');
  expect(screen.getByDisplayValue('Psalm 24:1')).toBeOnTheScreen();
  expect(useReader.getState().place.chapter).toBe(23);
});

test('Android’s back button clears a selection first', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openReader('Psalms', 23);
  listen.mockClear();
  hold(1);
  let handled;
  act(() => void (handled = listen.mock.calls.map(([, handler]) => handler())));
  const android = Platform.OS === 'android';
  expect(handled).toEqual(android ? [true] : []);
  expect(verse(1).props.accessibilityState.selected).toBe(!android);
  listen.mockRestore();
});

test('a stored place that does not exist gives way, and the other settings stay', async () => {
  const state = { place: { book: 'Jude', chapter: 2, verse: 1 }, fontSize: 24, themes: 'pink' };
  preferenceStorage().setItem('reader', { state, version: 0 });
  await useReader.persist.rehydrate();
  expect(useReader.getState()).toEqual({ ...useReader.getInitialState(), fontSize: 24 });
});

test.each([
  ['4-6', 2, '2-6'],
  ['4-6', 9, '4-9'],
  ['4-6', 4, '5-6'],
  ['4-6', 6, '4-5'],
  ['4-9', 6, '4-6'],
  ['4', 4, null],
])('in verses %s, a tap on %d leaves %s', (before, tapped, after) => {
  const range = (verses) => verses && passagesOf(`John 1:${verses}`)[0];
  expect(toggleVerse(range(before), tapped)).toEqual(range(after));
});

test.each([
  ['Malachi', 4, 1, { book: 'Matthew', chapter: 1 }],
  ['Proverbs', 1, -1, { book: 'Psalms', chapter: 150 }],
  ['Genesis', 1, -1, null],
  ['Revelation', 22, 1, null],
])('from %s %d, a turn of %d leads to %j', (book, chapter, step, expected) => {
  expect(adjacentChapter({ book, chapter }, step)).toEqual(expected);
});

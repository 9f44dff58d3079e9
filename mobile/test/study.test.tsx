import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { sampleSermon } from '../../test/support/sermons';
import { press, type } from './support/actions';
import { hold, openReader, verse } from './support/reader';
import { renderApp, settle } from './support/renderApp';

async function studyPsalm23(options?) {
  await openReader('Psalms', 23, options);
  hold(1);
  await press('Study');
  await settle(500);
}

test('a word shows its Hebrew, and Back returns to the verse', async () => {
  await studyPsalm23();
  await press(/^shepherd,/);
  expect(screen.getByText('Hebrew')).toBeOnTheScreen();
  expect(screen.getByText(/to tend a flock/)).toBeOnTheScreen();
  expect(screen.getByText('Found in 143 verses')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Words' })).toBeNull();
  await press('Back');
  expect(screen.getByRole('radio', { name: 'Words' })).toBeChecked();
});

test('a related passage opens in the reader, with a way back', async () => {
  await studyPsalm23();
  await press('Related', 'radio');
  await press('John 10:11');
  expect(screen.getByLabelText(/^John 10\. Choose/)).toBeOnTheScreen();
  await press('Back to Psalm 23:1');
  expect(verse(1)).toBeSelected();
});

test('the sheet reopens on the tab that a passage was followed from', async () => {
  await studyPsalm23();
  await press('Related', 'radio');
  await press('John 10:11');
  await press('Back to Psalm 23:1');
  await press('Study');
  expect(screen.getByRole('radio', { name: 'Related' })).toBeChecked();
});

const androidTest = Platform.OS === 'android' ? test : test.skip;

androidTest('Android’s back button returns from a related passage', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await studyPsalm23();
  await press('Related', 'radio');
  await press('John 10:11');

  const [, onBackPress] = addListener.mock.lastCall;
  act(() => void onBackPress());
  await settle(500);
  expect(screen.getByLabelText('Selected verses')).toHaveTextContent(/^Psalm 23:1/);
  addListener.mockRestore();
});

test('only written, undeleted sermons on the same verses count as preached', async () => {
  const sermons = [
    sampleSermon({ seed: 1, title: 'My Shepherd', passages: 'John 10:11; Psalm 23' }),
    sampleSermon({ seed: 2, title: 'The Valley', passages: 'Psalm 23:4' }),
    sampleSermon({ seed: 3, title: 'Discarded', passages: 'Psalm 23:1' }),
    { ...sampleSermon({ seed: 4, passages: 'Psalm 23:1' }), sections: [] },
  ];
  await studyPsalm23({
    changes: [...sermons, { type: 'sermon.delete', sermonId: sermons[2].sermonId }],
  });
  expect(screen.getByText('You have preached on this text')).toBeOnTheScreen();
  expect(screen.getByText('My Shepherd')).toBeOnTheScreen();
  expect(screen.queryByText(/^Show \d+ more/)).toBeNull();
});

test('a theme offers three passages, then the rest, and none once it is cleared', async () => {
  await renderApp({ url: '/sermon/new' });
  await press('Theme', 'radio');
  type('Sermon theme', 'worry');
  await settle(400);
  await settle(400);
  expect(screen.getAllByText('Care')).toHaveLength(3);
  await press('Show 3 more');
  expect(screen.getAllByText('Care')).toHaveLength(6);
  type('Sermon theme', '');
  await settle(400);
  await settle(400);
  expect(screen.queryByText('Suggested passages')).toBeNull();
});

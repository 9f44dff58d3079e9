import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { ScreenStackItem } from 'react-native-screens';
import { sampleSermon } from '../../test/support/sermons';
import { renderApp } from './support/renderApp';

const accountRoutes = readdirSync(`${__dirname}/../app`, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/\(auth\)|_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|index|\.tsx/g, '').replace(/\[\w+\]/, 'x')}`);

test.each(accountRoutes)('a visitor to %s reaches only Sign-in', async (url) => {
  await renderApp({ url, signedIn: false });
  expect(screen).toHavePathname('/sign-in');
});

/** Returns the strings outside any <Text>. A browser renders them; a phone reports an error. */
function findBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findBareStrings);
}

test.each([
  ...accountRoutes.map((url) => [url, true]),
  ['/sign-in', false],
  ['/forgot-password', false],
])('%s renders every string inside <Text>', async (url, signedIn) => {
  await renderApp({ url, signedIn, changes: [sampleSermon({ sermonId: 'x', words: 90 })] });
  expect(findBareStrings(screen.toJSON())).toEqual([]);
});

test('the back swipe is limited to the screen edge', async () => {
  await renderApp({ url: '/sermon/new' });
  expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
});

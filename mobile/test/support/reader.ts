import { fireEvent, screen } from 'expo-router/testing-library';
import { useReader } from '@/stores/reader';
import { renderApp, settle } from './renderApp';

export async function openReader(book, chapter, options = {}) {
  useReader.setState({ ...useReader.getInitialState(), place: { book, chapter, verse: 1 } });
  const app = await renderApp({ url: '/bible', ...options });
  await settle(500);
  return app;
}

export const verse = (number) =>
  screen.getByLabelText(new RegExp(`^${number} (?!.*Choose a book)`));

export const hold = (number) => fireEvent(verse(number), 'longPress');

export const tap = (number) => fireEvent.press(verse(number), { nativeEvent: { touches: [] } });

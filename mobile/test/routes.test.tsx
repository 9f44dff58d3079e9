import { readdirSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { renderApp } from './support/renderApp';

const accountRoutes = readdirSync(`${__dirname}/../app`, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/\(auth\)|_layout|\+not-found/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|index|\.tsx/g, '').replace(/\[\w+\]/, 'x')}`);

test.each(accountRoutes)('a visitor to %s reaches only Sign-in', async (url) => {
  await renderApp({ url, signedIn: false });
  expect(screen).toHavePathname('/sign-in');
});

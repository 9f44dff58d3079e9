import { onlineManager } from '@tanstack/react-query';
import { act, renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/hooks/useServices';
import { savedUser } from '@/services/account/savedUser';
import { ApiError } from '@/services/api';
import { createServices } from '@/services/createServices';
import { useSession } from '@/stores/session';
import { createFakeServer } from './fakeServer';
import { createMemoryAccounts, createMemoryTokens, newUser } from './memoryAccounts';
import { createMemorySync } from './memorySync';

const PASSWORD = 'a servant of Cenchrea';

/** Lets timers and promises run. The router's testing library fakes the timers. */
export const settle = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/**
 * Opens the real routes for a new account, on in-memory accounts and a fake server.
 * `changes` are on the server already, and `before` runs just before the first render.
 */
export async function renderApp({
  url = '/',
  signedIn = true,
  user: fields,
  changes = [],
  before,
} = {}) {
  const accounts = createMemoryAccounts();
  const tokens = createMemoryTokens();
  const server = createFakeServer();
  const user = accounts.add(newUser(fields), PASSWORD);
  const sync = createMemorySync(user);
  changes.forEach((change) => sync.apply(change));

  const libraries = new Map([[user.id, sync]]);
  server.on('POST /sync', (body, { token }) => {
    const caller = accounts.sessions.get(token);
    if (!caller) throw new ApiError(401, 'unauthorized', 'The session has ended.');
    if (!libraries.has(caller.id)) libraries.set(caller.id, createMemorySync(caller));
    return libraries.get(caller.id).sync(body);
  });

  const newServices = () =>
    createServices({ transport: server, tokens, createAccounts: () => accounts });
  let view;

  async function launch(initialUrl) {
    useSession.setState(useSession.getInitialState());
    const services = newServices();
    const wrapper = ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    );
    view = renderRouter(`${__dirname}/../../app`, { initialUrl, wrapper });
    await settle();
    await settle();
  }

  const app = {
    user,
    password: PASSWORD,
    accounts,
    tokens,
    server,
    sync,
    async setOnline(online) {
      server.reachable = online;
      act(() => onlineManager.setOnline(online));
      await settle();
    },
    /** Closes the app and opens it again on the same device. */
    async restart(initialUrl = '/') {
      view.unmount();
      await launch(initialUrl);
    },
  };

  onlineManager.setOnline(true);
  savedUser.clear();
  if (signedIn) await newServices().session.start(accounts.open(user));
  await before?.(app);
  await launch(url);
  return app;
}

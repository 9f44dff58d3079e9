import { screen } from 'expo-router/testing-library';
import { unreachable } from '@/services/api/ApiError';
import { clearExportedFiles, shareFile } from '@/services/files';
import { openStorage } from '@/services/storage/openStorage';
import { useAppearance } from '@/stores/appearance';
import { press, signInAs, type } from './support/actions';
import { newUser } from './support/memoryAccounts';
import { renderApp, settle } from './support/renderApp';

jest.mock('@/services/files', () => ({ shareFile: jest.fn(), clearExportedFiles: jest.fn() }));
beforeEach(() => clearExportedFiles.mockClear());

const sermon = (title) => ({
  type: 'sermon.create',
  sermonId: title,
  sourceType: 'topic',
  sourceText: title,
  occasion: 'sunday',
  targetLengthMin: 30,
  sections: [
    { id: `${title}-title`, kind: 'title', heading: '', body: title, editedByUser: true },
    { id: `${title}-point`, kind: 'point', heading: '', body: 'Words.', editedByUser: true },
  ],
});

const openSettings = () =>
  renderApp({ url: '/settings', changes: ['Faith', 'Hope', 'Charity', 'Joy'].map(sermon) });

async function storedFor({ id }) {
  const { values, rows } = openStorage(id);
  return [...values.getAllKeys(), ...(await rows.list(''))];
}

async function lengthenDefault() {
  await press(/Default length/);
  await press(/^Increase/);
  await press('Done');
  await settle(500);
}

test('the default length saves offline, and syncs later', async () => {
  const app = await openSettings();
  expect(screen.getByText(app.user.email)).toBeOnTheScreen();
  await app.setOnline(false);
  await lengthenDefault();
  expect(screen.getByRole('button', { name: /Default length/ })).toHaveTextContent(/35 min/);
  expect(screen.getByRole('button', { name: /Delete account/ })).toBeDisabled();
  await app.setOnline(true);
  expect(app.sync.user.defaultLengthMin).toBe(35);
});

test('appearance can be chosen, and the data is credited', async () => {
  await openSettings();
  await press(/Appearance/);
  await press('Dark', 'radio');
  expect(useAppearance.getState().appearance).toBe('dark');
  await press('Close');
  await press('Credits');
  expect(screen.getByText(/Orville J\. Nave/)).toBeOnTheScreen();
});

test('My preaching takes three samples, and keeps what was typed just before leaving', async () => {
  const { sync } = await openSettings();
  await press(/My preaching/);
  for (const title of [/Faith/, /Hope/, /Joy/]) {
    await press('Add a sample');
    await press(title);
    await settle(500);
  }
  expect(screen.queryByRole('button', { name: 'Add a sample' })).toBeNull();
  await press('Remove Hope');
  type('Tradition and convictions', '✝'.repeat(2001));
  await press('Back');
  await press('Keep editing');
  type('Tradition and convictions', '✝'.repeat(2000));
  type('Style', 'Short sentences.');
  await press('Back');
  await settle(300);
  expect(sync.user.preaching).toMatchObject({
    convictions: '✝'.repeat(2000),
    style: 'Short sentences.',
  });
  expect(sync.user.preaching.sampleSermonIds.toSorted()).toEqual(['Faith', 'Joy']);
});

test('Download my data opens the share sheet', async () => {
  const { user } = await openSettings();
  await press('Download my data');
  const [{ name, content }] = shareFile.mock.lastCall;
  expect(name).toMatch(/^Tertius data [\d-]{10}\.json$/);
  expect(Buffer.from(content).toString()).toContain(user.email);
});

test('signing out ends the session and leaves nothing on the device', async () => {
  const { user, accounts, tokens } = await openSettings();
  expect(await storedFor(user)).not.toEqual([]);
  await press('Sign out');
  await settle(3000);
  expect(screen).toHavePathname('/sign-in');
  expect(screen.queryByRole('alert')).toBeNull();
  expect([await storedFor(user), await tokens.read(), accounts.sessions.size]).toEqual([
    [],
    null,
    0,
  ]);
  expect(clearExportedFiles).toHaveBeenCalled();
});

test('signing out warns of unsynced work, and Stay keeps it', async () => {
  const app = await openSettings();
  await app.setOnline(false);
  await press('Sign out');
  expect(screen.getByText('Sign out while offline?')).toBeOnTheScreen();
  await press('Stay');

  await lengthenDefault();
  await press('Sign out');
  await press('Stay');
  await press('Sign out');
  expect(screen.getByText(/1 change on this device hasn’t synced/)).toBeOnTheScreen();
  await press('Sign out anyway');
  expect(await storedFor(app.user)).toEqual([]);
});

test('after a 401, unsynced work waits for its own account and is not sent by another', async () => {
  const app = await openSettings();
  await app.setOnline(false);
  await lengthenDefault();
  app.accounts.sessions.clear();
  await app.setOnline(true);
  expect(screen.getByText('Sign-in failed: check your details.')).toBeOnTheScreen();

  app.server.calls.length = 0;
  app.accounts.add(newUser({ email: 'simeon@example.org' }), 'depart in peace');
  await signInAs('simeon@example.org', 'depart in peace');
  await app.restart('/settings');
  expect(screen.getByText('30 min')).toBeOnTheScreen();
  await press('Sign out');
  expect(app.server.callsTo('/sync').flatMap(({ body }) => body.changes)).toEqual([]);

  await signInAs(app.user.email, app.password);
  expect(app.sync.user.defaultLengthMin).toBe(35);
});

test('deleting the account takes the word DELETE, and wipes only once the server has agreed', async () => {
  const { user, accounts } = await openSettings();
  await press('Delete account');
  type('Type DELETE to confirm', 'DELET');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();

  type('Type DELETE to confirm', 'DELETE ');
  accounts.deleteAccount.mockRejectedValueOnce(unreachable());
  await press('Delete');
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(await storedFor(user)).not.toEqual([]);

  await press('Delete');
  expect(screen.getByText('This account has been deleted.')).toBeOnTheScreen();
  expect(await storedFor(user)).toEqual([]);
});

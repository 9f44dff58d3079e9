import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, RefreshControl } from 'react-native';
import { sampleSermon } from '../../test/support/sermons';
import { renderApp, settle } from './support/renderApp';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(500);
  await settle();
}

async function search(query) {
  fireEvent.changeText(screen.getByLabelText('Search sermons'), query);
  await settle(300);
  await settle();
}

const harvest = () => sampleSermon({ title: 'Harvest', occasion: 'youth', targetLengthMin: 20 });

test('a new account is invited to start its first sermon', async () => {
  await renderApp();
  expect(await screen.findByText('No sermons yet — start your first one')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Sermons' })).toBeSelected();
});

test('a failed first sync can be retried', async () => {
  const app = await renderApp({
    changes: [harvest()],
    before: ({ server }) => {
      server.reachable = false;
    },
  });
  app.server.reachable = true;
  await press('Retry');
  expect(screen.getByText('Harvest')).toBeOnTheScreen();
});

test('a card shows the sermon, and opens its draft', async () => {
  const sermon = harvest();
  await renderApp({ changes: [sermon] });
  await screen.findByText('Youth group · 20 min');
  expect(screen.getByRole('button', { name: /Updated today/ })).toHaveTextContent(
    /^Harvest.*Ready$/,
  );
  await press(/Updated today/);
  expect(screen).toHavePathname(`/sermon/${sermon.sermonId}/edit`);
});

test('deleting needs a yes, and the back button is a no', async () => {
  const app = await renderApp({ changes: [harvest()] });
  await screen.findByText('Harvest');
  await app.setOnline(false);
  await press('Actions for Harvest');
  await press('Delete');
  expect(screen.getByText('Delete this sermon?')).toBeOnTheScreen();
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByText('Delete this sermon?')).toBeNull();

  await press('Actions for Harvest');
  await press('Delete');
  await press('Delete');
  expect(screen.queryByText('Harvest')).toBeNull();

  await press('Recently deleted', 'radio');
  await press('Restore Harvest');
  await press('All', 'radio');
  expect(screen.getByText('Harvest')).toBeOnTheScreen();
});

test('an archived sermon leaves the list, but a search still finds it', async () => {
  await renderApp({ changes: [harvest()] });
  await screen.findByText('Harvest');
  await press('Actions for Harvest');
  await press('Archive');
  expect(screen.queryByText('Harvest')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Search sermons'), 'harvst');
  expect(await screen.findByText('Harvest')).toBeOnTheScreen();
});

test('pulling down fetches what another device wrote, and says when it cannot', async () => {
  const app = await renderApp();
  const pull = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  app.sync.apply(harvest());
  pull();
  expect(await screen.findByText('Harvest')).toBeOnTheScreen();

  await app.setOnline(false);
  pull();
  expect(await screen.findByText(/Couldn’t sync just now/)).toBeOnTheScreen();
});

test('matches by text stay mounted while the query grows', async () => {
  const sections = [{}, { body: 'Beside still waters.' }];
  await renderApp({ changes: [sampleSermon({ title: 'Harvest', sections })] });
  await search('still');
  const title = screen.getByText('Harvest');
  await search('still waters');
  expect(title).toBeOnTheScreen();
});

import { LIMITS } from '@tertius/core/schemas';
import { formatReferences, readStartingPassage } from '@tertius/core/scripture';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { notesFromStudy } from '@/lib/sermons/studyNotes';
import { Outbox } from '@/services/library/Outbox';
import { BriefBackup } from '@/services/library/BriefBackup';
import { openStorage } from '@/services/storage/openStorage';
import { mockAppState } from './support/appState';
import { renderApp, settle } from './support/renderApp';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
  await settle(3000);
}

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle(400);
}

async function openForm(options) {
  const app = await renderApp(options);
  act(() => router.push('/sermon/new'));
  await settle();
  return { ...app, saved: () => [...app.sync.sermons.values()] };
}

test('the form offers every occasion and starts at the default length', async () => {
  await openForm({ user: { defaultLengthMin: 45 } });
  expect(within(screen.getByLabelText('Occasion')).getAllByRole('radio')).toHaveLength(12);
  expect(screen.getByText('45 min')).toBeOnTheScreen();
});

test('missing and overlong text is refused beside its field, and kept', async () => {
  const app = await openForm();
  await type('Audience note (optional)', 'a'.repeat(201));
  await press('Start');
  expect(screen.getByText('Give a passage, such as John 3:16.')).toBeOnTheScreen();
  expect(screen.getByText('Keep this to 200 characters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(201))).toBeOnTheScreen();
  expect(app.saved()).toEqual([]);
});

test('Start, pressed twice, makes one sermon and asks for one draft', async () => {
  const app = await openForm();
  app.server.on('POST /ai/sermon', () => undefined);
  await press('Theme', 'radio');
  await type('Sermon theme', '🕊'.repeat(300));
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await press('Start');
  expect(app.saved()).toMatchObject([{ sermon: { sourceType: 'theme', status: 'drafting' } }]);
  expect(app.server.streams).toHaveLength(1);
});

test('"Write it myself" opens the editor with no AI request', async () => {
  const app = await openForm();
  await type('Scripture passage', 'ps 23');
  await press('Write it myself');
  const [{ sermon, sections }] = app.saved();
  expect(screen).toHavePathname(`/sermon/${sermon.id}/edit`);
  expect(sermon.passages).toBe('Psalm 23');
  expect(sections.map(({ kind }) => kind)).toEqual([
    'title',
    'introduction',
    'point',
    'conclusion',
  ]);
  expect(app.server.streams).toEqual([]);
});

test('a failed save is shown, and Start works again', async () => {
  const app = await openForm();
  await type('Scripture passage', 'Luke 15');
  jest.spyOn(Outbox.prototype, 'add').mockImplementationOnce(() => {
    throw new Error('The disk is full.');
  });
  await press('Write it myself');
  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  await press('Write it myself');
  expect(app.saved()).toHaveLength(1);
});

test('going back asks only once something is typed', async () => {
  await openForm();
  await press('Back');
  expect(screen).toHavePathname('/');

  act(() => router.push('/sermon/new'));
  await type('Scripture passage', 'Luke 15');
  act(() => router.back());
  await press('Keep editing');
  expect(screen.getByDisplayValue('Luke 15')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  expect(screen).toHavePathname('/');
});

describe('the form backup', () => {
  const FUNERAL = {
    sourceType: 'theme',
    sourceText: 'Rest',
    occasion: 'funeral',
    targetLengthMin: 15,
    audienceNote: '',
    notes: 'Mabel kept bees.',
  };
  const openBackup = ({ user }) => new BriefBackup(openStorage(user.id).values);
  const seedBackup = (app) => openBackup(app).write(FUNERAL);

  test('is written on each change, so it survives a power loss', async () => {
    const app = await openForm();
    await type('Audience note (optional)', 'Her');
    await type('Audience note (optional)', 'Her grandchildren');
    expect(openBackup(app).read()).toMatchObject({ audienceNote: 'Her grandchildren' });
  });

  test('is kept when a 401 closes the form', async () => {
    const emitAppState = mockAppState();
    const app = await openForm();
    await type('Audience note (optional)', 'Her grandchildren');
    app.accounts.sessions.clear();
    emitAppState('background');
    await settle();
    expect(screen).toHavePathname('/sign-in');
    expect(openBackup(app).read()).toMatchObject({ audienceNote: 'Her grandchildren' });
  });

  test('fills the form after a relaunch', async () => {
    const app = await openForm({ before: seedBackup });
    expect(screen.getByText(FUNERAL.notes)).toBeOnTheScreen();
    await press('Write it myself');
    expect(app.saved()[0].sermon).toMatchObject({ occasion: 'funeral', notes: FUNERAL.notes });
  });

  test('is not applied to a sermon started from another passage', async () => {
    await renderApp({ url: '/sermon/new?passage=Luke 15', before: seedBackup });
    expect(screen.getByDisplayValue('Luke 15')).toBeOnTheScreen();
    expect(screen.queryByText(FUNERAL.notes)).toBeNull();
  });

  test('is cleared when the sermon is created', async () => {
    const app = await openForm({ before: seedBackup });
    await press('Write it myself');
    expect(openBackup(app).read()).toBeUndefined();
  });

  test('is cleared when the form is discarded', async () => {
    const app = await openForm({ before: seedBackup });
    await press('Back');
    await press('Discard');
    expect(openBackup(app).read()).toBeUndefined();
  });
});

test.each([
  ['ROM 8:28 – 39', 'Romans 8:28-39'],
  ['Romans 8:28, on suffering', 'Romans 8:28'],
  ['The prodigal son in Luke 15:11-32', 'Luke 15:11-32'],
  ['Matthew 4:1-11 (40 days)', 'Matthew 4:1-11'],
  ['Hope in Romans 8:99', 'Romans 8 has 39 verses'],
])('the starting passage %j', (typed, expected) => {
  const read = readStartingPassage(typed);
  expect(read.ok ? formatReferences(read.references) : read.message).toBe(expected);
});

test('notes take the answered questions, and the latest where not all fit', () => {
  const exchange = (question, content, status = 'done') => [
    { role: 'user', status: 'done', content: question },
    { role: 'assistant', status, content },
  ];
  const messages = [
    ...exchange('What?', 'a'.repeat(LIMITS.notes)),
    ...exchange('Who?', 'Paul.'),
    ...exchange('When?', 'Abo', 'stopped'),
    ...exchange('Where?', 'Corinth.'),
  ];
  expect(notesFromStudy(messages)).toBe('Q: Who?\nA: Paul.\n\nQ: Where?\nA: Corinth.');
});

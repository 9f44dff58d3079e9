import { LIMITS } from '@tertius/core/schemas';
import { formatReferences } from '@tertius/core/scripture';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { readStartingPassage } from '@/lib/sermons/startingPassage';
import { notesFromStudy } from '@/lib/sermons/studyNotes';
import { Outbox } from '@/services/library/Outbox';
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

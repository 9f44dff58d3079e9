import { MIME_TYPES } from '@tertius/core/export';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { clearExportedFiles } from '@/services/files';
import { Outbox } from '@/services/library/Outbox';
import { press, type } from './support/actions';
import { renderApp, settle } from './support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));

const SERVER_FILE = Uint8Array.of(37, 80, 68, 70, 255, 0);
const section = (id, kind, body) => ({ id, kind, heading: '', body, editedByUser: false });
const TITLE = section('title', 'title', 'John 3:16 / "Hope"?');

async function openExport({
  sections = [TITLE, section('one', 'point', 'He *gave*.')],
  typing,
} = {}) {
  const brief = {
    sourceType: 'theme',
    sourceText: 'Hope',
    occasion: 'sunday',
    targetLengthMin: 15,
  };
  const app = await renderApp({
    url: '/sermon/hope/edit',
    changes: [{ type: 'sermon.create', sermonId: 'hope', ...brief, sections }],
  });
  app.server.on('POST /export', () => SERVER_FILE);
  if (typing) type('Point text', typing);
  await press('Export');
  return app;
}

async function deviceRecords(app) {
  await settle(5000);
  return app.sync.changes.filter((change) => change.type === 'export.record');
}

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => jest.clearAllMocks());

describe('export', () => {
  test('an outline PDF opens in the share sheet, on the region’s paper', async () => {
    const app = await openExport();
    fireEvent.press(screen.getByRole('radio', { name: 'Outline with notes' }));
    const row = screen.getByRole('button', { name: 'PDF' });
    fireEvent.press(row);
    fireEvent.press(row);
    await settle();

    expect(app.server.callsTo('/export')).toMatchObject([
      { body: { format: 'pdf', content: 'outline', paper: 'a4' } },
    ]);
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/John%203\.16%20Hope%20\(outline\)\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    expect(await sharedFile().bytes()).toEqual(SERVER_FILE);
    expect(await deviceRecords(app)).toEqual([]);

    clearExportedFiles();
    expect(sharedFile().exists).toBe(false);
  });

  test('the server has the last keystroke before it builds a Word file', async () => {
    const app = await openExport({ typing: 'Just typed' });
    app.server.on('POST /export', () =>
      new TextEncoder().encode(app.sync.sermons.get('hope').sections[1].body),
    );
    await press('Word (.docx)');
    expect(await sharedFile().text()).toBe('Just typed');
    expect(shareAsync.mock.lastCall[1].mimeType).toBe(MIME_TYPES.docx);
  });

  test('offline, Share sends a text file and is recorded later, while PDF and Word wait', async () => {
    const app = await openExport({ typing: 'Just *typed*' });
    await app.setOnline(false);
    expect(
      screen.getAllByRole('button', { name: /needs a connection/, disabled: true }),
    ).toHaveLength(2);
    await press('Share');
    expect(await sharedFile().text()).toContain('Just typed');

    await app.setOnline(true);
    expect(await deviceRecords(app)).toMatchObject([{ format: 'share', content: 'full' }]);
  });

  test('Copy says "Copied" only when the clipboard took the text', async () => {
    const app = await openExport();
    setStringAsync.mockResolvedValueOnce(false);
    await press('Copy to clipboard');
    expect(screen.getByText(/Couldn’t copy/)).toBeOnTheScreen();

    await press('Copy to clipboard');
    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('He gave.'));
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    expect(await deviceRecords(app)).toMatchObject([{ format: 'clipboard' }]);
  });

  test('Copy succeeds on a full disk', async () => {
    await openExport();
    jest.spyOn(Outbox.prototype, 'add').mockImplementationOnce(() => {
      throw new Error('The disk is full.');
    });
    await press('Copy to clipboard');
    expect(screen.queryByText(/Couldn’t copy/)).toBeNull();
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('when the server cannot be reached, plain text is offered', async () => {
    const app = await openExport();
    app.server.reachable = false;
    await press('PDF');
    expect(shareAsync).not.toHaveBeenCalled();
    await press('Export plain text instead');
    expect(await sharedFile().text()).toContain('He gave.');
  });

  test('the sheet warns when typed text could not be saved', async () => {
    await openExport({ typing: 'grace '.repeat(17_000) });
    expect(screen.getByText(/won’t be in the export/)).toBeOnTheScreen();
  });

  test('an empty sermon has nothing to export', async () => {
    const app = await openExport({ sections: [TITLE] });
    await press('PDF');
    expect(screen.getByText('Nothing to export yet.')).toBeOnTheScreen();
    expect(app.server.callsTo('/export')).toEqual([]);
  });
});

describe('import', () => {
  async function choose(name, content) {
    const copy = new File(Paths.cache, 'picked');
    copy.create({ overwrite: true });
    copy.write(content);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
    await press('Import a sermon');
    await press('Choose a file');
    await settle(500);
    return copy;
  }

  test('a text file opens in the editor offline, and the picker’s copy is removed', async () => {
    const app = await renderApp();
    await app.setOnline(false);
    const copy = await choose('Good_Friday.txt', '\uFEFFIt is finished.\r\n\r\nZoë wept.\r\n');
    expect(screen.getByDisplayValue('Good Friday')).toBeOnTheScreen();
    expect(screen.getByLabelText('Introduction text')).toHaveTextContent(
      'It is finished. Zoë wept.',
    );
    expect(copy.exists).toBe(false);
  });

  test('a Word file is read by the server and becomes a ready sermon', async () => {
    const app = await renderApp();
    app.server.on('POST /import/word', (bytes) => ({
      manuscript: `# Risen\n\nOf ${bytes.length} bytes.`,
    }));
    await choose('Easter.docx', 'PK\x03\x04');
    await settle(5000);
    expect([...app.sync.sermons.values()]).toMatchObject([
      {
        sermon: { title: 'Risen', status: 'ready' },
        sections: [{}, { body: 'Of 4 bytes.', editedByUser: true }],
      },
    ]);
  });

  test.each([
    ['Easter.pdf', '%PDF-1.7', /A PDF can’t be imported/],
    ['Easter.txt', Uint8Array.of(90, 111, 0xeb, 32), /isn’t UTF-8/],
    ['Easter.docx', 'PK\x03\x04', /can’t be reached/],
  ])('offline, %s is refused with the cause', async (name, content, cause) => {
    const app = await renderApp();
    await app.setOnline(false);
    await choose(name, content);
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  test('dismissing the picker leaves the sheet as it was', async () => {
    await renderApp();
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await press('Import a sermon');
    await press('Choose a file');
    expect(screen.queryByText(/Couldn’t/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a file', busy: false })).toBeOnTheScreen();
  });
});

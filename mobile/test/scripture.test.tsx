import { QueryClient, QueryClientProvider, onlineManager } from '@tanstack/react-query';
import { checkQuotations, passagesOf } from '@tertius/core/scripture';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { PassageText } from '@/components/scripture/PassageText';
import { Prose } from '@/components/scripture/Prose';
import { QuotationMarkers } from '@/components/scripture/QuotationMarkers';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@tertius/core/scripture', () => {
  const real = jest.requireActual('@tertius/core/scripture');
  return { ...real, checkQuotations: jest.fn(real.checkQuotations) };
});
jest.useFakeTimers();

const settle = (ms = 600) => act(() => jest.advanceTimersByTimeAsync(ms));
const link = (name) => screen.queryByRole('link', { name });
const button = (name) => screen.queryByRole('button', { name });

async function press(element) {
  fireEvent.press(element);
  await settle();
  await settle();
}

/** Renders with no connection, which none of this may need. */
async function show(element) {
  onlineManager.setOnline(false);
  checkQuotations.mockClear();
  const client = new QueryClient();
  render(element, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await settle();
}

function Editable({ as: Component, initial, onMend }) {
  const [text, setText] = useState(initial);
  return (
    <Component
      text={text}
      onMend={(mended) => {
        onMend(mended);
        setText(mended);
      }}
    />
  );
}

test('a sound reference opens its text, which can be copied', async () => {
  await show(<Prose text="He said, “I shall not want” (Ps. 23:1)." />);
  expect(link(/^Verify/)).toBeNull();

  await press(link('Ps. 23:1'));
  expect(screen.getByText('The LORD is my shepherd; I shall not want.')).toBeOnTheScreen();
  await press(button('Copy with citation'));
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
    '“The LORD is my shepherd; I shall not want.” (Psalm 23:1, KJV)',
  );
});

test('a marker mends its own quotation and leaves the rest of the text alone', async () => {
  const onMend = jest.fn();
  const text =
    'First, “Jesus cried” (John 11:35).\n\nThen:\n\n> “Thou shalt steal.” (Exodus 20:15)\n\nAmen.';
  await show(<Editable as={Prose} initial={text} onMend={onMend} />);

  await press(link('Verify Exodus 20:15'));
  expect(screen.getByText('not')).toBeOnTheScreen();
  await press(button('Use KJV wording'));
  expect(onMend.mock.calls).toEqual([[text.replace('shalt', 'shalt not')]]);
  expect(link('Verify Exodus 20:15')).toBeNull();
  expect(link('Verify John 11:35')).toBeOnTheScreen();
});

test('a chip under a field offers the verse that the words come from', async () => {
  const onMend = jest.fn();
  await show(
    <Editable
      as={QuotationMarkers}
      initial="“we are counted as sheep for the slaughter” (Romans 8:36)"
      onMend={onMend}
    />,
  );

  await press(button('Verify Romans 8:36'));
  await press(button('Change reference to Psalm 44:22'));
  expect(onMend).toHaveBeenCalledWith('“we are counted as sheep for the slaughter” (Psalm 44:22)');
  expect(button(/^Verify/)).toBeNull();
});

test('a mend never overwrites text that changed while its sheet was open', async () => {
  const onMend = jest.fn();
  await show(<Prose text="“Jesus cried” (John 11:35)" onMend={onMend} />);
  await press(link(/^Verify/));
  screen.rerender(<Prose text="New words. “Jesus cried” (John 11:35)" onMend={onMend} />);
  await press(button('Use KJV wording'));
  expect(onMend).not.toHaveBeenCalled();
});

test('text that cannot be edited explains its marker and offers no mend', async () => {
  await show(<Prose text="So “we are more than conquerors” (v. 40)." passages="Romans 8" />);
  await press(link('Verify v. 40'));
  expect(
    screen.getByText('Romans 8 has 39 verses. These are the words of Romans 8:37.'),
  ).toBeOnTheScreen();
  expect(button(/Change reference|Use KJV/)).toBeNull();
});

test('a marker in text that cannot be edited offers to copy the KJV wording', async () => {
  await show(<Prose text="“Thou shalt steal.” (Exodus 20:15)" />);
  await press(link('Verify Exodus 20:15'));
  await press(button('Copy Exodus 20:15'));
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(
    '“Thou shalt not steal.” (Exodus 20:15, KJV)',
  );
});

test.each([
  [8, '1\u00a0John\u00a04:8'],
  [40, '1 John 4:8'],
])('at font size %d, a reference is spaced as %j', async (fontSize, expected) => {
  await show(<Prose text="See 1 John 4:8." fontSize={fontSize} />);
  expect(link('1 John 4:8').props.children).toBe(expected);
});

test('a stream checks each paragraph once, and never half of one', async () => {
  const paragraphs = [
    'One, “Jesus cried” (John 11:35).\n\n',
    'Two, “God is love” (1 John 4:16).\n\n',
    'See Jude 99.',
  ];
  const text = paragraphs.join('');
  await show(<Prose text="" streaming />);
  for (let end = 1; end <= text.length; end++) {
    screen.rerender(<Prose text={text.slice(0, end)} streaming />);
    await settle(10);
  }
  const checked = () => checkQuotations.mock.calls.map(([run]) => run).filter(Boolean);
  expect(checked()).toEqual(paragraphs.slice(0, 2));
  expect(screen.getAllByRole('link', { name: /^Verify/ })).toHaveLength(1);

  screen.rerender(<Prose text={text} />);
  await settle();
  expect(checked()).toEqual(paragraphs);
  expect(link('Verify Jude 99')).toBeOnTheScreen();
});

test('text that could not be checked says so, until a retry checks it', async () => {
  checkQuotations.mockRejectedValueOnce(new Error('The book did not load'));
  await show(<Prose text="“Jesus cried” (John 11:35)" />);
  await press(button(/not checked/));
  expect(link('Verify John 11:35')).toBeOnTheScreen();
  expect(button(/not checked/)).toBeNull();
});

test('a long passage shows its first verses, and the rest on request', async () => {
  await show(<PassageText references={passagesOf('Psalm 23')} maxVerses={2} />);
  expect(screen.queryByText(/goodness and mercy/)).toBeNull();
  await press(button('Show 4 more verses'));
  expect(screen.getByText(/goodness and mercy/)).toBeOnTheScreen();
});

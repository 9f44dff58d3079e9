import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { AccessibilityInfo, Appearance, Modal, Platform, TextInput } from 'react-native';
import { CrashScreen } from '@/components/app/CrashScreen';
import { InterfaceProvider } from '@/components/app/InterfaceProvider';
import { Field, LengthSlider, MenuSheet, Problem, Sheet, Text, ToastHost } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { toast } from '@/lib/toast';
import { useAppearance } from '@/stores/appearance';

jest.useFakeTimers();

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const pressSystemBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

test('the system back button closes a sheet, or turns back one of its pages', () => {
  const [onClose, onBack] = [jest.fn(), jest.fn()];
  render(<Sheet open title="Books" onClose={onClose} onBack={onBack} />);
  pressSystemBack();
  expect(onBack).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();

  screen.rerender(<Sheet open title="Books" onClose={onClose} />);
  pressSystemBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an input that took focus as its sheet opened is focused again on Android only', () => {
  render(<Sheet open title="Search" onClose={jest.fn()} />);
  const input = {};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
  const focusTextInput = jest.spyOn(TextInput.State, 'focusTextInput').mockReturnValueOnce();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(focusTextInput.mock.calls).toEqual(Platform.OS === 'android' ? [[input]] : []);
});

test('a menu runs its item once, after it has left the screen', async () => {
  const onPress = jest.fn();
  function Menu() {
    const [open, setOpen] = useState(true);
    return (
      <MenuSheet
        open={open}
        title="Actions"
        items={[{ label: 'Copy', icon: Copy, onPress }]}
        onClose={() => setOpen(false)}
      />
    );
  }
  render(<Menu />);
  fireEvent.press(screen.getByText('Copy'));
  fireEvent.press(screen.getByText('Copy'));
  expect(onPress).not.toHaveBeenCalled();
  await wait(500);
  expect(screen.queryByText('Actions')).toBeNull();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a toast outlives the sheet that raised it', async () => {
  const page = (open) => (
    <>
      <ToastHost />
      <Sheet open={open} title="Export" onClose={jest.fn()} />
    </>
  );
  render(page(true));
  act(() => toast.success('Copied'));
  screen.rerender(page(false));
  await wait(500);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await wait(3000);
  expect(screen.queryByText('Copied')).toBeNull();
});

test('a field counts characters as the server does', () => {
  render(<Field label="Theme" limit={300} value="Joy 🎄" />);
  expect(screen.getByText('5 / 300')).toBeOnTheScreen();
});

test.each([
  ['Check the address.', <Field label="E-mail" error="Check the address." />],
  ['Sign-in failed.', <Problem message="Sign-in failed." />],
])('a screen reader announces the error %j', (message, element) => {
  render(element);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(message);
});

test('the length moves in steps of five and stops at an hour', () => {
  const onChange = jest.fn();
  render(<LengthSlider label="Length" value={60} onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Increase length'));
  fireEvent.press(screen.getByLabelText('Decrease length'));
  expect(onChange.mock.calls).toEqual([[55]]);
});

test('a chosen appearance reaches the screens and the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const ThemeName = () => <Text>{useTheme()}</Text>;
  render(<ThemeName />, { wrapper: InterfaceProvider });
  act(() => useAppearance.getState().setAppearance('dark'));
  expect(screen.getByText('dark')).toBeOnTheScreen();
  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

test('a crash shows a way to carry on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Page() {
    if (broken) throw new Error('Broken');
    return <Text>Recovered</Text>;
  }
  renderRouter({ index: { default: Page, ErrorBoundary: CrashScreen } });
  expect(screen.getByText('Tertius hit a problem')).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

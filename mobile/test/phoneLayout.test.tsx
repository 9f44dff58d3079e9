import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';
import { Dimensions, ScrollView } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { ConfirmDialog, Field, Sheet, ToastHost } from '@/components/ui';
import { useWideLayout } from '@/hooks/useWideLayout';

jest.useFakeTimers();

const PORTRAIT_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };
const HANDLE_HEIGHT = 24;

const setWindowSize = (width, height) =>
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });

const findViewWithStyle = (property) =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.style?.[property])[0];

function renderSheet(insets, props) {
  render(
    <SafeAreaInsetsContext value={insets}>
      <OfflineBanner>
        <Sheet open title="Import" onClose={jest.fn()} {...props} />
      </OfflineBanner>
    </SafeAreaInsetsContext>,
  );
}

test.each([
  ['online', true],
  ['offline', false],
])(
  'a sheet may fill the space between the keyboard and the status bar when %s',
  (_name, online) => {
    const availableHeight = 500;
    setWindowSize(390, 844);
    onlineManager.setOnline(online);
    renderSheet(PORTRAIT_INSETS);
    fireEvent(findViewWithStyle('maxWidth'), 'layout', {
      nativeEvent: { layout: { height: availableHeight } },
    });
    expect(findViewWithStyle('maxHeight')).toHaveStyle({
      maxHeight: availableHeight - PORTRAIT_INSETS.top - HANDLE_HEIGHT,
    });
  },
);

test('a wide sheet stays inside the side insets in landscape', () => {
  setWindowSize(844, 390);
  renderSheet(LANDSCAPE_INSETS, { wide: true });
  expect(findViewWithStyle('maxWidth')).toHaveStyle({ maxWidth: 750 });
});

test('a dialog scrolls to its input when the keyboard opens', () => {
  render(
    <ConfirmDialog open title="Delete?" confirmLabel="Delete" onClose={jest.fn()}>
      <Field label="Type DELETE" />
    </ConfirmDialog>,
  );
  const listeners = Object.fromEntries(KeyboardEvents.addListener.mock.calls);
  act(() => listeners.keyboardDidShow());
  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a toast appears above the keyboard', () => {
  const keyboard = { isVisible: true, height: 300 };
  useKeyboardState.mockImplementationOnce((selector) => selector(keyboard));
  render(<ToastHost />);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(keyboard.height);
});

test.each([
  ['a large phone in landscape', 932, 430, false],
  ['a tablet in landscape', 1180, 820, true],
])('the wide layout on %s (%i × %i) is %s', (_name, width, height, expected) => {
  setWindowSize(width, height);
  expect(renderHook(useWideLayout).result.current).toBe(expected);
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Tappable, Text, ThemeScope } from '@/components/ui';
import { sampleSermon } from '../../test/support/sermons';
import { enableNativeStyles } from './support/nativeStyles';
import { renderApp, settle } from './support/renderApp';

enableNativeStyles();

test.each([
  ['light', 'rgba(17, 24, 39, 1)'],
  ['dark', 'rgba(245, 245, 245, 1)'],
])('classes become native styles in the %s theme', (theme, color) => {
  render(
    <ThemeScope theme={theme}>
      <Text variant="scripture">Grace</Text>
    </ThemeScope>,
  );
  expect(screen.getByText('Grace')).toHaveStyle({
    color,
    fontFamily: 'Lora_400Regular',
    fontSize: 18,
    lineHeight: 29,
  });
});

test('a pressed control fades', () => {
  render(<Tappable />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.7);
});

// Android falls back to the system font when a single-face family is given a weight.
test.each([
  '/',
  '/bible',
  '/account/credits',
  '/passage/John 3:16',
  '/sermon/new?passage=John 3:16',
  '/sermon/harvest/edit',
  '/sermon/harvest/outline',
  '/sermon/harvest/preach',
])('%s sets no fontWeight on a bundled font', async (url) => {
  await renderApp({ url, changes: [sampleSermon({ sermonId: 'harvest', words: 90 })] });
  await settle(1000);
  const bundledFontStyles = screen.UNSAFE_root.findAll(
    ({ type }) => type === 'Text' || type === 'TextInput',
  )
    .map(({ props }) => StyleSheet.flatten(props.style))
    .filter((style) => style?.fontFamily);
  expect(bundledFontStyles).not.toHaveLength(0);
  expect(bundledFontStyles.filter(({ fontWeight }) => fontWeight)).toEqual([]);
});

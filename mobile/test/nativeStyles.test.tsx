import { readFileSync } from 'node:fs';
import { render, screen } from 'nativewind/test';
import { Text, ThemeScope } from '@/components/ui';
import tailwind from '../tailwind.config';

// NativeWind's test helper imports a Tailwind plugin that the app does not use.
jest.mock('@tailwindcss/container-queries', () => () => undefined, { virtual: true });

test.each([
  ['light', 'rgba(17, 24, 39, 1)', 'rgba(243, 244, 246, 0.5)'],
  ['dark', 'rgba(245, 245, 245, 1)', 'rgba(36, 39, 46, 0.5)'],
])('classes become native styles in the %s theme', async (theme, color, backgroundColor) => {
  await render(
    <ThemeScope theme={theme}>
      <Text className="bg-fill/50 font-serif leading-[29px] text-ink">Grace</Text>
    </ThemeScope>,
    { config: { theme: tailwind.theme }, css: readFileSync(`${__dirname}/../global.css`, 'utf8') },
  );
  expect(screen.getByText('Grace')).toHaveStyle({
    color,
    backgroundColor,
    fontFamily: 'Lora_400Regular',
    lineHeight: 29,
  });
});

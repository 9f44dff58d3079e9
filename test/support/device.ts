import { AxeBuilder } from '@axe-core/playwright';
import type { Browser, BrowserContextOptions } from '@playwright/test';

const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  laptop: { width: 1366, height: 820 },
};

/** How long any one step may take. Generous, because tests share a busy machine. */
export const PATIENCE_MS = 30_000;

export interface DeviceOptions extends BrowserContextOptions {
  size?: keyof typeof SIZES;
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** One browser profile with its own storage, as a second phone or a laptop would have. */
export async function openDevice(browser: Browser, { size = 'phone', ...options }: DeviceOptions) {
  const context = await browser.newContext({
    viewport: SIZES[size],
    locale: 'en-US',
    reducedMotion: 'reduce',
    // The worker downloads the whole Bible, which only the tests of offline reloading need.
    serviceWorkers: 'block',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);

  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
  context.on('console', (message) => {
    // Chromium itself logs each refused or offline request, and tests cause those on purpose.
    const fromNetwork = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !fromNetwork) errors.push(message.text());
  });

  const page = await context.newPage();

  return {
    context,
    page,
    errors,

    async signIn({ email, password }: { email: string; password: string }) {
      await page.goto('/sign-in');
      await page.getByRole('textbox', { name: /^e-?mail/i }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await page.waitForURL('/');
    },

    /** Serious and critical accessibility faults on the current screen, one line each. */
    async accessibilityFaults() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 240)} ${node.failureSummary ?? ''}`),
        );
    },

    /** Slows the page's processor to something like a phone's. */
    async slowDown(rate = 4) {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setCPUThrottlingRate', { rate });
    },
  };
}

import { afterAll, test } from 'vitest';
import { startIdentityProvider } from '../../dev/identityProvider';
import { seedSermon } from '../support/sermons';
import { expect, startSuite } from '../support/suite';

const google = await startIdentityProvider();
const app = await startSuite({ identity: { google: google.provider } });
afterAll(() => google.close());

const EMPTY_LIST = /No sermons yet/;
const FAILED = 'Sign-in failed: check your details.';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function continueWithGoogle(page, email) {
  await page.goto('/sign-in');
  await press(page, 'Continue with Google');
  await page.getByRole('heading', { name: 'Local identity provider' }).waitFor();
  await field(page, 'E-mail').fill(email);
  await press(page, 'Continue');
  await expect(page).toHaveURL('/');
}

test('a visitor is sent to Sign-in, and creates an account by keyboard', async () => {
  const { page } = await app.open(undefined, { size: 'laptop', timezoneId: 'Africa/Nairobi' });
  await page.goto('/account/preaching');
  await expect(page).toHaveURL('/sign-in');
  await press(page, 'Create an account');
  await field(page, 'E-mail').fill(' Priscilla@Example.org');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.type('tents\n');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill('tents and sails');
  await field(page, 'Password').press('Enter');
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();

  await page.reload();
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
  const { body } = await app.server.call('POST', '/auth/login', {
    email: 'priscilla@example.org',
    password: 'tents and sails',
  });
  expect(body.user.timeZone).toBe('Africa/Nairobi');
});

test('a forgotten password is reset by mail, which signs the other device out', async () => {
  const account = await app.server.signUp();
  await seedSermon(account, { title: 'The Lost Coin' });
  const lostPhone = await app.open(account);

  const { page } = await app.open();
  await page.goto('/sign-in');
  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill('was it this one');
  await press(page, 'Sign in');
  await expect(page.getByText(FAILED)).toBeVisible();

  await press(page, 'Forgot password');
  await press(page, 'Send code');
  await field(page, 'New password').fill('made all things new');
  await field(page, 'Code').fill(/\d{8}/.exec(app.server.mail.at(-1).text)[0]);
  await press(page, 'Save password');
  await expect(page.getByText('The Lost Coin')).toBeVisible();

  await lostPhone.page.reload();
  await expect(lostPhone.page.getByText(FAILED)).toBeVisible();
});

test('platform sign-in opens the same account on two devices', async () => {
  const [phone, laptop] = [await app.open(), await app.open()];
  await continueWithGoogle(phone.page, 'junia@example.org');
  await continueWithGoogle(laptop.page, 'junia@example.org');
  await laptop.page.goto('/settings');
  await expect(laptop.page.getByText('junia@example.org')).toBeVisible();
  const users = await app.server.deps.db.$client.query(
    `select from users where email = 'junia@example.org'`,
  );
  expect(users.rowCount).toBe(1);
});

test('platform sign-in does not open a password account with the same address, and says so', async () => {
  const account = await app.server.signUp();
  await seedSermon(account);
  const { page } = await app.open();
  await continueWithGoogle(page, account.email);
  await expect(page.getByText(/This is a new, separate account/)).toBeVisible();
  await expect(page.getByText(EMPTY_LIST)).toBeVisible();
});

test('cancelling at the provider returns to Sign-in', async () => {
  const { page } = await app.open();
  await page.goto('/sign-in');
  await press(page, 'Continue with Google');
  await press(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByText(FAILED)).toBeHidden();
});

test.each(['light', 'dark'])('the sign-in screens are accessible in %s', async (colorScheme) => {
  const { page, accessibilityFaults } = await app.open(undefined, { size: 'small', colorScheme });
  await page.goto('/sign-in');
  await press(page, 'Sign in');
  await expect(page.getByText('Enter a valid e-mail address.')).toBeVisible();
  expect(await accessibilityFaults()).toEqual([]);

  await field(page, 'E-mail').fill('nobody@example.org');
  await press(page, 'Forgot password');
  await press(page, 'Send code');
  await expect(field(page, 'Code')).toBeFocused();
  expect(await accessibilityFaults()).toEqual([]);
});

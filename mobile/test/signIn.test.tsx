import * as Apple from 'expo-apple-authentication';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { unreachable } from '@/services/api/ApiError';
import { press, signInAs, type } from './support/actions';
import { renderApp, settle } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const signedOut = (url = '/') => renderApp({ url, signedIn: false });

test('a visitor reaches only Sign-in, and creates an account there', async () => {
  const { accounts } = await signedOut('/settings');
  expect(screen).toHavePathname('/sign-in');
  await press('Create an account');
  type('E-mail', 'priscilla');
  type('Password', 'tents');
  await press('Create account');
  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();

  type('E-mail', 'Priscilla@Example.org ');
  type('Password', 'tentmaker');
  await press('Create account');
  expect(accounts.signUp.mock.calls).toEqual([
    [{ email: 'priscilla@example.org', password: 'tentmaker' }],
  ]);
  expect(screen).toHavePathname('/');
});

test('a failed sign-in says whether the details or the connection is at fault', async () => {
  const { user, password, accounts } = await signedOut();
  await signInAs(user.email, 'not the password');
  expect(screen.getByText('Sign-in failed: check your details.')).toBeOnTheScreen();

  accounts.logIn.mockRejectedValueOnce(unreachable());
  await signInAs(user.email, password);
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();

  await press('Sign in');
  expect(screen).toHavePathname('/');
});

test('the fields are marked for password managers, and the password can be shown', async () => {
  await signedOut();
  const password = () => screen.getByLabelText('Password').props;
  expect(screen.getByLabelText('E-mail').props).toMatchObject({
    autoComplete: 'username',
    inputMode: 'email',
    autoCapitalize: 'none',
  });
  expect(password()).toMatchObject({ autoComplete: 'current-password', secureTextEntry: true });
  await press('Create an account');
  await press('Show password');
  expect(password().autoComplete).toBe('new-password');
  expect(password().secureTextEntry).toBeFalsy();
});

test('a forgotten password is replaced with a mailed code', async () => {
  const { user, accounts } = await signedOut();
  type('E-mail', user.email);
  await press('Forgot password');
  await press('Send code');
  type('Code', '00000000');
  type('New password', 'made all things new');
  await press('Save password');
  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();

  type('Code', accounts.mailedCodes.get(user.email));
  await press('Save password');
  expect(screen).toHavePathname('/');
});

test('Google signs in through the system browser, and closing that is no failure', async () => {
  const { accounts } = await signedOut();
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' });
  await press('Continue with Google');
  expect(screen.queryByRole('alert')).toBeNull();

  openAuthSessionAsync.mockResolvedValueOnce({
    type: 'success',
    url: 'tertius://sign-in#id_token=a.b.c',
  });
  await press('Continue with Google');
  const { url, secret } = await accounts.startPlatformSignIn.mock.results[1].value;
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(url, 'tertius://sign-in');
  expect(accounts.finishPlatformSignIn.mock.calls).toEqual([
    [{ provider: 'google', identityToken: 'a.b.c', secret }],
  ]);
  expect(screen).toHavePathname('/');
});

if (Platform.OS === 'ios') {
  test("Apple signs in with the server's nonce, and cancelling is no failure", async () => {
    const { accounts } = await signedOut();
    Apple.signInAsync
      .mockRejectedValueOnce(
        Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
      )
      .mockResolvedValueOnce({
        identityToken: 'a.b.c',
        fullName: { givenName: 'John', familyName: 'Mark' },
      });
    fireEvent.press(screen.getByLabelText('Continue with Apple'));
    await settle();
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent.press(screen.getByLabelText('Continue with Apple'));
    await settle();
    const { nonce, secret } = await accounts.startPlatformSignIn.mock.results[1].value;
    expect(Apple.signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce }));
    expect(accounts.finishPlatformSignIn.mock.calls).toEqual([
      [{ provider: 'apple', identityToken: 'a.b.c', secret, displayName: 'John Mark' }],
    ]);
    expect(screen).toHavePathname('/');
  });
} else {
  test('Apple is not offered', async () => {
    await signedOut();
    expect(screen.getByLabelText('Continue with Google')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Continue with Apple')).toBeNull();
  });
}

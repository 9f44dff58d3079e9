import { fireEvent, screen } from 'expo-router/testing-library';
import { settle } from './renderApp';

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle(500);
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function signInAs(email, password) {
  type('E-mail', email);
  type('Password', password);
  await press('Sign in');
  await settle();
}

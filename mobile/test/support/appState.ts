import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Call before rendering. Returns a function that emits an AppState `change` event. */
export function mockAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => act(() => listeners.forEach((listener) => listener(state)));
}

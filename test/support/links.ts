import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Makes `zur://path` the link that launches the app next. */
export function setLaunchLink(path: string): void {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`zur://${path}`);
}

/** Delivers `zur://path` to the running app. */
export function deliverLink(path: string): void {
  const listeners = jest.mocked(Linking.addEventListener).mock.calls.map((call) => call[1]);
  act(() => listeners.forEach((listener) => listener({ url: `zur://${path}` })));
}

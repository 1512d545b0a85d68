import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { DevServer } from './DevServer';

/** Waits until the button is shown and enabled, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Delivers two presses before the first one has rendered, as a slow phone does. */
export async function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export function findTabBar(): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('tab', { name: 'Home' });
}

export async function requestCode(phoneText: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phoneText);
  await pressButton('Send my code');
  await screen.findByLabelText('6-digit code');
}

export function enterCode(code: string): void {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

/** Signs in through the Welcome and code screens. */
export async function signIn(server: DevServer, phone: string): Promise<void> {
  await requestCode(phone);
  enterCode(await server.getLastCode(phone));
}

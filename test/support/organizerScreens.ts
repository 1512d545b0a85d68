import { fireEvent, screen } from '@testing-library/react-native';

import type { Group } from '@/api/generated/types.gen';

import type { FakeDevice } from '../fakes/FakeDevice';
import type { DevServer } from './DevServer';
import type { Member } from './members';
import { renderApp } from './renderApp';
import { openTab, pressButton } from './screens';

/** Launches the app as `member`, and opens `group` from My groups. */
export async function openGroupAs(
  server: DevServer,
  member: Member,
  group: Group,
): Promise<FakeDevice> {
  const device = await renderApp(server, { member });
  await openTab('Groups');
  await pressButton(new RegExp(group.name));
  return device;
}

export async function chooseGroupAction(name: string | RegExp): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker of the field `label`, and picks `value`. */
export async function pickValue(label: 'Start date' | 'Draw time', value: string): Promise<void> {
  await pressButton(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}

import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getProfile, listSessions, revokeSession } from '@/api/generated/sdk.gen';
import { navigationRef } from '@/navigation/navigationRef';

import { setLaunchLink } from '../support/links';
import { createMember, createPhone, signInAs } from '../support/members';
import { renderApp, restartApp, setUpDevServer } from '../support/renderApp';
import {
  enterCode,
  findTabBar,
  openTab,
  pressButton,
  requestCode,
  signIn,
} from '../support/screens';

const server = setUpDevServer();

async function enterIncorrectCode(phone: string): Promise<void> {
  enterCode((await server.getLastCode(phone)) === '000000' ? '111111' : '000000');
}

it('asks a new member for a name, then opens Home', async () => {
  await renderApp(server);
  await signIn(server, createPhone());

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Selam Tesfaye');
  await pressButton('Continue');

  expect(await findTabBar()).toBeOnTheScreen();
});

it('gives a new account the language chosen on Welcome', async () => {
  const phone = createPhone();
  await renderApp(server);
  await userEvent.press(await screen.findByRole('tab', { name: 'አማርኛ' }));

  fireEvent.changeText(screen.getByLabelText('ስልክ ቁጥር'), phone);
  await pressButton('ኮድ ይላክልኝ');
  fireEvent.changeText(
    await screen.findByLabelText('ባለ 6 አሃዝ ኮድ'),
    await server.getLastCode(phone),
  );
  await screen.findByLabelText('ስምዎ');

  const { client } = await signInAs(server, phone);
  expect((await getProfile({ client })).data.language).toBe('am');
});

it('accepts a number typed with a leading zero and spaces', async () => {
  const { phone } = await createMember(server);
  await renderApp(server);

  await requestCode(`0${phone.slice(4, 7)} ${phone.slice(7)}`);
  enterCode(await server.getLastCode(phone));

  expect(await findTabBar()).toBeOnTheScreen();
});

it('explains a number that is too short', async () => {
  await renderApp(server);

  fireEvent.changeText(await screen.findByLabelText('Phone number'), '0911');
  await pressButton('Send my code');

  expect(screen.getByText(/Enter all 9 digits/)).toBeOnTheScreen();
});

it('signs in with a pasted SMS', async () => {
  const { phone } = await createMember(server);
  const device = await renderApp(server);
  await requestCode(phone);

  device.clipboardText = `${await server.getLastCode(phone)} is your Zur code. It works for 5 minutes.`;
  await pressButton('Paste');

  expect(await findTabBar()).toBeOnTheScreen();
});

it('disables resending while its timer runs', async () => {
  await renderApp(server);

  await requestCode(createPhone());

  expect(screen.getByRole('button', { name: /^New code in/ })).toBeDisabled();
});

it('offers a new code when the last one has expired', async () => {
  const { phone } = await createMember(server);
  await renderApp(server);
  await requestCode(phone);
  await server.advanceClock({ minutes: 6 });
  enterCode(await server.getLastCode(phone));

  await pressButton('Send a new code');
  await screen.findByText('A new code is on its way.');
  enterCode(await server.getLastCode(phone));

  expect(await findTabBar()).toBeOnTheScreen();
});

it('shows the lockout time after five incorrect codes', async () => {
  const phone = createPhone();
  await renderApp(server);
  await requestCode(phone);

  for (const remainingCount of [4, 3, 2, 1]) {
    await enterIncorrectCode(phone);
    await screen.findByText(`That code isn't right. Tries left: ${remainingCount}.`);
  }
  await enterIncorrectCode(phone);

  expect(await screen.findByText(/this number is locked until .*\d\d:\d\d/)).toBeOnTheScreen();
});

it('opens a deep link after sign-in', async () => {
  const { phone } = await createMember(server);
  setLaunchLink('join/K7Q2MX');
  await renderApp(server);

  await signIn(server, phone);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'JoinByCode',
      params: { code: 'K7Q2MX' },
    }),
  );
});

it('stays signed in across a restart after the access token has expired', async () => {
  const { phone } = await createMember(server, 'Selam Tesfaye');
  const device = await renderApp(server);
  await signIn(server, phone);
  await findTabBar();
  await server.advanceClock({ hours: 1 });

  await restartApp(server, device);
  await openTab('Settings');
  await pressButton(/Active sessions/);

  expect(await screen.findByText('This phone')).toBeOnTheScreen();
});

it('stays signed in when the server is unreachable', async () => {
  const device = await renderApp(server, { member: await createMember(server) });
  await findTabBar();
  await server.stop();

  try {
    await restartApp(server, device);
    await openTab('Settings');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  } finally {
    await server.start();
  }
});

it('returns to Welcome when another phone revokes the session', async () => {
  const member = await createMember(server);
  const device = await renderApp(server, { member });
  await findTabBar();
  const { client } = member;
  const { items } = (await listSessions({ client })).data;
  await revokeSession({
    client,
    path: { id: items.find((session) => !session.isCurrent)?.id ?? '' },
  });

  act(() => device.reopenAfterMinutes(1));

  expect(
    await screen.findByText('You have been signed out. Please sign in again.'),
  ).toBeOnTheScreen();
});

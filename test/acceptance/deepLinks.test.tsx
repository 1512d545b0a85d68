import { act, screen } from '@testing-library/react-native';

import { LOCK_ENABLED_KEY } from '@/platform/storageKeys';

import { FakeDevice } from '../fakes/FakeDevice';
import { createMemberWithDues, createPendingPayment } from '../support/dues';
import { deliverLink, setLaunchLink } from '../support/links';
import { createMember, type Member } from '../support/members';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { fetchRound } from '../support/rounds';
import { findTabBar, openTab, pressButton } from '../support/screens';

const server = setUpDevServer();

let member: Member;
let drawPath: string;

beforeEach(async () => {
  const { groups, ...account } = await createMemberWithDues(server);
  member = account;
  drawPath = `draws/${(await fetchRound(member, groups[0]!.id, 2)).id}`;
});

it('opens a payment from a cold start', async () => {
  const payment = await createPendingPayment(member, { amount: 50_000 });
  await server.confirmPayment(payment.providerRef);
  setLaunchLink(`payments/${payment.id}`);

  await renderApp(server, { member });

  expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen();
});

it("offers a way back from another member's payment", async () => {
  setLaunchLink(`payments/${(await createPendingPayment(member, { amount: 50_000 })).id}`);
  await renderApp(server, { member: await createMember(server, 'Abel Kebede') });
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Back');

  expect(await findTabBar()).toBeOnTheScreen();
});

it('opens a draw while the app is running', async () => {
  await renderApp(server, { member });
  await findTabBar();

  deliverLink(drawPath);

  expect(await screen.findByText('Draw in')).toBeOnTheScreen();
});

it('keeps the linked screen behind the lock until it is passed', async () => {
  const device = new FakeDevice();
  device.biometricResult = 'cancelled';
  await device.storage.setItem(LOCK_ENABLED_KEY, 'true');
  setLaunchLink(drawPath);
  await renderApp(server, { member, device });
  await screen.findByText('Draw in', { includeHiddenElements: true });
  expect(screen.queryByText('Draw in')).toBeNull();

  device.biometricResult = 'success';
  await pressButton('Unlock');

  expect(await screen.findByText('Draw in')).toBeOnTheScreen();
});

// A sheet is a native modal, which stays on top even when its screen is hidden.
describe('an open sheet', () => {
  const ANYWHERE = { includeHiddenElements: true };

  it('does not cover the screen that a link opens', async () => {
    await renderApp(server, { member });
    await pressButton('Pay all at once');
    await screen.findByText('Pay 800 birr');

    deliverLink(drawPath);

    await screen.findByText('Draw in');
    expect(screen.queryByText('Pay 800 birr', ANYWHERE)).toBeNull();
  });

  it('does not cover the tab that a reminder opens', async () => {
    const device = await renderApp(server, { member });
    await openTab('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out of this phone');

    const notificationBody = JSON.stringify({ kind: 'duesOverdue' });
    act(() => device.notifications.tapNotification({ notificationBody }));

    await screen.findByRole('tab', { name: 'Pay', selected: true });
    expect(screen.queryByText('Sign out of this phone', ANYWHERE)).toBeNull();
  });
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { QUERY_CACHE_KEY_PREFIX } from '@/platform/storageKeys';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createConfirmedPayment } from '../support/dues';
import type { Member } from '../support/members';
import { createMemberWithPayment } from '../support/records';
import { renderApp, restartApp, setUpDevServer } from '../support/renderApp';
import { fetchRound } from '../support/rounds';
import { openTab, pressButton } from '../support/screens';

const LAST_UPDATED = /^You're offline · last updated .*\d\d:\d\d$/;

const server = setUpDevServer();

let member: Awaited<ReturnType<typeof createMemberWithPayment>>;
let device: FakeDevice;

async function readStoredCache({ id }: Member): Promise<string> {
  return (await device.storage.getItem(QUERY_CACHE_KEY_PREFIX + id)) ?? '';
}

async function waitUntilStored(...queryKeyTexts: string[]): Promise<void> {
  await waitFor(async () => {
    const cache = await readStoredCache(member);
    queryKeyTexts.forEach((text) => expect(cache).toContain(`"queryKey":[${text}`));
  });
}

// Home is the only screen that is opened online.
beforeEach(async () => {
  member = await createMemberWithPayment(server);
  device = await renderApp(server, { member });
  await waitUntilStored('"ledger"', '"groups","mine"', '"dues","rounds"', '"dues","summary"');
});

function disconnectDevice(): void {
  act(() => device.setConnected(false));
}

async function restartOffline(): Promise<void> {
  disconnectDevice();
  await restartApp(server, device);
}

async function expectCachedLedgerAndDisabledPay(): Promise<void> {
  await openTab('Ledger');
  expect(await screen.findByText('Payment to 2 groups')).toBeOnTheScreen();
  expect(await screen.findByText(LAST_UPDATED)).toBeOnTheScreen();

  await openTab('Pay');
  expect(await screen.findByRole('button', { name: 'Pay' })).toBeDisabled();
}

describe('acceptance check 12: the offline ledger shows cached items and their time, and Pay is disabled', () => {
  it('after the connection drops', async () => {
    disconnectDevice();

    await expectCachedLedgerAndDisabledPay();
  });

  it('after a restart', async () => {
    await restartOffline();

    await expectCachedLedgerAndDisabledPay();
  });

  it('after a restart with a network but no server', async () => {
    await server.stop();
    await restartApp(server, device);

    await expectCachedLedgerAndDisabledPay().finally(() => server.start());
  });
});

describe('a cold start offline', () => {
  it.each([
    ['Home', 'Due now in 1 group'],
    ['Groups', 'Office Equb'],
    ['Pay', 'Due today'],
  ])('shows the %s tab with its time', async (tabName, expectedText) => {
    await restartOffline();

    await openTab(tabName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(LAST_UPDATED)).toBeOnTheScreen();
  });

  it('shows a receipt that was opened before', async () => {
    await openTab('Ledger');
    await pressButton(/Payment to 2 groups/);
    await waitUntilStored('"receipts"');
    await restartOffline();

    await openTab('Ledger');
    await pressButton(/Payment to 2 groups/);

    expect(await screen.findByText('200 left')).toBeOnTheScreen();
    expect(screen.getByText(LAST_UPDATED)).toBeOnTheScreen();
  });

  it('loads a receipt that was never opened once the connection returns', async () => {
    await restartOffline();
    await openTab('Ledger');
    await pressButton(/Payment to 2 groups/);
    await screen.findByText("You're offline");

    act(() => device.setConnected(true));

    expect(await screen.findByText('200 left')).toBeOnTheScreen();
  });
});

describe('reconnecting', () => {
  it('refreshes the open tab and removes the notice', async () => {
    await openTab('Ledger');
    disconnectDevice();
    await createConfirmedPayment(server, member, { amount: 20_000 });

    act(() => device.setConnected(true));

    expect(await screen.findByText('-200')).toBeOnTheScreen();
    expect(screen.queryByText(LAST_UPDATED)).toBeNull();
  });

  it('refreshes the stored copy of a tab that is not open', async () => {
    disconnectDevice();
    await createConfirmedPayment(server, member, { amount: 20_000 });

    act(() => device.setConnected(true));

    await waitFor(async () =>
      expect(await readStoredCache(member)).toContain('"paidAmount":80000'),
    );
  });

  it('happens by itself when the server returns', async () => {
    await server.stop();
    await restartApp(server, device);
    await screen.findByText(LAST_UPDATED);

    await server.start();

    await waitFor(() => expect(screen.queryByText(LAST_UPDATED)).toBeNull());
  });

  it('shows a missed draw in the timeline', async () => {
    await openTab('Groups');
    await pressButton(/Office Equb/);
    await userEvent.press(await screen.findByRole('tab', { name: 'Timeline' }));
    await screen.findByText('Round 1 draw');
    disconnectDevice();
    await server.setClock((await fetchRound(member, member.groups[1]!.id, 1)).drawAt);

    act(() => device.setConnected(true));

    expect(await screen.findByText('Checked')).toBeOnTheScreen();
  });
});

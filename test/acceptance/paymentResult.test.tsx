import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getDashboard } from '@/api/generated/sdk.gen';
import type { PaymentAttempt } from '@/platform/paymentAttempt';
import { PAYMENT_ATTEMPT_KEY } from '@/platform/storageKeys';

import type { FakeDevice } from '../fakes/FakeDevice';
import { payAllAtOnce, waitForCheckout } from '../support/checkout';
import { createConfirmedPayment, createMemberWithDues, listBalances } from '../support/dues';
import type { Member } from '../support/members';
import { renderApp, restartApp, setUpDevServer } from '../support/renderApp';
import { pressButton, pressButtonTwice } from '../support/screens';

const server = setUpDevServer();
const INITIAL_BALANCES = [50_000, 30_000, 50_000, 30_000];

afterEach(async () => {
  await server.setProviderBehavior('accept');
  expect(await server.getAuditViolations()).toEqual([]);
});

async function findPendingPaymentId({ client }: Member): Promise<string | undefined> {
  return (await getDashboard({ client })).data.pendingPayment?.id;
}

/** Makes the app wait for `interrupt` before it stores that its payment has reached `stage`. */
function interceptAttemptWrite(
  { storage }: FakeDevice,
  stage: PaymentAttempt['stage'],
  interrupt: () => Promise<void>,
): jest.SpyInstance {
  const setItem = storage.setItem.bind(storage);
  return jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
    if (key === PAYMENT_ATTEMPT_KEY && JSON.parse(value).stage === stage) await interrupt();
    await setItem(key, value);
  });
}

it('acceptance check 6: a failure that the provider reports shows a notice and leaves dues unchanged', async () => {
  const member = await createMemberWithDues(server);
  const device = await renderApp(server, { member });
  await server.failPayment(await payAllAtOnce(device));

  expect(await screen.findByText('Payment failed')).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText('Due now in 2 groups')).toBeOnTheScreen();
  expect(await listBalances(member)).toEqual(INITIAL_BALANCES);
});

it('acceptance check 7: a duplicate confirmation leaves the balances unchanged', async () => {
  const member = await createMemberWithDues(server);
  const device = await renderApp(server, { member });
  const providerRef = await payAllAtOnce(device);
  await server.confirmPayment(providerRef);
  await screen.findByText('Payment confirmed');
  const { serverTime, ...dashboard } = (await getDashboard({ client: member.client })).data;

  await server.confirmPayment(providerRef);
  await pressButton('Done');

  expect(await screen.findByText('800 birr in the last 6 months')).toBeOnTheScreen();
  expect((await getDashboard({ client: member.client })).data).toMatchObject(dashboard);
  expect(await listBalances(member)).toEqual([50_000, 30_000]);
});

it('closes the checkout and signals success on confirmation', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await server.confirmPayment(await payAllAtOnce(device));
  await screen.findByText('Payment confirmed');

  expect(device.checkoutBrowser.close).toHaveBeenCalledTimes(1);
  expect(device.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

it('announces the outcome to screen readers', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await server.confirmPayment(await payAllAtOnce(device));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Payment confirmed · 800 birr',
    ),
  );
});

it("shares the confirmed payment's receipt", async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await server.confirmPayment(await payAllAtOnce(device));
  await pressButton('Share');

  await waitFor(() => expect(device.share.shareFile).toHaveBeenCalledTimes(1));
});

it('shows that a payment expired', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await payAllAtOnce(device);
  await server.advanceClock({ minutes: 31 });

  expect(await screen.findByText('Payment expired')).toBeOnTheScreen();
});

it('shows the refund of a payment whose dues were paid meanwhile', async () => {
  const member = await createMemberWithDues(server);
  const providerRef = await payAllAtOnce(await renderApp(server, { member }));
  await createConfirmedPayment(server, member, { amount: 50_000 });
  await server.confirmPayment(providerRef);

  expect(await screen.findByText('500 birr will be refunded')).toBeOnTheScreen();
});

it('says that the provider collected another amount than was requested', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await server.confirmPayment(await payAllAtOnce(device), 65_000);

  expect(
    await screen.findByText(/^The provider collected 650 birr instead of 800 birr/),
  ).toBeOnTheScreen();
  expect(screen.getByText('150 left')).toBeOnTheScreen();
});

it('resumes at the result after the app is killed during checkout', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  const providerRef = await payAllAtOnce(device);
  await restartApp(server, device);
  await screen.findByText('Waiting for confirmation');
  await server.confirmPayment(providerRef);

  expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen();
  expect(device.checkoutBrowser.open).toHaveBeenCalledTimes(1);
});

it('offers on Home to resume a payment that the member left', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  const providerRef = await payAllAtOnce(device);
  await pressButton('Check later');
  await screen.findByText('Your payment of 800 birr is not confirmed yet.');
  await restartApp(server, device);
  await pressButton('Resume payment');
  await pressButton('Open payment page');

  expect(device.checkoutBrowser.open).toHaveBeenLastCalledWith(
    expect.stringContaining(providerRef),
  );
});

it('creates one payment for a double tap', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  const createUuid = jest.spyOn(device.crypto, 'createUuid');
  await pressButton('Pay all at once');
  await pressButtonTwice('Pay 800 birr');
  await waitForCheckout(device);

  expect(createUuid).toHaveBeenCalledTimes(1);
});

it('gets the same payment when a request whose answer was lost is repeated after a restart', async () => {
  const member = await createMemberWithDues(server);
  const device = await renderApp(server, { member });
  // The app dies after the server has answered and before it has stored the answer.
  const storageWrites = interceptAttemptWrite(device, 'created', () => new Promise(() => {}));
  await pressButton('Pay all at once');
  await pressButton('Pay 800 birr');
  await waitFor(async () => expect(await findPendingPaymentId(member)).toBeDefined());
  const firstPaymentId = await findPendingPaymentId(member);
  screen.unmount();
  storageWrites.mockRestore();

  await renderApp(server, { device });
  await pressButton('Pay all at once');
  await pressButton('Pay 800 birr anyway');
  await waitForCheckout(device);

  expect(await findPendingPaymentId(member)).toBe(firstPaymentId);
});

it('refuses a split that changed after its preview and shows the new one', async () => {
  const member = await createMemberWithDues(server);
  const device = await renderApp(server, { member });
  // Another phone pays between the tap and the request.
  interceptAttemptWrite(device, 'sending', () =>
    createConfirmedPayment(server, member, { amount: 50_000 }),
  );
  await pressButton('Pay all at once');
  await pressButton('Pay 800 birr');

  expect(await screen.findByText(/Your dues have just changed/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay 300 birr' })).toBeOnTheScreen();
  expect(device.checkoutBrowser.open).not.toHaveBeenCalled();
});

it('offers a new payment without a warning when the provider opened no checkout', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await server.setProviderBehavior('fail');
  await pressButton('Pay all at once');
  await pressButton('Pay 800 birr');
  await screen.findByText("Payment couldn't start");
  await server.setProviderBehavior('accept');
  await pressButton('Try again');
  await pressButton('Pay 800 birr');

  expect(await waitForCheckout(device)).not.toBe('');
});

it('says so when the payment page cannot be opened', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  device.checkoutBrowser.open.mockRejectedValue(new Error('No activity handles the URL.'));
  await payAllAtOnce(device);

  expect(await screen.findByText(/The payment page couldn't be opened/)).toBeOnTheScreen();
});

import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getPayout } from '@/api/generated/sdk.gen';
import type { Payout, PayoutDetail } from '@/api/generated/types.gen';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createMember, createReviewer, type Member } from '../support/members';
import { claimPayoutAs, createWonPayout } from '../support/payouts';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { pressButton } from '../support/screens';

const server = setUpDevServer();
const CLAIM = 'Claim to send 1,000 birr';
const CONFIRM = 'Confirm 1,000 birr sent';

interface Review {
  device: FakeDevice;
  winner: Member;
  payout: Payout;
}

/** The tests share one queue, so each passes its own `winnerName`. */
async function openReview(winnerName: string, paidAmount?: number): Promise<Review> {
  const winner = await createMember(server, winnerName);
  const payout = await createWonPayout(server, winner, { paidAmount });
  const device = await renderApp(server, { member: await createReviewer(server) });
  await pressButton(/Review queue/);
  await pressButton(new RegExp(winnerName));
  await screen.findByRole('button', { name: CLAIM });
  return { device, winner, payout };
}

async function fetchPayout({ winner, payout }: Review): Promise<PayoutDetail> {
  return (await getPayout({ client: winner.client, path: { id: payout.id } })).data;
}

async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

it('claims and confirms a payout', async () => {
  const review = await openReview('Abel Kebede');

  await pressButton(CLAIM);
  await enterText('Transfer reference', 'FT1001');
  await pressButton(CONFIRM);

  await screen.findByText('Confirmed. The member has their receipt.');
  expect(await fetchPayout(review)).toMatchObject({
    status: 'confirmed',
    transferReference: 'FT1001',
  });
  expect(await server.getAuditViolations()).toEqual([]);
});

it('copies the number and the amount as a banking app takes them', async () => {
  const { device, winner } = await openReview('Marta Haile');
  await pressButton(CLAIM);

  await pressButton('Copy the number');
  const copiedNumber = device.clipboardText;
  await pressButton('Copy the amount');

  expect([copiedNumber, device.clipboardText]).toEqual([`0${winner.phone.slice(4)}`, '1000']);
});

it('enables the claim of a shortfall only after its acknowledgement', async () => {
  await openReview('Yonas Tadesse', 60_000);
  expect(screen.getByRole('button', { name: CLAIM })).toBeDisabled();

  await userEvent.press(screen.getByRole('checkbox', { name: /400 birr short/ }));
  await pressButton(CLAIM);

  expect(await screen.findByRole('button', { name: CONFIRM })).toBeOnTheScreen();
});

it('tells the slower of two reviewers not to transfer', async () => {
  const { payout } = await openReview('Liya Girma');
  await claimPayoutAs(await createReviewer(server), payout);

  await pressButton(CLAIM);

  expect(await screen.findByText(/Do not transfer it again/)).toBeOnTheScreen();
  expect(await screen.findByText('Another reviewer is sending this.')).toBeOnTheScreen();
});

it('returns a failed transfer to the queue', async () => {
  const review = await openReview('Hana Bekele');
  await pressButton(CLAIM);

  await pressButton('Report a failed transfer');
  await enterText('Why did the transfer fail?', 'Wallet closed');
  await pressButton('Return it to the queue');

  await screen.findByRole('button', { name: CLAIM });
  expect(await fetchPayout(review)).toMatchObject({
    status: 'pending',
    failureReason: 'Wallet closed',
  });
});

it('shows no rows of the previous filter while offline', async () => {
  const { device } = await openReview('Tigist Alemu');
  await pressButton('Close');
  act(() => device.setConnected(false));

  await pressButton('On hold');

  expect(await screen.findByText('This will load when you are back online.')).toBeOnTheScreen();
  expect(screen.queryByText('Tigist Alemu')).toBeNull();
  expect(screen.getByRole('button', { name: /^All$/ })).toBeEnabled();
});

it('records a hold and its release in the audit log', async () => {
  await openReview('Samuel Assefa');

  await pressButton('Put on hold');
  await enterText('Why is it on hold?', 'Name check');
  await pressButton('Put on hold');
  await pressButton('Release the hold');
  await screen.findByRole('button', { name: CLAIM });
  await pressButton('Close');
  await pressButton('Audit log');

  expect(await screen.findByText('Hold released')).toBeOnTheScreen();
  expect(screen.getByText('Name check')).toBeOnTheScreen();
});

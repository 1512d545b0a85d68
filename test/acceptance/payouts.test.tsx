import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getPayoutAccount, holdPayout } from '@/api/generated/sdk.gen';
import type { Payout } from '@/api/generated/types.gen';

import { FakeDevice } from '../fakes/FakeDevice';
import { createMember, createReviewer, type Member } from '../support/members';
import { createPayoutPushData, createWonPayout } from '../support/payouts';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { enterCode, pressButton } from '../support/screens';

const server = setUpDevServer();

async function openPayout(member: Member, payout: Payout): Promise<void> {
  const device = new FakeDevice();
  device.notifications.tapNotification(createPayoutPushData(payout));
  await renderApp(server, { member, device });
}

describe('payout screen', () => {
  it('itemizes the deductions', async () => {
    const winner = await createMember(server);
    const payout = await createWonPayout(server, winner, { paidAmount: 60_000, roundNumber: 2 });

    await openPayout(winner, payout);

    expect(await screen.findByText('Overdue dues, round 1')).toBeOnTheScreen();
    expect(screen.getByText(/^.400 birr$/)).toBeOnTheScreen();
    expect(screen.getAllByText('600 birr')).not.toHaveLength(0);
  });

  it('shows the reason for a hold', async () => {
    const winner = await createMember(server);
    const payout = await createWonPayout(server, winner);
    const { client } = await createReviewer(server);
    await holdPayout({ client, path: { id: payout.id }, body: { reason: 'Checking your name' } });

    await openPayout(winner, payout);

    expect(await screen.findByText('Checking your name')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See the receipt' })).toBeNull();
  });
});

describe('payout account', () => {
  async function submitBankAccount(accountNumber: string): Promise<Member> {
    const winner = await createMember(server);
    await openPayout(winner, await createWonPayout(server, winner));
    await pressButton(/Wallet on your number/);
    await userEvent.press(await screen.findByRole('tab', { name: 'Bank account' }));
    await pressButton('Awash Bank');
    fireEvent.changeText(screen.getByLabelText('Account number'), accountNumber);
    await pressButton('Confirm with a code');
    return winner;
  }

  it('changes with a fresh code, and says how long transfers wait', async () => {
    const { client, phone } = await submitBankAccount('0132 0456-7890');

    await screen.findByLabelText('6-digit code');
    enterCode(await server.getLastCode(phone));

    expect(await screen.findByText(/transfers wait until/)).toBeOnTheScreen();
    expect((await getPayoutAccount({ client })).data).toMatchObject({
      kind: 'bank',
      providerName: 'Awash Bank',
      accountNumber: '013204567890',
      holderName: 'Selam Tesfaye',
    });
  });

  it('asks before it discards typed details', async () => {
    await submitBankAccount('12');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('refuses an invalid number before it sends a code', async () => {
    await submitBankAccount('12');

    expect(await screen.findByText('Enter an account number of 5 to 20 digits.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('6-digit code')).toBeNull();
  });
});

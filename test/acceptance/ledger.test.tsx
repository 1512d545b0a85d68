import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
} from '../support/dues';
import { createMember, type Member } from '../support/members';
import { createWonPayout } from '../support/payouts';
import {
  createMemberWithOverpayment,
  createMemberWithPayment,
  transferPayouts,
} from '../support/records';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab, pressButton } from '../support/screens';

const server = setUpDevServer();

async function openLedger(member: Member): Promise<void> {
  await renderApp(server, { member });
  await openTab('Ledger');
}

async function pickLastDay(date: string): Promise<void> {
  await pressButton('Any date');
  await pressButton(/^To,/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), date);
  await pressButton('Show these dates');
}

describe('the list', () => {
  it('offers to pay dues while it is empty', async () => {
    await openLedger(await createMember(server));

    expect(await screen.findByText('Nothing in your ledger yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay dues' })).toBeOnTheScreen();
  });

  it('shows a split payment under its day, with the part of each group', async () => {
    await openLedger(await createMemberWithPayment(server));

    expect(await screen.findByRole('button', { name: /Payment to 2 groups/ })).toHaveTextContent(
      /-600Merkato Traders · Round 1500Office Equb · Round 1100$/,
    );
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('shows a failed payment and leaves it out of the totals', async () => {
    const member = await createMemberWithPayment(server);
    await server.failPayment((await createPendingPayment(member, { amount: 20_000 })).providerRef);

    await openLedger(member);

    expect(await screen.findByRole('button', { name: /Payment failed/ })).toHaveTextContent(
      /dues unchanged200$/,
    );
    expect(screen.getByText('600 birr')).toBeOnTheScreen();
  });

  it('shows a payment that is confirmed while the tab is open', async () => {
    const member = await createMemberWithDues(server, [{ daysUntilDue: 0 }]);
    await openLedger(member);
    await screen.findByText('Nothing in your ledger yet');

    await createConfirmedPayment(server, member, { amount: 50_000 });

    expect(await screen.findByText('-500')).toBeOnTheScreen();
  });

  it('shows a transferred payout on returning to the tab', async () => {
    const member = await createMember(server);
    await createWonPayout(server, member);
    await openLedger(member);
    await screen.findByText('Pending');
    await openTab('Home');
    await transferPayouts(server, member);

    await openTab('Ledger');

    expect(await screen.findByText('+1,000')).toBeOnTheScreen();
  });

  it('loads older items at the end of the list', async () => {
    const member = await createMemberWithDues(server, [
      { daysUntilDue: 0, shareAmount: 100, organizerShareCount: 15 },
    ]);
    for (let index = 0; index < 205; index += 1) {
      await createConfirmedPayment(server, member, { amount: 100 });
    }
    await openLedger(member);
    await screen.findByText('205 birr');

    await waitFor(() => {
      const list = screen.UNSAFE_getByType(SectionList);
      fireEvent(list, 'endReached');
      expect(list.props.sections[0].data).toHaveLength(205);
    });
  });
});

describe('filters', () => {
  it("counts only the chosen group's part of a split payment", async () => {
    await openLedger(await createMemberWithPayment(server));

    await pressButton('All groups');
    await userEvent.press(await screen.findByRole('radio', { name: /Office Equb/ }));

    expect(await screen.findByText('-100')).toBeOnTheScreen();
    expect(screen.getByText('100 birr')).toBeOnTheScreen();
  });

  it('hides the items outside the chosen dates', async () => {
    await openLedger(await createMemberWithPayment(server));

    await pickLastDay('2020-01-01');

    expect(await screen.findByText('Nothing matches these filters')).toBeOnTheScreen();
  });

  it('shows every item again after clearing', async () => {
    await openLedger(await createMemberWithPayment(server));
    await pickLastDay('2020-01-01');

    await pressButton('Clear filters');

    expect(await screen.findByText('-600')).toBeOnTheScreen();
  });
});

describe('opening an item', () => {
  it("shows a payment's receipt with what is left of a partly paid round", async () => {
    await openLedger(await createMemberWithPayment(server));

    await pressButton(/Payment to 2 groups/);

    expect(await screen.findByRole('heading', { name: 'Payment receipt' })).toBeOnTheScreen();
    expect(screen.getByText('200 left')).toBeOnTheScreen();
  });

  it("itemizes a deduction on its payout's receipt", async () => {
    const member = await createMember(server);
    await createWonPayout(server, member, { paidAmount: 70_000, roundNumber: 2 });
    await transferPayouts(server, member);
    await openLedger(member);

    await pressButton(/Dues paid from your Merkato Traders pot/);

    expect(await screen.findByRole('heading', { name: 'Payout receipt' })).toBeOnTheScreen();
    expect(screen.getByText('-300')).toBeOnTheScreen();
    expect(screen.getByText('700 birr')).toBeOnTheScreen();
  });

  it("shows a refund's receipt", async () => {
    const member = await createMemberWithOverpayment(server);
    await transferPayouts(server, member);
    await openLedger(member);

    await pressButton(/^Refund/);

    expect(await screen.findByRole('heading', { name: 'Refund receipt' })).toBeOnTheScreen();
    expect(screen.getByText('800 birr')).toBeOnTheScreen();
  });
});

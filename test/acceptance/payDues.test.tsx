import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listDues } from '@/api/generated/sdk.gen';

import type { FakeDevice } from '../fakes/FakeDevice';
import { waitForCheckout } from '../support/checkout';
import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
  listBalances,
  THREE_GROUPS,
} from '../support/dues';
import { createMember, type Member } from '../support/members';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab, pressButton } from '../support/screens';

const server = setUpDevServer();

afterEach(async () => {
  expect(await server.getAuditViolations()).toEqual([]);
});

async function openPayTab(member: Member): Promise<FakeDevice> {
  const device = await renderApp(server, { member });
  await screen.findByText('Total saved');
  await openTab('Pay');
  return device;
}

async function enterAmount(text: string): Promise<void> {
  await openTab('Enter amount');
  fireEvent.changeText(await screen.findByLabelText('Amount to pay'), text);
}

/** The list behind the sheet has the same group names, so the row is found by its subtitle. */
async function chooseGroup(dueNowText: string): Promise<void> {
  await pressButton('All groups');
  await userEvent.press(await screen.findByRole('checkbox', { name: dueNowText }));
  await pressButton('Apply');
}

function findEnabledButton(name: string): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name, disabled: false });
}

describe('Enter amount', () => {
  it('acceptance check 5: a typed 600 pays 500 to the overdue group and 100 to the other, on one receipt', async () => {
    const member = await createMemberWithDues(server);
    const device = await openPayTab(member);
    await enterAmount('600');
    await pressButton('Pay 600 birr');
    await server.confirmPayment(await waitForCheckout(device));

    expect(await screen.findByText('Payment confirmed')).toBeOnTheScreen();
    expect(screen.getByText(/^ZUR-\d{6}$/)).toBeOnTheScreen();
    for (const text of ['Merkato Traders', '500', 'In full', 'Office Equb', '100', '200 left']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    const { items: dues } = (await listDues({ client: member.client })).data;
    expect(dues[0]).toMatchObject({ groupName: 'Office Equb', status: 'partial', balance: 20_000 });
  });

  it('repeats the amount on the button as it was read', async () => {
    await openPayTab(await createMemberWithDues(server));
    await enterAmount('1200,5');

    expect(await findEnabledButton('Pay 1,200.50 birr')).toBeOnTheScreen();
  });

  it('disables Pay from the keystroke until the new split arrives', async () => {
    await openPayTab(await createMemberWithDues(server));
    await enterAmount('600');
    await findEnabledButton('Pay 600 birr');
    act(() => fireEvent.changeText(screen.getByLabelText('Amount to pay'), '700'));

    expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
    expect(await findEnabledButton('Pay 700 birr')).toBeOnTheScreen();
  });

  it.each([
    ['100', 'Enter at least 300 birr, your smallest due.'],
    ['5,000', 'That is more than you owe. Enter at most 1,600 birr.'],
    ['6o0', 'Enter an amount in birr, such as 1,500 or 86.40.'],
  ])('explains why %s cannot be paid and keeps it', async (text, expectedMessage) => {
    await openPayTab(await createMemberWithDues(server));
    await enterAmount(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount to pay')).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  });

  it('splits the amount over the chosen groups only', async () => {
    await openPayTab(await createMemberWithDues(server));
    await enterAmount('400');
    await chooseGroup('300 birr due now');

    expect(await screen.findByText('Round 2 · paid ahead')).toBeOnTheScreen();
    expect(screen.queryByText('Round 1 · overdue')).toBeNull();
  });

  it('keeps the amount after a failed payment', async () => {
    const device = await openPayTab(await createMemberWithDues(server));
    await enterAmount('600');
    await pressButton('Pay 600 birr');
    await server.failPayment(await waitForCheckout(device));
    await pressButton('Try again');

    expect(await findEnabledButton('Pay 600 birr')).toBeOnTheScreen();
  });

  it('forgets the amount after a confirmed payment', async () => {
    const device = await openPayTab(await createMemberWithDues(server));
    await enterAmount('600');
    await pressButton('Pay 600 birr');
    await server.confirmPayment(await waitForCheckout(device));
    await pressButton('Done');

    expect(await findEnabledButton('Pay 200 birr')).toBeOnTheScreen();
  });
});

describe('Choose dues', () => {
  it('preselects what is due now, with the shares of a round in one row', async () => {
    await openPayTab(await createMemberWithDues(server, THREE_GROUPS));

    expect(await findEnabledButton('Pay 1,000 birr')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  it('pays exactly the chosen rounds', async () => {
    const member = await createMemberWithDues(server);
    const device = await openPayTab(member);
    await userEvent.press(await screen.findByRole('checkbox', { name: /2 days late/ }));
    await pressButton('Pay 300 birr');
    await server.confirmPayment(await waitForCheckout(device));

    expect(await listBalances(member)).toEqual([50_000, 50_000, 30_000]);
  });

  it('preselects the next round of a chosen group that has nothing due now', async () => {
    const member = await createMemberWithDues(server);
    await createConfirmedPayment(server, member, { amount: 50_000 });
    await openPayTab(member);
    await chooseGroup('Nothing due now');

    expect(await findEnabledButton('Pay 500 birr')).toBeOnTheScreen();
  });

  it('preselects a round whose shares span two pages of dues', async () => {
    const group = { shareAmount: 100, organizerShareCount: 70, daysUntilDue: 0 };
    await openPayTab(await createMemberWithDues(server, [group, group, group]));

    expect(await findEnabledButton('Pay 210 birr')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { name: /70 shares/, checked: true })).toHaveLength(3);
  });

  it('leaves a due with a pending payment unselected and marks it', async () => {
    const member = await createMemberWithDues(server);
    await createPendingPayment(member, { amount: 50_000 });
    await openPayTab(member);

    expect(await findEnabledButton('Pay 300 birr')).toBeOnTheScreen();
    expect(screen.getByText('Payment being checked')).toBeOnTheScreen();
  });

  it('warns before a second payment for the same due', async () => {
    const member = await createMemberWithDues(server);
    await createPendingPayment(member, { amount: 50_000 });
    const device = await openPayTab(member);
    await userEvent.press(await screen.findByRole('checkbox', { name: /2 days late/ }));
    await pressButton('Pay 800 birr');

    expect(await screen.findByText('You may be paying twice')).toBeOnTheScreen();
    expect(device.checkoutBrowser.open).not.toHaveBeenCalled();
  });

  it('disables Pay offline and sends nothing on reconnection', async () => {
    const device = await openPayTab(await createMemberWithDues(server));
    await findEnabledButton('Pay 800 birr');
    act(() => device.setConnected(false));
    const button = await screen.findByRole('button', { name: 'Pay', disabled: true });
    await userEvent.press(button);
    act(() => device.setConnected(true));

    expect(await findEnabledButton('Pay 800 birr')).toBeOnTheScreen();
    expect(device.checkoutBrowser.open).not.toHaveBeenCalled();
  });

  it('has nothing to pay for a member without groups', async () => {
    await openPayTab(await createMember(server));

    expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';

import {
  createConfirmedPayment,
  createMemberWithDues,
  GROUPS_OVER_DUE_LIMIT,
  THREE_GROUPS,
} from '../support/dues';
import { createOpenGroup } from '../support/groups';
import { createMember, createReviewer } from '../support/members';
import { renderApp, restartApp, setUpDevServer } from '../support/renderApp';
import { pressButton } from '../support/screens';

const server = setUpDevServer();

it('acceptance check 1: a new member sees the empty state, Discover, Create and totals of 0', async () => {
  await renderApp(server, { member: await createMember(server) });

  expect(await screen.findByText("You're not in any group yet")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discover' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Create' })).toBeEnabled();
  expect(screen.getAllByText('0 birr')).toHaveLength(4);
});

it('opens Discover from the empty state', async () => {
  await renderApp(server, { member: await createMember(server) });
  await pressButton('Discover');

  expect(await screen.findByRole('tab', { name: 'Discover', selected: true })).toBeOnTheScreen();
});

it('shows what is due now across groups', async () => {
  await renderApp(server, { member: await createMemberWithDues(server, THREE_GROUPS) });

  expect(await screen.findByText('Due now in 3 groups')).toBeOnTheScreen();
  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  expect(screen.getByText('Round 1 · 3 days late')).toBeOnTheScreen();
  expect(screen.getByText('Round 1 · 2 shares · Today')).toBeOnTheScreen();
});

it('names the remainder when more is due now than one payment covers', async () => {
  await renderApp(server, { member: await createMemberWithDues(server, GROUPS_OVER_DUE_LIMIT) });
  await pressButton('Pay all at once');

  expect(await screen.findByText(/You can pay the other 580 birr right after/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay 20,000 birr' })).toBeEnabled();
});

it("counts down to today's draw", async () => {
  await renderApp(server, { member: await createMemberWithDues(server) });

  expect(await screen.findByText('Draw at 18:00 · 600 birr')).toBeOnTheScreen();
  expect(screen.getByText(/^0[23]:\d\d:\d\d$/)).toBeOnTheScreen();
});

it('offers to pay ahead once nothing is due now', async () => {
  const member = await createMemberWithDues(server);
  await createConfirmedPayment(server, member, { isDueNow: true });
  await renderApp(server, { member });
  await pressButton('Pay ahead');

  expect(await screen.findByText('Nothing is due now. You can pay ahead.')).toBeOnTheScreen();
});

it("preselects only a group's dues when paying from that group", async () => {
  await renderApp(server, { member: await createMemberWithDues(server) });
  await pressButton('Round 1 · 2 days late');
  await pressButton('Pay 500 birr overdue');

  expect(await screen.findByRole('button', { name: '1 group' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pay 500 birr' })).toBeOnTheScreen();
});

it('describes the monthly chart to a screen reader', async () => {
  const member = await createMemberWithDues(server);
  await createConfirmedPayment(server, member, { isDueNow: true });
  await renderApp(server, { member });

  expect(await screen.findByLabelText(/^(\w+ 0 birr, ){5}\w+ 800 birr$/)).toBeOnTheScreen();
});

it('tells a member whose only group has not started that it is waiting', async () => {
  const member = await createMember(server);
  await createOpenGroup(server, { organizer: member });
  await renderApp(server, { member });

  expect(await screen.findByText('1 group is waiting to start')).toBeOnTheScreen();
  expect(screen.queryByText("You're not in any group yet")).toBeNull();
});

it('shows the review queue to a reviewer', async () => {
  await renderApp(server, { member: await createReviewer(server) });

  expect(await screen.findByRole('button', { name: /Review queue/ })).toBeOnTheScreen();
});

it('starts offline with the cached figures and Pay disabled', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await screen.findByText('Due now in 2 groups');
  act(() => device.setConnected(false));
  await restartApp(server, device);

  expect(await screen.findByText(/You're offline · last updated/)).toBeOnTheScreen();
  expect(screen.getByText('800 birr')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay all at once' })).toBeDisabled();
});

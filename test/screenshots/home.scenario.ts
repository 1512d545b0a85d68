import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
  GROUPS_OVER_DUE_LIMIT,
  LARGEST_GROUPS,
} from '../support/dues';
import { createOpenGroup } from '../support/groups';
import { createMember } from '../support/members';
import { clickButton, failRequests, holdRequests } from '../support/pageActions';
import { createWonPayout } from '../support/payouts';
import { transferPayouts } from '../support/records';
import { test } from '../support/screenshots';

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('member', async ({ context, page, openApp, capture }) => {
    await openApp({ member: { phone: '+251911000001' } });
    await page.getByText('Next dues').waitFor();
    await capture('member');

    await page.getByRole('button', { name: 'Pay all at once' }).click();
    await page.getByText('In full').first().waitFor();
    await capture('pay-all');
    await page.getByRole('button', { name: 'Close' }).click();

    await context.setOffline(true);
    await page.getByText("You're offline").waitFor();
    await capture('offline');
    await capture('member-end', { isScrolledToEnd: true });
  });

  test('reviewer', async ({ page, openApp, capture }) => {
    await openApp({ member: { phone: '+251911000003' } });
    await page.getByText('Review queue').waitFor();
    await capture('reviewer');
  });
});

test('no groups', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByText("You're not in any group yet").waitFor();
  await capture('empty');
});

test('paid up, with a pending payment', async ({ page, server, openApp, capture }) => {
  const member = await createMemberWithDues(server);
  await createConfirmedPayment(server, member, { isDueNow: true });
  await createPendingPayment(member, { amount: 50_000 });
  await openApp({ member });
  await page.getByText("You're all paid up").waitFor();
  await capture('paid-up');
});

test('longest names and largest amounts', async ({ page, server, openApp, capture }) => {
  const displayName = 'Woldegiorgis Gebremedhin Hailemariam Teklehaimanot';
  const member = await createMemberWithDues(server, LARGEST_GROUPS, displayName);
  await createConfirmedPayment(server, member, { amount: 9_876_543_210 });
  await openApp({ member });
  await page.getByText('Next dues').waitFor();
  await capture('largest');
  await page.getByText('Pay all at once').evaluate((element) => element.scrollIntoView());
  await capture('largest-draw');
  await capture('largest-end', { isScrolledToEnd: true });
});

test('a payout and a group that has not started', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  await createWonPayout(server, member, { paidAmount: 200_000 });
  await createOpenGroup(server, { organizer: member, name: 'Office Equb' });
  await openApp({ member });
  await page.getByText('1 group is waiting to start').waitFor();
  await capture('won');
  await capture('won-end', { isScrolledToEnd: true });
});

test('a draw whose time has come', async ({ page, server, openApp, capture }) => {
  await page.route(`${server.baseUrl}/dashboard`, async (route) => {
    const response = await route.fetch();
    const dashboard = await response.json();
    dashboard.upcomingDraws[0].drawAt = dashboard.serverTime;
    await route.fulfill({ response, json: dashboard });
  });
  await openApp({ member: await createMemberWithDues(server) });
  await page.getByText('Watch').scrollIntoViewIfNeeded();
  await capture('draw-due');
});

test('finished groups', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  await createWonPayout(server, member, { paidAmount: 200_000, roundNumber: 2 });
  await transferPayouts(server, member);
  await openApp({ member });
  await page.getByText('Your groups have finished').waitFor();
  await capture('finished');
});

test('more dues than one payment covers', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server, GROUPS_OVER_DUE_LIMIT) });
  await clickButton(page, 'Pay all at once');
  await page.getByText(/other 580 birr/).waitFor();
  await capture('pay-all-deferred');
});

test('states of the payment sheet', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server) });
  const failPreview = await holdRequests(page, '**/payments/preview');
  await clickButton(page, 'Pay all at once');
  await capture('pay-all-loading');
  failPreview();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('pay-all-error');

  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await page.getByText('In full').first().waitFor();
  await context.setOffline(true);
  await capture('pay-all-offline');
});

test('loading and failure', async ({ context, page, server, openApp, capture }) => {
  const failDashboard = await holdRequests(page, '**/dashboard');
  await openApp({ member: await createMemberWithDues(server) });
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await capture('loading');
  failDashboard();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
  await context.setOffline(true);
  await capture('not-cached');

  await page.unrouteAll();
  await context.setOffline(false);
  await page.getByText('Next dues').waitFor();
  await failRequests(page, '**/dashboard');
  await page.evaluate(() => window.zur.reopenAfterMinutes(0));
  await page.getByText("Couldn't refresh").waitFor();
  await capture('refresh-failed');
});

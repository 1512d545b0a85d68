import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
  LARGEST_GROUPS,
} from '../support/dues';
import { createMember } from '../support/members';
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
  await capture('largest-end', { isScrolledToEnd: true });
});

test('loading and failure', async ({ page, server, openApp, capture }) => {
  await page.route('**/dashboard', () => {});
  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await capture('loading');

  await page.route('**/dashboard', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});

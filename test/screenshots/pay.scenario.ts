import type { BrowserContext, Page } from '@playwright/test';

import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
  getProviderRef,
  type IndebtedGroup,
  LARGEST_GROUPS,
  THREE_GROUPS,
} from '../support/dues';
import { createMember } from '../support/members';
import { test } from '../support/screenshots';

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the pay button and returns the provider reference of the checkout that opens. */
async function startCheckout(context: BrowserContext, page: Page, name: string): Promise<string> {
  const checkoutOpening = context.waitForEvent('page');
  await page.getByRole('button', { name }).click();
  const checkout = await checkoutOpening;
  await checkout.waitForLoadState();
  const providerRef = getProviderRef(checkout.url());
  await checkout.close();
  return providerRef;
}

test('split payment', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server, THREE_GROUPS) });
  await page.getByText('Next dues').waitFor();
  await openTab(page, 'Pay');
  await page.getByRole('button', { name: 'Pay 1,000 birr' }).waitFor();
  await capture('choose');

  await page.getByRole('button', { name: 'All groups' }).click();
  await page.getByRole('checkbox', { name: /Merkato Traders.*due now/ }).click();
  await capture('group-filter');
  await page.getByRole('button', { name: 'Close' }).click();

  await openTab(page, 'Enter amount');
  await capture('amount-empty');
  await page.getByLabel('Amount to pay').fill('50');
  await page.getByText('Enter at least').waitFor();
  await capture('amount-refused');
  await page.getByLabel('Amount to pay').fill('800');
  await page.getByText('200 left').waitFor();
  await capture('amount');

  const providerRef = await startCheckout(context, page, 'Pay 800 birr');
  await capture('waiting');
  await server.confirmPayment(providerRef);
  await page.getByText('Payment confirmed').waitFor();
  await capture('confirmed');
});

test('unpaid outcomes', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server) });
  await openTab(page, 'Pay');
  await server.failPayment(await startCheckout(context, page, 'Pay 800 birr'));
  await page.getByText('Payment failed').waitFor();
  await capture('failed');

  await page.getByRole('button', { name: 'Try again' }).click();
  await startCheckout(context, page, 'Pay 800 birr');
  await server.advanceClock({ minutes: 31 });
  await page.getByText('Payment expired').waitFor();
  await capture('expired');

  await server.setProviderBehavior('fail');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Pay 800 birr' }).click();
  await page.getByText("Payment couldn't start").waitFor();
  await capture('unopened');
});

test('overlapping payments', async ({ context, page, server, openApp, capture }) => {
  const member = await createMemberWithDues(server);
  const firstPayment = await createPendingPayment(member, { amount: 50_000 });
  await openApp({ member });
  await openTab(page, 'Pay');
  await page.getByRole('checkbox', { name: /2 days late/ }).click();
  await page.getByRole('button', { name: 'Pay 800 birr' }).waitFor();
  await capture('being-checked');

  await page.getByRole('button', { name: 'Pay 800 birr' }).click();
  await page.getByText('You may be paying twice').waitFor();
  await capture('overlap-warning');

  const providerRef = await startCheckout(context, page, 'Pay 800 birr anyway');
  await server.confirmPayment(firstPayment.providerRef);
  await server.confirmPayment(providerRef);
  await page.getByText('will be refunded').waitFor();
  await capture('refund');
});

test('offline', async ({ context, page, server, openApp, capture }) => {
  const member = await createMemberWithDues(server, THREE_GROUPS);
  await createConfirmedPayment(server, member, { amount: 30_000 });
  await openApp({ member });
  await openTab(page, 'Pay');
  await page.getByRole('button', { name: 'Pay 700 birr' }).waitFor();
  await context.setOffline(true);
  await capture('offline');
});

test('loading, failure and nothing to pay', async ({ page, server, openApp, capture }) => {
  await page.route('**/dues?*', () => {});
  await openApp({ member: await createMember(server) });
  await openTab(page, 'Pay');
  await capture('loading');

  await page.route('**/dues?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.reload();
  await openTab(page, 'Pay');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await page.unroute('**/dues?*');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Nothing to pay').waitFor();
  await capture('empty');
});

test('longest names and largest amounts', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server, LARGEST_GROUPS) });
  await openTab(page, 'Pay');
  await page.getByRole('button', { name: 'Pay 198,000,000 birr' }).waitFor();
  await capture('largest-choose');

  await openTab(page, 'Enter amount');
  await page.getByLabel('Amount to pay').fill('123,456,789.50');
  await page.getByRole('button', { name: 'Pay 123,456,789.50 birr' }).waitFor();
  await capture('largest-amount');

  await server.confirmPayment(await startCheckout(context, page, 'Pay 123,456,789.50 birr'));
  await page.getByText('Payment confirmed').waitFor();
  await capture('largest-confirmed');
});

test('over 3,000 dues', async ({ page, server, openApp, capture }) => {
  const groups = Array.from<unknown, IndebtedGroup>({ length: 4 }, (_, index) => ({
    name: `Daily equb ${index + 1}`,
    cycle: 'daily',
    shareAmount: 1000,
    organizerShareCount: 28,
    daysUntilDue: -1,
  }));
  await openApp({ member: await createMemberWithDues(server, groups) });
  await openTab(page, 'Pay');
  await page.getByRole('button', { name: /^Pay [\d,]+ birr/ }).waitFor();
  await capture('many-dues');
});

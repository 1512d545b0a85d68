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
import { clickButton, clickTab, failRequests, holdRequests } from '../support/pageActions';
import { test } from '../support/screenshots';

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
  await clickTab(page, 'Pay');
  await page.getByRole('button', { name: 'Pay 1,000 birr' }).waitFor();
  await capture('choose');

  await page.getByRole('button', { name: 'All groups' }).click();
  await page.getByRole('checkbox', { name: /Merkato Traders.*due now/ }).click();
  await capture('group-filter');
  await page.getByRole('button', { name: 'Close' }).click();

  await clickTab(page, 'Enter amount');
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
  await clickTab(page, 'Pay');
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
  await clickTab(page, 'Pay');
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
  await clickTab(page, 'Pay');
  await page.getByRole('button', { name: 'Pay 700 birr' }).waitFor();
  await context.setOffline(true);
  await capture('offline');

  await clickTab(page, 'Enter amount');
  await page.getByLabel('Amount to pay').fill('300');
  await capture('amount-offline');
});

test('a differing captured amount', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server) });
  await clickTab(page, 'Pay');
  await server.confirmPayment(await startCheckout(context, page, 'Pay 800 birr'), 65_000);
  await page.getByText('The provider collected 650 birr').waitFor();
  await capture('amount-differs');
});

test('a checkout that cannot open', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server) });
  await clickTab(page, 'Pay');
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No activity handles the URL.');
    };
  });
  await clickButton(page, 'Pay 800 birr');
  await page.getByText("The payment page couldn't be opened").waitFor();
  await capture('checkout-failed');
  await context.setOffline(true);
  await capture('waiting-offline');
});

test('a result that fails to load', async ({ page, server, openApp, capture }) => {
  const member = await createMemberWithDues(server);
  const { id } = await createPendingPayment(member, { amount: 50_000 });
  const failPayment = await holdRequests(page, `${server.baseUrl}/payments/${id}`);
  await openApp({ member });
  await clickButton(page, 'Resume payment');
  await capture('result-loading');
  failPayment();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('result-error');
});

test('a preview that fails', async ({ page, server, openApp, capture }) => {
  await failRequests(page, '**/payments/preview');
  await openApp({ member: await createMemberWithDues(server) });
  await clickTab(page, 'Pay');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('preview-error');
});

test('nothing due now', async ({ page, server, openApp, capture }) => {
  const member = await createMemberWithDues(server);
  await createConfirmedPayment(server, member, { isDueNow: true });
  await openApp({ member });
  await clickTab(page, 'Pay');
  await page.getByText('You can pay ahead').waitFor();
  await capture('paid-up');

  await clickButton(page, 'All groups');
  await page.getByRole('checkbox', { name: /Office Equb.*due now/ }).click();
  await clickButton(page, 'Apply');
  await page.getByRole('button', { name: 'Pay 300 birr' }).waitFor();
  await capture('one-group');

  await createConfirmedPayment(server, member, {
    amount: 30_000,
    groupIds: [member.groups[1]!.id],
  });
  await page.getByText('You owe nothing in this group').waitFor();
  await capture('settled-group');
});

test('loading, failure and nothing to pay', async ({ page, server, openApp, capture }) => {
  const failDues = await holdRequests(page, '**/dues?*');
  await openApp({ member: await createMember(server) });
  await clickTab(page, 'Pay');
  await capture('loading');
  failDues();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');

  await page.unroute('**/dues?*');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Nothing to pay').waitFor();
  await capture('empty');
});

test('longest names and largest amounts', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server, LARGEST_GROUPS) });
  await clickTab(page, 'Pay');
  await page.getByRole('button', { name: 'Pay 198,000,000 birr' }).waitFor();
  await capture('largest-choose');

  await clickTab(page, 'Enter amount');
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
  await clickTab(page, 'Pay');
  await page.getByRole('button', { name: /^Pay [\d,]+ birr/ }).waitFor();
  await capture('many-dues');

  await clickTab(page, 'Enter amount');
  await page.getByLabel('Amount to pay').fill('10,000');
  await page.getByRole('button', { name: /^Show more/ }).waitFor();
  await capture('many-lines-end', { isScrolledToEnd: true });
});

import type { Page } from '@playwright/test';

import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
  LARGEST_GROUPS,
} from '../support/dues';
import { createMember } from '../support/members';
import { failRequests, holdRequests } from '../support/pageActions';
import { createWonPayout } from '../support/payouts';
import {
  createMemberWithOverpayment,
  createMemberWithPayment,
  transferPayouts,
} from '../support/records';
import { expect, test } from '../support/screenshots';

const SELAM = { phone: '+251911000001' };
const MEMBER_WITHOUT_GROUPS = { phone: '+251911000005' };

test.use({ hasDemoData: true });

async function openLedger(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ledger' }).click();
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

test('ledger', async ({ page, openApp, capture }) => {
  await openApp({ member: SELAM });
  await openLedger(page);
  await expect(page.getByText(/ZUR/).first()).toBeVisible();
  await capture('ledger');

  await pressButton(page, 'All groups');
  await capture('group-filter');
  await page.getByRole('radio', { name: /Holiday Savings/ }).click();
  await capture('ledger-of-group');

  await pressButton(page, 'Any date');
  await capture('date-filter');
  await pressButton(page, /^To,/);
  await page.getByTestId('date-time-picker').fill('2020-01-01');
  await pressButton(page, 'Show these dates');
  await capture('ledger-without-matches');
});

test('ledger states', async ({ page, context, openApp, capture }) => {
  await holdRequests(page, '**/ledger?*');
  await openApp({ member: MEMBER_WITHOUT_GROUPS });
  await openLedger(page);
  await capture('ledger-loading');
  await context.setOffline(true);
  await capture('ledger-not-cached');
  await pressButton(page, 'Statement');
  await capture('statement-not-cached');
  await context.setOffline(false);

  await failRequests(page, '**/ledger?*');
  await page.reload();
  await openLedger(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 15_000 });
  await capture('ledger-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Retry');
  await capture('ledger-empty');
});

test('statement', async ({ page, context, openApp, capture }) => {
  await openApp({ member: SELAM });
  await openLedger(page);
  await pressButton(page, 'Statement');
  await capture('statement');
  await pressButton(page, 'Download');
  await page.getByText(/^Saved /).waitFor();
  await capture('statement-saved');

  await context.setOffline(true);
  await capture('statement-offline');
  await pressButton(page, 'Back');
  await capture('ledger-offline');
});

test.describe('receipts', () => {
  test.use({ hasDemoData: false });

  test('payment receipt', async ({ page, context, server, openApp, capture }) => {
    await openApp({ member: await createMemberWithPayment(server) });
    await openLedger(page);
    const failReceipt = await holdRequests(page, '**/receipts/*');
    await pressButton(page, /Payment to 2 groups/);
    await capture('receipt-loading');
    failReceipt();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('receipt-error');
    await context.setOffline(true);
    await capture('receipt-not-cached');

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.setOffline(false);
    await page.reload();
    await openLedger(page);
    await pressButton(page, /Payment to 2 groups/);
    await capture('receipt-payment');
    await context.setOffline(true);
    await capture('receipt-offline');
  });

  test('payout receipt', async ({ page, server, openApp, capture }) => {
    const member = await createMember(server);
    await createWonPayout(server, member, { paidAmount: 70_000, roundNumber: 2 });
    await transferPayouts(server, member);
    await openApp({ member });
    await openLedger(page);
    await capture('ledger-with-deduction');
    await pressButton(page, /Dues paid from/);
    await capture('receipt-payout');
  });

  test('refund receipt', async ({ page, server, openApp, capture }) => {
    const member = await createMemberWithOverpayment(server);
    await transferPayouts(server, member);
    await openApp({ member });
    await openLedger(page);
    await capture('ledger-with-refund');
    await pressButton(page, /^.?Refund/);
    await capture('receipt-refund');

    await pressButton(page, 'Back');
    await pressButton(page, /Paid above your dues/);
    await capture('receipt-overpayment');
  });

  test('unconfirmed items', async ({ page, server, openApp, capture }) => {
    const member = await createMemberWithDues(server);
    await createPendingPayment(member, { amount: 50_000 });
    await server.advanceClock({ minutes: 31 });
    await server.failPayment((await createPendingPayment(member, { amount: 80_000 })).providerRef);
    await openApp({ member });
    await openLedger(page);
    await page.getByText('Payment expired').waitFor();
    await capture('ledger-unconfirmed');
  });

  test('largest values', async ({ page, server, openApp, capture }) => {
    const member = await createMemberWithDues(server, LARGEST_GROUPS);
    await createConfirmedPayment(server, member, { amount: 9_900_000_000 });
    await createConfirmedPayment(server, member, { amount: 50_000_000_050 });
    await openApp({ member });
    await openLedger(page);
    await capture('ledger-largest');
    await pressButton(page, /Payment to 2 groups/);
    await capture('receipt-largest');
  });
});

import type { Page } from '@playwright/test';

import { failTransfer, holdPayout, releasePayout } from '@/api/generated/sdk.gen';
import type { Payout } from '@/api/generated/types.gen';

import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
} from '../support/dues';
import { createMember, createReviewer } from '../support/members';
import { clickButton, holdRequests } from '../support/pageActions';
import {
  claimPayoutAs,
  confirmPayoutAs,
  createPayoutPushData,
  createWonPayout,
} from '../support/payouts';
import { test } from '../support/screenshots';

const LONG_NAME = 'Merkato Wholesale Spice and Coffee Traders Association No. 2';

async function openPayout(page: Page, payout: Payout): Promise<void> {
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.evaluate((data) => window.zur.tapNotification(data), createPayoutPushData(payout));
}

async function waitForRefresh(page: Page, text: string): Promise<void> {
  await page.evaluate(() => window.zur.reopenAfterMinutes(0));
  await page.getByText(text, { exact: true }).waitFor();
}

test('a payout from pending to confirmed', async ({ page, server, openApp, capture }) => {
  const winner = await createMember(server);
  const reviewer = await createReviewer(server);
  const payout = await createWonPayout(server, winner, {
    shareAmount: 250_000,
    paidAmount: 400_000,
    roundNumber: 2,
  });
  const request = { client: reviewer.client, path: { id: payout.id } };
  await openApp({ member: winner });
  await openPayout(page, payout);
  await page.getByText('How it adds up').waitFor();
  await capture('pending');

  await holdPayout({ ...request, body: { reason: 'We are checking the name on your wallet.' } });
  await waitForRefresh(page, 'A reviewer put this on hold');
  await capture('held');

  await releasePayout(request);
  await claimPayoutAs(reviewer, payout);
  await waitForRefresh(page, 'Sent');
  await capture('sent');

  await failTransfer({ ...request, body: { reason: 'No wallet is registered on this number.' } });
  await waitForRefresh(page, 'The last transfer failed');
  await capture('failed');

  await claimPayoutAs(reviewer, payout);
  await confirmPayoutAs(reviewer, payout);
  await waitForRefresh(page, 'Confirmed');
  await capture('confirmed');
  await capture('confirmed-end', { isScrolledToEnd: true });
});

test('a payout of 0, offline', async ({ page, context, server, openApp, capture }) => {
  const winner = await createMember(server);
  const terms = { name: LONG_NAME, shareAmount: 100_000_000, paidAmount: 0, roundNumber: 2 };
  const payout = await createWonPayout(server, winner, terms);
  await openApp({ member: winner });
  await openPayout(page, payout);
  await page.getByText('How it adds up').waitFor();
  await context.setOffline(true);
  await capture('zero-offline');
});

test('a payout that fails to load', async ({ page, server, openApp, capture }) => {
  const payout = await createWonPayout(server, await createMember(server));
  await openApp({ member: await createMember(server) });
  const failPayout = await holdRequests(page, '**/payouts/*');
  await openPayout(page, payout);
  await capture('loading');
  failPayout();
  await page.getByText("This couldn't be loaded").waitFor();
  await capture('error');
});

test('a change of payout account', async ({ page, server, openApp, capture }) => {
  const winner = await createMember(server);
  const payout = await createWonPayout(server, winner);
  await openApp({ member: winner });
  await openPayout(page, payout);
  await page.getByRole('button', { name: /Wallet on your number/ }).click();
  await page.getByText('Use another account').waitFor();
  await capture('account');

  await page.getByRole('tab', { name: 'Bank account' }).click();
  await page.getByRole('button', { name: 'Confirm with a code' }).click();
  await capture('account-invalid', { isScrolledToEnd: true });

  await page.getByRole('button', { name: 'Commercial Bank of Ethiopia' }).click();
  await page.getByLabel('Account number').fill('1000 2345 67890');
  await clickButton(page, 'Back');
  await page.getByText('Leave without saving?').waitFor();
  await capture('account-discard');

  await clickButton(page, 'Keep editing');
  await page.getByRole('button', { name: 'Confirm with a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await capture('account-code');

  const code = await server.getLastCode(winner.phone);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await page.getByText("That code isn't right").waitFor();
  await capture('account-code-refused');

  await page.getByLabel('6-digit code').fill(code);
  await page.getByText('Payout account changed').waitFor();
  await capture('account-changed');

  await clickButton(page, 'Back');
  await page.getByText('Transfer to your account').waitFor();
  await capture('blocked');
});

test('a payout account that fails to load', async ({ page, server, openApp, capture }) => {
  const winner = await createMember(server);
  const payout = await createWonPayout(server, winner);
  const failAccount = await holdRequests(page, '**/me/payout-account');
  await openApp({ member: winner });
  await openPayout(page, payout);
  await clickButton(page, /Wallet on your number/);
  await capture('account-loading');
  failAccount();
  await page.getByText("This couldn't be loaded").waitFor();
  await capture('account-error');
});

test('a refund', async ({ page, server, openApp, capture }) => {
  const member = await createMemberWithDues(server);
  const scope = { isDueNow: true };
  const duplicate = await createPendingPayment(member, scope);
  await createConfirmedPayment(server, member, scope);
  await server.confirmPayment(duplicate.providerRef);
  await openApp({ member });
  await page.getByRole('button', { name: /Refund of/ }).click();
  await page.getByText('You paid more than you owed').waitFor();
  await capture('refund');
});

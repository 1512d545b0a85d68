import type { Page } from '@playwright/test';

import { changePayoutAccount, requestCode } from '@/api/generated/sdk.gen';

import { createMember, createReviewer } from '../support/members';
import { clickButton, holdRequests } from '../support/pageActions';
import { claimPayoutAs, createWonPayout } from '../support/payouts';
import { createMemberWithOverpayment } from '../support/records';
import { test } from '../support/screenshots';

async function openMoneyQueue(page: Page): Promise<void> {
  await clickButton(page, /Review queue/);
  await page.getByRole('tab', { name: 'Money' }).click();
}

test('an empty queue and log', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createReviewer(server) });
  await openMoneyQueue(page);
  await page.getByText('Nothing to send').waitFor();
  await capture('empty');

  await clickButton(page, 'Audit log');
  await page.getByText('No entries yet').waitFor();
  await capture('audit-log-empty');
});

test('a transfer with a shortfall', async ({ page, server, openApp, capture }) => {
  const winner = await createMember(server, 'Woldemariam Gebreegziabher Hailemichael');
  await createWonPayout(server, winner, { shareAmount: 100_000_000, paidAmount: 150_000_000 });
  await createWonPayout(server, await createMember(server, 'ሐና ግርማ'), { name: 'የቢሮ እቁብ' });
  await openApp({ member: await createReviewer(server) });
  await openMoneyQueue(page);
  await clickButton(page, /Woldemariam/);
  await page.getByRole('checkbox').waitFor();
  await capture('claim');

  await clickButton(page, 'Put on hold');
  await page.getByLabel('Why is it on hold?').fill('The group is short of cash this week.');
  await capture('hold-reason');
  await clickButton(page, 'Put on hold');
  await page.getByRole('button', { name: 'Release the hold' }).waitFor();
  await capture('held');

  await clickButton(page, 'Release the hold');
  await page.getByRole('checkbox').click();
  await clickButton(page, /Claim to send/);
  await page.getByLabel('Transfer reference').waitFor();
  await capture('transfer');
  await clickButton(page, 'Close');
  await capture('queue-claimed');

  await clickButton(page, /Woldemariam/);
  await page.getByLabel('Transfer reference').fill('FT27'.repeat(20));
  await clickButton(page, /^Confirm/);
  await page.getByText('Use at most 64 characters.').waitFor();
  await capture('transfer-refused', { isScrolledToEnd: true });

  await page.getByLabel('Transfer reference').fill('FT27010XK4P2');
  await clickButton(page, /^Confirm/);
  await page.getByRole('button', { name: 'Next transfer' }).waitFor();
  await capture('confirmed');

  await clickButton(page, 'Close');
  await clickButton(page, 'Audit log');
  await page.getByText('Hold released').waitFor();
  await capture('audit-log');
});

test('transfers with nothing to claim', async ({ page, server, openApp, capture }) => {
  const reviewer = await createReviewer(server);
  await createWonPayout(server, reviewer);
  const debtor = await createMember(server, 'Yonas Tadesse');
  await createWonPayout(server, debtor, { paidAmount: 0, roundNumber: 2 });
  const payout = await createWonPayout(server, await createMember(server, 'Marta Haile'));
  await claimPayoutAs(await createReviewer(server, 'Abel Kebede'), payout);
  await openApp({ member: reviewer });
  await openMoneyQueue(page);
  await page.getByText('Transfers', { exact: true }).waitFor();
  await capture('queue-exceptions');

  for (const [name, rowName, text] of [
    ['own', /Hirut Bekele.*Round 1/, 'This is your own money'],
    ['zero', /Yonas Tadesse.*Round 2/, 'nothing to transfer'],
    ['claimed-by-other', /Marta Haile/, 'Another reviewer is sending this'],
  ] as const) {
    await clickButton(page, rowName);
    await page.getByText(text).waitFor();
    await capture(name);
    await clickButton(page, 'Close');
  }
});

test('a failed transfer after a takeover', async ({ page, server, openApp, capture }) => {
  const winner = await createMember(server, 'Marta Haile');
  const payout = await createWonPayout(server, winner);
  await claimPayoutAs(await createReviewer(server, 'Abel Kebede'), payout);
  await server.advanceClock({ hours: 25 });
  const { client, phone, displayName: holderName } = winner;
  await requestCode({ client, body: { phone } });
  const code = await server.getLastCode(phone);
  await changePayoutAccount({
    client,
    body: { kind: 'wallet', providerName: 'telebirr', accountNumber: phone, holderName, code },
  });
  await openApp({ member: await createReviewer(server) });
  await openMoneyQueue(page);
  await clickButton(page, /Marta Haile/);
  await page.getByText('Another reviewer claimed this').waitFor();
  await capture('takeover');

  await clickButton(page, 'Report a failed transfer');
  await capture('failure-reason');
  await page
    .getByLabel('Why did the transfer fail?')
    .fill('No wallet is registered on this number.');
  await clickButton(page, 'Return it to the queue');
  await page.getByText('The last transfer failed').waitFor();
  await capture('failed-and-blocked');
});

test('a refund, offline', async ({ context, page, server, openApp, capture }) => {
  await createMemberWithOverpayment(server);
  await openApp({ member: await createReviewer(server) });
  await openMoneyQueue(page);
  await clickButton(page, /Selam Tesfaye.*Refund/);
  await page.getByText('Waiting since').waitFor();
  await context.setOffline(true);
  await capture('refund-offline');
});

test('loading and failure', async ({ page, server, openApp, capture }) => {
  const payout = await createWonPayout(server, await createMember(server));
  const failQueue = await holdRequests(page, '**/review/payouts');
  await openApp({ member: await createReviewer(server) });
  await openMoneyQueue(page);
  await capture('queue-loading');
  failQueue();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('queue-error');

  await page.unrouteAll();
  const failPayout = await holdRequests(page, `**/review/payouts/${payout.id}`);
  await clickButton(page, 'Retry');
  await clickButton(page, /Selam Tesfaye/);
  await capture('sheet-loading');
  failPayout();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('sheet-error');

  await clickButton(page, 'Close');
  const failLog = await holdRequests(page, '**/review/audit-log');
  await clickButton(page, 'Audit log');
  await capture('audit-log-loading');
  failLog();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('audit-log-error');
});

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('the queue', async ({ page, openApp, capture }) => {
    await openApp({ member: { phone: '+251911000003' } });
    await openMoneyQueue(page);
    await page.getByText('Transfers', { exact: true }).waitFor();
    await capture('queue');

    await clickButton(page, 'Being sent');
    await clickButton(page, 'Refunds');
    await page.getByText('Nothing matches').waitFor();
    await capture('queue-no-match');
  });
});

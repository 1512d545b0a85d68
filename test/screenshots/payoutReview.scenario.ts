import type { Page } from '@playwright/test';

import { createMember, createReviewer } from '../support/members';
import { createWonPayout } from '../support/payouts';
import { test } from '../support/screenshots';

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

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

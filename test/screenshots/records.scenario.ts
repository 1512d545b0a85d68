import type { Page } from '@playwright/test';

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
  await expect(page.getByText(/ZUR-/).first()).toBeVisible();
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

test('ledger states', async ({ page, openApp, capture }) => {
  await page.route('**/ledger?*', () => {});
  await openApp({ member: MEMBER_WITHOUT_GROUPS });
  await openLedger(page);
  await capture('ledger-loading');

  await page.route('**/ledger?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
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

  await context.setOffline(true);
  await capture('statement-offline');
  await pressButton(page, 'Back');
  await capture('ledger-offline');
});

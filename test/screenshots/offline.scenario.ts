import { expect, test } from '../support/screenshots';

test.use({ hasDemoData: true });

test('cold start without the server', async ({ page, server, openApp, capture }) => {
  await openApp({ member: { phone: '+251911000001' } });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('receiptNumber'));
  await server.stop();
  await page.reload();
  await expect(page.getByText(/You're offline · last updated/)).toBeVisible();
  await capture('home');

  await page
    .getByRole('button', { name: /Draw at/ })
    .first()
    .click();
  await capture('draw');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await capture('notifications');
  await page.getByRole('button', { name: 'Back' }).click();

  for (const name of ['Pay', 'Ledger', 'Settings', 'Groups']) {
    await page.getByRole('tab', { name }).click();
    await capture(name.toLowerCase());
  }
  await page.getByRole('tab', { name: 'Discover' }).click();
  await capture('discover');

  await page.getByRole('tab', { name: 'My groups' }).click();
  await page
    .getByRole('button', { name: /Merkato Traders/ })
    .last()
    .click();
  await capture('group');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('timeline');
});

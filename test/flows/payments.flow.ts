import { createMemberWithDues, THREE_GROUPS } from '../support/dues';
import { expect, test } from '../support/preview';

test('pays three groups in one payment through the checkout page', async ({
  context,
  page,
  server,
  openApp,
}) => {
  await openApp({ member: await createMemberWithDues(server, THREE_GROUPS) });
  await page.getByRole('button', { name: 'Pay all at once' }).click();
  const checkoutOpening = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Pay 1,000 birr' }).click();

  const checkout = await checkoutOpening;
  await checkout.getByRole('button', { name: 'Pay 1,000 birr' }).click({ noWaitAfter: true });

  await expect(page.getByText('Payment confirmed')).toBeVisible();
  await expect(page.getByText('ZUR-000001')).toBeVisible();
  await expect(page.getByText('In full')).toHaveCount(3);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText("You're all paid up")).toBeVisible();
  expect(await server.getAuditViolations()).toEqual([]);
});

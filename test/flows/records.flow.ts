import { downloadPdfText } from '../support/pageActions';
import { expect, test } from '../support/preview';
import { createMemberWithPayment } from '../support/records';

test('a member downloads a receipt, and reads it again after a restart without the server', async ({
  page,
  server,
  openApp,
}) => {
  async function openReceipt(): Promise<void> {
    await page.getByRole('tab', { name: 'Ledger' }).click();
    await page.getByRole('button', { name: /Payment to 2 groups/ }).click();
  }

  await openApp({ member: await createMemberWithPayment(server, 'ሰላም ተስፋዬ') });
  await openReceipt();
  expect(await downloadPdfText(page)).toContain('ሰላም ተስፋዬ');

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('memberName'));
  await server.stop();
  await page.reload();
  await openReceipt();

  await expect(page.getByText('200 left')).toBeVisible();
  await expect(page.getByText(/You're offline · last updated/).last()).toBeVisible();
});

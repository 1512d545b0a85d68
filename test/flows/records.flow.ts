import { execFileSync } from 'node:child_process';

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
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download' }).click();
  const text = execFileSync('pdftotext', [await (await download).path(), '-']).toString();
  expect(text).toContain('ሰላም ተስፋዬ');

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('memberName'));
  await server.stop();
  await page.reload();
  await openReceipt();

  await expect(page.getByText('200 left')).toBeVisible();
  await expect(page.getByText(/You're offline · last updated/).last()).toBeVisible();
});

import { createPhone } from '../support/members';
import { expect, test } from '../support/preview';

test('a new member signs in, stays signed in after a reload, and signs out', async ({
  page,
  server,
  openApp,
}) => {
  const phone = createPhone();
  await openApp();

  await page.getByLabel('Phone number').pressSequentially(`0${phone.slice(4)}`);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').pressSequentially(await server.getLastCode(phone));
  await page.getByLabel('Your name').fill('Selam Tesfaye');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out of this phone' }).click();

  await expect(page.getByLabel('Phone number')).toBeVisible();
});

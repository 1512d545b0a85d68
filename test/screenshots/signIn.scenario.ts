import { listSessions, revokeSession } from '@/api/generated/sdk.gen';

import { createMember, createPhone } from '../support/members';
import { expect, test } from '../support/screenshots';

test('first sign-in', async ({ page, server, openApp, capture }) => {
  const phone = createPhone();
  await openApp();
  await page.getByLabel('Phone number').fill(phone);
  await capture('welcome');

  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByLabel('6-digit code').fill('482');
  await capture('code');

  await page.getByLabel('6-digit code').fill(await server.getLastCode(phone));
  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('profile-invalid');

  await page.getByLabel('Your name').fill('Selam Tesfaye');
  await capture('profile');
});

test('refusals', async ({ page, server, openApp, capture }) => {
  const phone = createPhone();
  await openApp();
  await page.getByLabel('Phone number').fill('0911');
  await page.getByRole('button', { name: 'Send my code' }).click();
  await capture('welcome-invalid');

  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  const incorrectCode = (await server.getLastCode(phone)) === '000000' ? '111111' : '000000';
  for (const remainingCount of [4, 3, 2, 1]) {
    await page.getByLabel('6-digit code').fill(incorrectCode);
    await expect(page.getByText(`Tries left: ${remainingCount}`)).toBeVisible();
  }
  await capture('code-incorrect');

  await page.getByLabel('6-digit code').fill(incorrectCode);
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await capture('code-locked');
});

test('offline', async ({ page, context, openApp, capture }) => {
  await openApp();
  await page.getByLabel('Phone number').fill(createPhone());
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await page.getByRole('alert').waitFor();
  await capture('welcome-offline');
});

test('revoked session', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  await openApp({ member });
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  const { client } = member;
  const { data: sessions } = await listSessions({ client });
  const appSession = sessions.items.find((session) => !session.isCurrent)!;
  await revokeSession({ client, path: { id: appSession.id } });
  await page.getByText('You have been signed out').waitFor();
  await capture('welcome-signed-out');
});

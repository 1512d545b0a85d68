import {
  createConfirmedPayment,
  createMemberWithDues,
  createPendingPayment,
} from '../support/dues';
import { createOpenGroup, createStartedGroup } from '../support/groups';
import { createMember, createSession } from '../support/members';
import { clickButton, clickTab, failRequests, holdRequests } from '../support/pageActions';
import { createWonPayout } from '../support/payouts';
import { expect, test } from '../support/screenshots';

const LONG_NAME = 'Woizero Selamawit Tesfamariam Gebreegziabher Haileselassie';

test('settings and sheets', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Show my number')).toBeVisible();
  await capture('settings');
  await capture('settings-end', { isScrolledToEnd: true });

  const sheets = {
    name: 'Change my name',
    reminders: 'Reminders',
    'sign-out': 'Sign out',
  };
  for (const [name, buttonName] of Object.entries(sheets)) {
    await page.getByRole('button', { name: buttonName }).click();
    await capture(`sheet-${name}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: 'How an equb works' }).click();
  await capture('guide');
  await capture('guide-end', { isScrolledToEnd: true });
});

test('offline with a long name', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server, LONG_NAME) });
  await page.evaluate(() => Object.assign(window.zur, { isBiometricsEnrolled: false }));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Show my number')).toBeVisible();
  await context.setOffline(true);
  await capture('settings-offline');

  await page.getByText('Security').evaluate((heading) => heading.scrollIntoView());
  await capture('settings-not-enrolled');

  await clickButton(page, 'Sign out');
  await capture('sheet-sign-out-offline');
});

test('export', async ({ context, page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Export my data' }).click();
  await capture('export');

  await context.setOffline(true);
  await capture('export-offline');
});

test('sessions', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  await createSession(server, member.phone, 'TECNO Spark 20 Pro Plus');
  await openApp({ member });
  await page.getByRole('tab', { name: 'Settings' }).click();
  const failHeldRequests = await holdRequests(page, '**/sessions?*');
  await page.getByRole('button', { name: 'Active sessions' }).click();
  await capture('sessions-loading');
  failHeldRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('sessions-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('This phone')).toBeVisible();
  await capture('sessions');

  await page.getByRole('button', { name: 'Sign out TECNO' }).click();
  await capture('sessions-revoke');
});

test('deletion', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('What is erased').waitFor();
  await capture('deletion');
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await capture('deletion-confirm');

  await page.getByRole('button', { name: 'Yes, delete my account' }).click();
  await expect(page.getByRole('button', { name: 'Keep my account' })).toBeVisible();
  await capture('deletion-scheduled');

  await clickButton(page, 'Back');
  await page.getByRole('heading', { name: 'Settings' }).scrollIntoViewIfNeeded();
  await capture('settings-deletion-pending');
});

test('blocked deletion', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  await createStartedGroup(server, { organizer: member });
  await createOpenGroup(server, { organizer: member, name: 'የቢሮ እቁብ' });
  await openApp({ member });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Still running')).toBeVisible();
  await capture('deletion-blocked');
});

test('deletion blocked by payouts', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  await createWonPayout(server, member, { roundNumber: 2, paidAmount: 200_000 });
  await openApp({ member });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('still on its way to you').first().waitFor();
  await capture('deletion-blocked-payout');
});

test('deletion blocked by a refund', async ({ page, server, openApp, capture }) => {
  const member = await createMemberWithDues(server);
  const latePayment = await createPendingPayment(member, { isDueNow: true });
  await createConfirmedPayment(server, member, { isDueNow: true });
  await server.confirmPayment(latePayment.providerRef);
  await openApp({ member });
  await clickTab(page, 'Settings');
  await clickButton(page, 'Delete my account');
  await page.getByRole('button', { name: /^Refund/ }).waitFor();
  await capture('deletion-blocked-refund', { isScrolledToEnd: true });
});

test('a setting that cannot be saved', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await clickTab(page, 'Settings');
  await failRequests(page, `${server.baseUrl}/me`);
  await page.getByRole('switch', { name: 'Show my number' }).click();
  await page.getByText(/went wrong/).waitFor();
  await capture('settings-save-error');
});

test('lock', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.evaluate(() => Object.assign(window.zur, { biometricResult: 'success' }));
  await page.getByRole('switch', { name: 'Fingerprint or face unlock' }).click();
  await page.getByRole('switch', { name: 'Fingerprint or face unlock', checked: true }).waitFor();

  await page.evaluate(() =>
    Object.assign(window.zur, { biometricResult: 'failed' }).reopenAfterMinutes(6),
  );
  await expect(page.getByText("We couldn't recognize you")).toBeVisible();
  await capture('lock-failed');

  await page.evaluate(() =>
    Object.assign(window.zur, { isBiometricsEnrolled: false }).reopenAfterMinutes(1),
  );
  await expect(page.getByText('no longer has a fingerprint')).toBeVisible();
  await capture('lock-not-enrolled');

  await clickButton(page, 'Text me a code');
  await page.getByLabel('6-digit code').waitFor();
  await capture('lock-code');
});

import { createMember } from '../support/members';
import { test } from '../support/screenshots';

const BELL = { name: /^Notifications/ };

test('an empty inbox', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByRole('button', BELL).click();
  await page.getByText('Nothing here yet').waitFor();
  await capture('empty');
});

test('an inbox that is loading', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.route('**/notifications', () => {});
  await page.getByRole('button', BELL).click();
  await capture('loading');
});

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });
  const member = { phone: '+251911000001' };

  test('the inbox', async ({ page, context, server, openApp, capture }) => {
    await server.advanceClock({ days: 1 });
    await openApp({ member });
    await page.getByText('Never miss a due').scrollIntoViewIfNeeded();
    await capture('permission-offer');

    await page.getByRole('button', { name: 'Turn on notifications' }).click();
    await page.getByRole('button', BELL).click();
    await page.getByText(/\d+ unread$/).waitFor();
    await capture('inbox');

    await page.getByRole('button', { name: 'Mark all as read' }).click();
    await page.getByText(/\d+ unread$/).waitFor({ state: 'hidden' });
    await context.setOffline(true);
    await capture('inbox-read-offline');
  });

  test('a denied permission', async ({ page, openApp, capture }) => {
    await openApp({ member });
    await page.getByText('Never miss a due').waitFor();
    await page.evaluate(() => Object.assign(window.zur, { willGrantNotifications: false }));
    await page.getByRole('button', { name: 'Turn on notifications' }).click();
    await page.getByRole('button', BELL).click();
    await page.getByText('Open phone settings').waitFor();
    await capture('permission-denied');
  });
});

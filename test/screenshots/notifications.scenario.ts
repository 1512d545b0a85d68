import type { GroupEvent, NotificationBody, PageNotification } from '@/api/generated/types.gen';

import { createMemberWithDues, LARGEST_GROUPS } from '../support/dues';
import { createMember } from '../support/members';
import { holdRequests } from '../support/pageActions';
import { test } from '../support/screenshots';

const BELL = { name: /^Notifications/ };

const PAYMENT = { amount: 80_000, paymentId: '' };
const PAYOUT = { kind: 'payoutUpdated', payoutKind: 'pot', payoutId: '', amount: 500_000 } as const;
const GROUP = { groupId: '', groupName: 'Merkato Traders' };
const LONG_NAME_GROUP = { groupId: '', groupName: LARGEST_GROUPS[0]!.name! };
const GROUP_EVENTS: GroupEvent[] = ['joinRequested', 'filled', 'termsChanged', 'rejected'];

/** The kinds that the demo inbox lacks, a screenful at a time. */
const SAMPLE_BODIES: Record<string, NotificationBody[]> = {
  payments: [
    { ...PAYMENT, kind: 'paymentConfirmed', receiptId: '', refundAmount: 30_000 },
    { ...PAYMENT, kind: 'paymentFailed' },
    { ...PAYMENT, kind: 'paymentExpired' },
    { kind: 'payoutAccountChanged' },
  ],
  payouts: [
    {
      ...GROUP,
      kind: 'drawWon',
      amount: 10_000_000_000,
      payoutId: '',
      roundId: '',
      roundNumber: 100,
    },
    { ...PAYOUT, event: 'transferFailed' },
    { ...PAYOUT, event: 'held' },
    { ...PAYOUT, event: 'sent', payoutKind: 'refund' },
    { ...PAYOUT, event: 'confirmed' },
  ],
  groups: GROUP_EVENTS.map((event, index) => ({
    ...(index === 0 ? LONG_NAME_GROUP : GROUP),
    kind: 'groupUpdated',
    event,
  })),
};

test('an empty inbox', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByRole('button', BELL).click();
  await page.getByText('Nothing here yet').waitFor();
  await capture('empty');
});

test('the offer of notifications', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMemberWithDues(server) });
  await page.getByText('Never miss a due').waitFor();
  await capture('permission-offer', { isScrolledToEnd: true });
});

test('loading and failure', async ({ page, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  const failInbox = await holdRequests(page, '**/notifications');
  await page.getByRole('button', BELL).click();
  await capture('loading');
  failInbox();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});

for (const [name, bodies] of Object.entries(SAMPLE_BODIES)) {
  test(`items about ${name}`, async ({ page, server, openApp, capture }) => {
    const member = await createMember(server);
    const createdAt = (await server.getTime()).toISOString();
    const json: PageNotification = {
      items: bodies.map((body, index) => ({
        id: String(index),
        userId: member.id,
        type: 'groupUpdate',
        body,
        createdAt,
        readAt: null,
      })),
      nextCursor: null,
    };
    await page.route('**/notifications', (route) => route.fulfill({ json }));
    await openApp({ member });
    await page.evaluate(() => localStorage.setItem('notificationPermission', 'granted'));
    await page.reload();
    await page.getByRole('button', BELL).click();
    await page.getByText('Today').waitFor();
    await capture(`items-${name}`);
  });
}

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });
  const member = { phone: '+251911000001' };

  test('the inbox', async ({ page, context, server, openApp, capture }) => {
    await server.advanceClock({ days: 1 });
    await openApp({ member });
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

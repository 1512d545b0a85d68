import { cancelGroup, rejectGroup, updateGroup, updateProfile } from '@/api/generated/sdk.gen';

import { createOpenGroup, createStartedGroup } from '../support/groups';
import { createMember, createReviewer } from '../support/members';
import { createVerifiedGroup, joinAs } from '../support/memberships';
import { clickButton, holdRequests } from '../support/pageActions';
import { expect, test } from '../support/screenshots';

test('outsider', async ({ page, context, server, openApp, capture }) => {
  const { id } = await createVerifiedGroup(server, {
    organizer: await createMember(server, 'Marta Haile'),
    reviewer: await createReviewer(server),
    name: 'Piassa Shop Owners',
    description: 'Shop owners around Piassa. We have run this equb on paper for nine years.',
    maxSharesPerMember: 3,
    organizerShareCount: 3,
  });
  await openApp({ member: await createMember(server), path: `/groups/${id}` });
  await expect(page.getByText('Marta Haile')).toBeVisible();
  await capture('outsider');
  await capture('outsider-end', { isScrolledToEnd: true });
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('planned-timeline');
  await page.getByRole('tab', { name: 'Members' }).click();
  await capture('members-hidden');

  await page.getByRole('button', { name: 'Join this group' }).click();
  await page.getByRole('button', { name: 'Increase Shares' }).click();
  await capture('join');
  await page.getByRole('button', { name: 'Join with 2 shares' }).click();
  await capture('join-unaccepted', { isScrolledToEnd: true });
  await page.getByRole('checkbox').click();
  await context.setOffline(true);
  await capture('join-offline', { isScrolledToEnd: true });
});

test('member before the start', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  const organizer = await createMember(server, 'Marta Haile');
  const { id } = await createOpenGroup(server, { organizer, members: [member] });
  await updateGroup({ client: organizer.client, path: { id }, body: { shareAmount: 75_000 } });
  await openApp({ member, path: `/groups/${id}` });
  await expect(page.getByText('The terms have changed')).toBeVisible();
  await capture('new-terms');
  await page.getByRole('button', { name: 'Read the new terms' }).click();
  await capture('accept-terms');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Leave the group' }).click();
  await capture('leave');
});

test('pending request in the largest group', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  const group = await createOpenGroup(server, {
    organizer: await createMember(server, 'Woizero Betelhem Assefa Woldemariam'),
    name: 'Addis Ketema Wholesale Coffee and Spice Merchants Big Equb 2',
    shareAmount: 100_000_000,
    totalShares: 100,
    maxSharesPerMember: 50,
  });
  await joinAs(member, group, 25);
  await openApp({ member, path: `/groups/${group.id}` });
  await expect(page.getByText('Waiting for the organizer')).toBeVisible();
  await capture('pending');
  await page.getByRole('button', { name: 'Change my shares' }).click();
  await capture('change-shares');
  await clickButton(page, 'Close');
  await clickButton(page, 'More actions');
  await capture('pending-menu');
  await clickButton(page, 'Withdraw my request');
  await capture('withdraw');
});

test('outsider of a full group', async ({ page, server, openApp, capture }) => {
  const group = await createVerifiedGroup(server, {
    organizer: await createMember(server, 'Marta Haile'),
    reviewer: await createReviewer(server),
    name: 'የአዲስ ከተማ ክፍለ ከተማ የቡናና የቅመማ ቅመም ጅምላ ነጋዴዎች የመረዳጃና የቁጠባ ትልቁ እቁብ',
    totalShares: 2,
  });
  await joinAs(await createMember(server), group);
  await openApp({ member: await createMember(server), path: `/groups/${group.id}` });
  await expect(page.getByText(/^Every seat is taken/)).toBeVisible();
  await capture('full');
});

test('organizer of a draft', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const { id } = await createOpenGroup(server, { organizer, isDraft: true });
  await server.advanceClock({ days: 3 });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await expect(page.getByText(/^This is a draft/)).toBeVisible();
  await capture('draft');
  await clickButton(page, 'Open the group');
  await capture('draft-open');
});

test('organizer of a rejected group', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const { id } = await createOpenGroup(server, { organizer, visibility: 'public' });
  const { client } = await createReviewer(server);
  await rejectGroup({ client, path: { id }, body: { reason: 'Say who the group is for.' } });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await expect(page.getByText('Say who the group is for.')).toBeVisible();
  await capture('rejected');
  await page.getByRole('button', { name: 'More actions' }).click();
  await capture('menu');
});

test('organizer of an active group', async ({ page, context, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const memberWithPhone = await createMember(server, 'Dawit Alemu');
  const members = [memberWithPhone];
  for (const name of ['ሐና ግርማ', 'Marta Haile', 'Marta Haile']) {
    members.push(await createMember(server, name));
  }
  await updateProfile({ client: memberWithPhone.client, body: { showPhone: true } });
  const { id } = await createStartedGroup(server, { organizer, members, organizerShareCount: 2 });
  await server.advanceClock({ days: 10 });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await expect(page.getByText('My contribution')).toBeVisible();
  await capture('active');
  await page.getByText('My contribution').evaluate((heading) => heading.scrollIntoView());
  await capture('active-contribution');
  await capture('active-end', { isScrolledToEnd: true });
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('timeline');
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByText('5 members', { exact: true })).toBeVisible();
  await capture('members');
  await context.setOffline(true);
  await capture('members-offline');
});

test('in review, then cancelled', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const { id } = await createOpenGroup(server, { organizer, visibility: 'public' });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await expect(page.getByText('A reviewer is checking this group')).toBeVisible();
  await capture('in-review');

  await cancelGroup({ client: organizer.client, path: { id } });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await expect(page.getByText('This group was cancelled')).toBeVisible();
  await capture('cancelled');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('cancelled-timeline');
});

test('completed', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const { id } = await createStartedGroup(server, { organizer });
  await server.advanceClock({ days: 10 });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await expect(page.getByText('Every round has been drawn')).toBeVisible();
  await capture('completed');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await capture('completed-timeline');
});

test('unavailable, loading and error', async ({ page, server, openApp, capture }) => {
  const member = await createMember(server);
  const { id } = await createOpenGroup(server, { organizer: await createMember(server) });
  await openApp({ member, path: `/groups/${id}` });
  await expect(page.getByText("This group isn't available")).toBeVisible();
  await capture('unavailable');

  const failRequests = await holdRequests(page, `${server.baseUrl}/groups/${id}`);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await capture('loading');
  failRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('error');
});

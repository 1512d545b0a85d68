import { cancelGroup } from '@/api/generated/sdk.gen';

import { createOpenGroup, createStartedGroup } from '../support/groups';
import { createMember, createReviewer } from '../support/members';
import { createVerifiedGroup, joinAs } from '../support/memberships';
import { clickButton, holdRequests } from '../support/pageActions';
import { expect, test } from '../support/screenshots';

test('my groups', async ({ page, context, server, openApp, capture }) => {
  const member = await createMember(server);
  const organizer = await createMember(server, 'Marta Haile');
  await createStartedGroup(server, { organizer, members: [member] });
  await server.advanceClock({ days: 3 });
  await createStartedGroup(server, {
    organizer,
    members: [member],
    name: 'የቢሮ እቁብ',
    cycle: 'monthly',
  });
  await createOpenGroup(server, { organizer: member, name: 'Bole Taxi Drivers', cycle: 'daily' });
  await joinAs(member, await createOpenGroup(server, { organizer, name: 'Kazanchis Neighbours' }));
  const { id } = await createOpenGroup(server, { organizer: member, name: 'Family Savings' });
  await cancelGroup({ client: member.client, path: { id } });

  await openApp({ member });
  await page.getByRole('tab', { name: 'Groups' }).click();
  await expect(page.getByRole('heading', { name: 'Active' })).toBeVisible();
  await capture('mine');
  await context.setOffline(true);
  await capture('mine-offline', { isScrolledToEnd: true });
});

test('discover', async ({ page, context, server, openApp, capture }) => {
  const roles = { organizer: await createMember(server), reviewer: await createReviewer(server) };
  await createVerifiedGroup(server, {
    ...roles,
    name: 'Addis Ketema Wholesale Coffee and Spice Merchants Big Equb 2',
    cycle: 'daily',
    shareAmount: 100_000_000,
    totalShares: 100,
  });
  await createVerifiedGroup(server, {
    ...roles,
    name: 'የመምህራን እቁብ',
    cycle: 'monthly',
    shareAmount: 250_000,
    totalShares: 12,
    organizerShareCount: 7,
  });
  await createVerifiedGroup(server, {
    ...roles,
    name: 'Piassa Shop Owners',
    shareAmount: 100_000,
    totalShares: 20,
    organizerShareCount: 18,
  });

  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByText('Piassa Shop Owners')).toBeVisible();
  await capture('discover');
  await capture('discover-end', { isScrolledToEnd: true });

  await page.getByRole('button', { name: 'Any cycle' }).click();
  await capture('filter-cycle');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('button', { name: 'Seats left', exact: true }).click();
  await capture('filter-seats');
  await page.getByRole('radio', { name: '2 or more seats' }).click();
  await page.getByRole('button', { name: 'Amount', exact: true }).click();
  await page.getByLabel('At least').fill('1.500');
  await page.getByRole('button', { name: 'Apply' }).click();
  await capture('filter-amount');
  await page.getByLabel('At least').fill('1,500');
  await page.getByRole('button', { name: 'Apply' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('Bole');
  await expect(page.getByText('No groups match')).toBeVisible();
  await capture('discover-no-match');

  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Search' }).fill('Merkato');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await capture('discover-offline');
});

test('loading, error and empty', async ({ page, server, openApp, capture }) => {
  const failMyGroups = await holdRequests(page, `${server.baseUrl}/groups?*`);
  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Groups' }).click();
  await capture('mine-loading');
  failMyGroups();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('mine-error');
  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await expect(page.getByText('Your groups will appear here')).toBeVisible();
  await capture('mine-empty');

  const failDiscover = await holdRequests(page, '**/groups/discover*');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await capture('discover-loading');
  failDiscover();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('discover-error');
  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await expect(page.getByText('No open groups right now')).toBeVisible();
  await capture('discover-empty');
});

test('join by code', async ({ page, context, server, openApp, capture }) => {
  const group = await createOpenGroup(server, {
    organizer: await createMember(server, 'Marta Haile'),
  });
  await openApp({ member: await createMember(server), path: `/join/${group.joinCode}` });
  await expect(page.getByText("You're invited")).toBeVisible();
  await capture('code-found');

  await page.getByLabel('Join code').fill('K7M');
  await capture('code-typing');

  await page.getByLabel('Join code').fill('AAAAAA');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('code-unknown');

  await context.setOffline(true);
  await page.getByLabel('Join code').fill('BBBBBB');
  await capture('code-offline');
});

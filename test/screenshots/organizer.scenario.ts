import type { Page } from '@playwright/test';

import { rejectGroup, startGroup, updateGroup, updateProfile } from '@/api/generated/sdk.gen';

import { createOpenGroup } from '../support/groups';
import { createMember, createReviewer } from '../support/members';
import { joinAs } from '../support/memberships';
import { clickButton, holdRequests } from '../support/pageActions';
import { expect, test } from '../support/screenshots';

const LONG_NAME = 'Addis Ababa Merkato Wholesale Spice and Coffee Traders Union';

async function chooseGroupAction(page: Page, name: string): Promise<void> {
  await clickButton(page, 'More actions');
  await clickButton(page, name);
}

test('wizard', async ({ page, context, server, openApp, capture }) => {
  await openApp({ member: await createMember(server) });
  await page.getByRole('tab', { name: 'Groups', exact: true }).click();
  await clickButton(page, 'Create a group');
  await capture('wizard-about');
  await clickButton(page, 'Next');
  await capture('wizard-about-invalid');

  await page.getByLabel('Group name').fill('Bole Neighbours');
  await page.getByLabel('Description').fill('Families on our street, saving for the school year.');
  await clickButton(page, 'Next');
  await page.getByLabel('Amount per share').fill('1.500');
  await clickButton(page, 'Next');
  await capture('wizard-shares-invalid');

  await page.getByLabel('Amount per share').fill('500');
  await page.getByLabel('Total shares').fill('10');
  await capture('wizard-shares');

  await clickButton(page, 'Next');
  await expect(page.getByText('Last round')).toBeVisible();
  await capture('wizard-dates');

  await clickButton(page, 'Back');
  await capture('wizard-discard');
  await clickButton(page, 'Keep editing');

  await clickButton(page, 'Next');
  await capture('wizard-summary');
  await context.setOffline(true);
  await capture('wizard-summary-offline', { isScrolledToEnd: true });
  await context.setOffline(false);
  await clickButton(page, 'Create the group');
  await expect(page.getByText('Join code')).toBeVisible();
  // A toast keeps the language in which it was shown.
  await expect(page.getByText('The group is open')).toBeHidden();
  await capture('invite');
});

test('rejected group at the limits', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const terms = { name: LONG_NAME, shareAmount: 100_000_000, totalShares: 100 };
  const { id } = await createOpenGroup(server, { organizer, visibility: 'public', ...terms });
  const reason = 'Please say who the members are and why the amount is so high.';
  await rejectGroup({
    client: (await createReviewer(server)).client,
    path: { id },
    body: { reason },
  });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await clickButton(page, 'Submit for review');
  await capture('submit');
  await clickButton(page, 'Not now');

  await chooseGroupAction(page, 'Edit the group');
  await page.getByRole('tab', { name: /Shares/ }).click();
  await capture('edit-shares', { isScrolledToEnd: true });
  await page.getByRole('tab', { name: /Summary/ }).click();
  await capture('edit-summary');
  await capture('edit-schedule', { isScrolledToEnd: true });
});

test('invitation', async ({ page, context, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const terms = { name: LONG_NAME, shareAmount: 100_000_000, totalShares: 100 };
  const group = await createOpenGroup(server, { organizer, ...terms });
  await joinAs(await createMember(server, 'Dawit Alemu'), group);
  await openApp({ member: organizer, path: `/groups/${group.id}` });
  await chooseGroupAction(page, 'Invite members');
  await capture('invite-requests');
  await clickButton(page, 'Get a new code');
  await capture('invite-regenerate');
  await clickButton(page, 'Not now');
  await context.setOffline(true);
  await capture('invite-offline', { isScrolledToEnd: true });
  await context.setOffline(false);

  await page.goto(group.invitationUrl ?? '');
  await capture('invitation-page');
});

test('requests', async ({ page, context, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const members = [await createMember(server, 'ሐና ግርማ'), await createMember(server, 'Abel Kebede')];
  const group = await createOpenGroup(server, {
    organizer,
    members,
    totalShares: 6,
    maxSharesPerMember: 3,
  });
  const requester = await createMember(server, 'Dawit Alemu');
  await updateProfile({ client: requester.client, body: { showPhone: true } });
  await joinAs(requester, group, 1);
  await joinAs(await createMember(server, 'Woldemariam Gebreegziabher Hailemeskel'), group, 3);
  await updateGroup({ client: organizer.client, path: { id: group.id }, body: { totalShares: 5 } });
  await openApp({ member: organizer, path: `/groups/${group.id}` });
  await clickButton(page, 'Answer 2 requests');
  await expect(page.getByText('Dawit Alemu')).toBeVisible();
  await capture('members-requests');
  await context.setOffline(true);
  await capture('members-offline', { isScrolledToEnd: true });
  await context.setOffline(false);
  await clickButton(page, 'Remove Abel Kebede');
  await capture('members-remove');
});

test('members loading, failing and empty', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const group = await createOpenGroup(server, { organizer });
  const failRequests = await holdRequests(page, '**/memberships?*');
  await openApp({ member: organizer, path: `/groups/${group.id}` });
  await chooseGroupAction(page, 'Manage members');
  await capture('members-loading');
  failRequests();
  await expect(page.getByText("This couldn't be loaded")).toBeVisible();
  await capture('members-error');
  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await expect(page.getByText('Nobody has joined yet')).toBeVisible();
  await capture('members-empty');
});

test('start and cancel', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const members = [await createMember(server, 'ሐና ግርማ'), await createMember(server, 'Abel Kebede')];
  const group = await createOpenGroup(server, { organizer, members, totalShares: 3 });
  await openApp({ member: organizer, path: `/groups/${group.id}` });
  await chooseGroupAction(page, 'Cancel the group');
  await capture('cancel');
  await clickButton(page, 'Keep the group');
  await clickButton(page, 'Check members and start');
  await expect(page.getByText('Ready to start')).toBeVisible();
  await capture('members-ready');
  await clickButton(page, 'Start the group');
  await capture('start');

  await server.advanceClock({ days: 3 });
  await expect(page.getByText(/The planned date, .* has passed/)).toBeVisible({ timeout: 20_000 });
  await capture('start-date-passed');
});

test('edit with members', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const members = [await createMember(server, 'Abel Kebede')];
  const { id } = await createOpenGroup(server, { organizer, members });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await chooseGroupAction(page, 'Edit the group');
  await page.getByRole('tab', { name: /Summary/ }).click();
  await capture('edit-notice');
});

test('started from another phone', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server);
  const members = [await createMember(server, 'Abel Kebede')];
  const { id } = await createOpenGroup(server, { organizer, members, totalShares: 2 });
  await openApp({ member: organizer, path: `/groups/${id}` });
  await clickButton(page, 'Check members and start');
  await clickButton(page, 'Invite members');
  await capture('invite-full');

  await startGroup({ client: organizer.client, path: { id } });
  await expect(page.getByText('This group has no join code')).toBeVisible();
  await capture('invite-unavailable');
  await clickButton(page, 'Back');
  await expect(page.getByText('Members can no longer change')).toBeVisible();
  await capture('members-closed');
});

test('review', async ({ page, server, openApp, capture }) => {
  const organizer = await createMember(server, 'Dawit Alemu');
  const reviewer = await createReviewer(server);
  const description = 'Shop owners around Piassa who restock together every season.';
  const visibility = 'public';
  await createOpenGroup(server, { organizer, visibility, name: 'Piassa Shop Owners', description });
  await createOpenGroup(server, {
    organizer,
    visibility,
    name: LONG_NAME,
    shareAmount: 100_000_000,
    totalShares: 100,
  });
  await createOpenGroup(server, { organizer: reviewer, visibility, name: 'የመምህራን እቁብ' });
  await openApp({ member: reviewer });
  await clickButton(page, /Review queue/);
  await expect(page.getByText('Piassa Shop Owners')).toBeVisible();
  await capture('review-list');
  await clickButton(page, /Piassa Shop Owners/);
  await capture('review-sheet');
  await clickButton(page, 'Reject');
  await clickButton(page, 'Reject and send the reason');
  await capture('review-reject');
});

test('review loading, failing, empty and offline', async ({
  page,
  context,
  server,
  openApp,
  capture,
}) => {
  const failRequests = await holdRequests(page, '**/review/groups*');
  await openApp({ member: await createReviewer(server) });
  await clickButton(page, /Review queue/);
  await page.getByRole('tab', { name: 'Groups' }).last().click();
  await capture('review-loading');
  failRequests();
  await expect(page.getByText("This couldn't be loaded")).toBeVisible();
  await capture('review-error');
  await page.unrouteAll();
  await clickButton(page, 'Retry');
  await expect(page.getByText('No groups to review')).toBeVisible();
  await capture('review-empty');
  await context.setOffline(true);
  await capture('review-offline');
});

import { screen, within } from '@testing-library/react-native';

import { approveGroup, getGroup, rejectGroup } from '@/api/generated/sdk.gen';
import type { Group } from '@/api/generated/types.gen';

import { createOpenGroup } from '../support/groups';
import { createMember, createReviewer, type Member } from '../support/members';
import { openGroupAs, typeText } from '../support/organizerScreens';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab, pressButton } from '../support/screens';

const server = setUpDevServer();

let organizer: Member;
let reviewer: Member;

beforeEach(async () => {
  organizer = await createMember(server, 'Almaz Bekele');
  reviewer = await createReviewer(server);
});

/** Submits a public group, and opens it in the reviewer's queue. */
async function openSubmittedGroup(name: string, submitter = organizer): Promise<Group> {
  const group = await createOpenGroup(server, { organizer: submitter, name, visibility: 'public' });
  await renderApp(server, { member: reviewer });
  await pressButton(/Review queue/);
  await openTab('Groups');
  await pressButton(new RegExp(name));
  return group;
}

describe('group review', () => {
  it('acceptance check 3: lists an approved group in Discover as verified', async () => {
    await openSubmittedGroup('Piassa Shop Owners');
    await pressButton('Approve and verify');
    await screen.findByText('No groups to review');

    await pressButton('Back');
    await openTab('Groups');
    await openTab('Discover');

    const card = await screen.findByRole('button', { name: /Piassa Shop Owners/ });
    expect(within(card).getByText('Verified')).toBeOnTheScreen();
  });

  it('returns a rejected group to its organizer with the reason', async () => {
    const { id } = await openSubmittedGroup('Quick Savings');
    await pressButton('Reject');
    await typeText('Reason for rejecting', 'Say who it is for.');
    await pressButton('Reject and send the reason');

    await screen.findByText('Returned to the organizer');
    const { data: group } = await getGroup({ client: organizer.client, path: { id } });
    expect(group).toMatchObject({ status: 'draft', rejectReason: 'Say who it is for.' });
  });

  it("opens the editor from the reviewer's reason", async () => {
    const group = await createOpenGroup(server, { organizer, visibility: 'public' });
    const body = { reason: 'Say who it is for.' };
    await rejectGroup({ client: reviewer.client, path: { id: group.id }, body });
    await openGroupAs(server, organizer, group);

    await pressButton('Make the changes');

    expect(await screen.findByDisplayValue(group.name)).toBeOnTheScreen();
  });

  it('asks for a reason before rejecting', async () => {
    await openSubmittedGroup('Saris Neighbours');
    await pressButton('Reject');
    await pressButton('Reject and send the reason');

    expect(screen.getByText('Tell the organizer what to change.')).toBeOnTheScreen();
  });

  it('keeps a typed reason when the sheet is closed', async () => {
    await openSubmittedGroup('Shiro Meda Weavers');
    await pressButton('Reject');
    await typeText('Reason for rejecting', 'The name is');
    await pressButton('Close');
    await pressButton(/Shiro Meda Weavers/);
    await pressButton('Reject');

    expect(screen.getByDisplayValue('The name is')).toBeOnTheScreen();
  });

  it("offers no decision on the reviewer's own group", async () => {
    await openSubmittedGroup('Kazanchis Office', reviewer);

    expect(screen.getByText(/another reviewer has to review it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve and verify' })).toBeNull();
  });

  it('says when another reviewer has decided first', async () => {
    const { id } = await openSubmittedGroup('Bole Taxi Drivers');
    await approveGroup({ client: (await createReviewer(server)).client, path: { id } });
    await pressButton('Approve and verify');

    expect(
      await screen.findByText('This group is no longer waiting for review.'),
    ).toBeOnTheScreen();
  });
});

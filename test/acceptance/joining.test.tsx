import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getGroup, listMembers, updateGroup } from '@/api/generated/sdk.gen';
import type { Group, Membership } from '@/api/generated/types.gen';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createOpenGroup, createStartedGroup } from '../support/groups';
import { setLaunchLink } from '../support/links';
import { createMember, createReviewer, type Member } from '../support/members';
import { createVerifiedGroup, joinAs } from '../support/memberships';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab, pressButton, signIn } from '../support/screens';

const server = setUpDevServer();

let organizer: Member;
let member: Member;

beforeEach(async () => {
  organizer = await createMember(server, 'Marta Haile');
  member = await createMember(server, 'Selam Tesfaye');
});

async function createPublicGroup(terms: { totalShares?: number } = {}): Promise<Group> {
  const reviewer = await createReviewer(server);
  return createVerifiedGroup(server, { organizer, reviewer, maxSharesPerMember: 3, ...terms });
}

async function openGroup(group: Group, viewer = member): Promise<FakeDevice> {
  setLaunchLink(`groups/${group.id}`);
  const device = await renderApp(server, { member: viewer });
  await screen.findByRole('tab', { name: 'Overview' });
  return device;
}

async function enterJoinCode(text: string): Promise<void> {
  await renderApp(server, { member });
  await openTab('Groups');
  await pressButton('Join by code');
  fireEvent.changeText(await screen.findByLabelText('Join code'), text);
}

async function acceptTermsAndPress(buttonName: string): Promise<void> {
  await userEvent.press(screen.getByRole('checkbox', { name: 'I accept these terms' }));
  await pressButton(buttonName);
}

async function doubleShareAmount({ id }: Group): Promise<void> {
  await updateGroup({ client: organizer.client, path: { id }, body: { shareAmount: 100_000 } });
}

async function fetchMyMembership({ id, joinCode }: Group): Promise<Membership | null> {
  const query = { joinCode: joinCode ?? undefined };
  return (await getGroup({ client: member.client, path: { id }, query })).data.myMembership;
}

describe('the share picker', () => {
  it('acceptance check 4: caps the share count at the 2 seats left when the limit is 3', async () => {
    await openGroup(await createPublicGroup({ totalShares: 3 }));
    await pressButton('Join this group');

    await pressButton('Increase Shares');

    expect(screen.getByLabelText('Shares, 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Increase Shares' })).toBeDisabled();
    expect(screen.getByText('Only 2 seats left')).toBeOnTheScreen();
  });

  it("caps the share count at the group's limit when more seats are left", async () => {
    await openGroup(await createPublicGroup());
    await pressButton('Join this group');

    await pressButton('Increase Shares');
    await pressButton('Increase Shares');

    expect(screen.getByLabelText('Shares, 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Increase Shares' })).toBeDisabled();
  });
});

describe('joining', () => {
  it('joins a public group at once', async () => {
    const group = await createPublicGroup();
    await openGroup(group);
    await pressButton('Join this group');
    await pressButton('Increase Shares');

    await acceptTermsAndPress('Join with 2 shares');

    await screen.findByText('You have joined the group');
    expect(await fetchMyMembership(group)).toMatchObject({ status: 'active', shares: 2 });
  });

  it('asks to join a private group by a code typed in lower case', async () => {
    const group = await createOpenGroup(server, { organizer });
    await enterJoinCode(` ${group.joinCode?.toLowerCase()} `);
    await pressButton('See the group');
    await pressButton('Ask to join');

    await acceptTermsAndPress('Ask for 1 share');

    await screen.findByText('Your request was sent to the organizer');
    expect(await fetchMyMembership(group)).toMatchObject({ status: 'pending', shares: 1 });
  });

  it('does not join until the terms are accepted', async () => {
    const group = await createPublicGroup();
    await openGroup(group);
    await pressButton('Join this group');

    await pressButton('Join with 1 share');

    expect(screen.getByText('Tick this box to continue.')).toBeOnTheScreen();
    expect(await fetchMyMembership(group)).toBeNull();
  });

  it('explains an unknown code', async () => {
    await enterJoinCode('AAAAAA');

    expect(await screen.findByText(/doesn't match an open group/)).toBeOnTheScreen();
  });

  it('opens an invitation link after sign-in', async () => {
    const group = await createOpenGroup(server, { organizer });
    setLaunchLink(`join/${group.joinCode}`);
    await renderApp(server);

    await signIn(server, member.phone);

    expect(await screen.findByText('Organized by Marta Haile')).toBeOnTheScreen();
  });

  it('shows the number to the organizer when the member turns that on', async () => {
    const group = await createPublicGroup();
    await openGroup(group);
    await pressButton('Join this group');

    await userEvent.press(screen.getByRole('switch', { name: /Show my number/ }));
    await acceptTermsAndPress('Join with 1 share');

    await screen.findByText('You have joined the group');
    const { data } = await listMembers({ client: organizer.client, path: { id: group.id } });
    expect(data.items.map(({ phone }) => phone)).toContain(member.phone);
  });

  it('asks for acceptance again when the terms change under the open sheet', async () => {
    const group = await createOpenGroup(server, { organizer });
    await enterJoinCode(group.joinCode ?? '');
    await pressButton('See the group');
    await pressButton('Ask to join');
    await doubleShareAmount(group);

    await acceptTermsAndPress('Ask for 1 share');

    await screen.findByText(/has just changed the terms/);
    expect(screen.getByRole('checkbox', { name: 'I accept these terms' })).not.toBeChecked();
    expect(await fetchMyMembership(group)).toBeNull();
  });

  it('is disabled while offline', async () => {
    const device = await openGroup(await createPublicGroup());

    act(() => device.setConnected(false));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join this group' })).toBeDisabled();
  });
});

describe('before the start', () => {
  it('keeps the held shares while a request for more awaits approval', async () => {
    await openGroup(
      await createOpenGroup(server, { organizer, members: [member], maxSharesPerMember: 3 }),
    );
    await pressButton('Change my shares');
    await pressButton('Increase Shares');

    await acceptTermsAndPress('Ask for 2 shares');

    expect(await screen.findByText(/You asked for 2 shares. You keep 1/)).toBeOnTheScreen();
  });

  it('offers no share change when the limit per member is one', async () => {
    await openGroup(await createOpenGroup(server, { organizer, members: [member] }));

    await pressButton('More actions');

    expect(screen.getAllByRole('button', { name: /Leave the group/ })).toHaveLength(1);
    expect(screen.queryByText('Change my shares')).not.toBeOnTheScreen();
  });

  it('accepts changed terms', async () => {
    const group = await createOpenGroup(server, { organizer, members: [member] });
    await doubleShareAmount(group);
    await openGroup(group);
    await pressButton('Read the new terms');

    await acceptTermsAndPress('Stay with 1 share');

    await screen.findByText('You accepted the new terms');
    expect(await fetchMyMembership(group)).toMatchObject({ acceptedTermsVersion: 2 });
  });

  it('leaves a private group', async () => {
    const group = await createOpenGroup(server, { organizer, members: [member] });
    await openGroup(group);
    await pressButton('More actions');
    await pressButton(/Leave the group/);

    await pressButton('Leave the group');

    await screen.findByText('You left the group');
    expect(await fetchMyMembership(group)).toBeNull();
  });

  it('withdraws a pending request', async () => {
    const group = await createOpenGroup(server, { organizer });
    await joinAs(member, group);
    await openGroup(group);
    await pressButton('More actions');
    await pressButton(/Withdraw my request/);

    await pressButton('Withdraw my request');

    await screen.findByText('Your request was withdrawn');
    expect(await fetchMyMembership(group)).toBeNull();
  });

  it('lists a pending request in My groups', async () => {
    await joinAs(member, await createOpenGroup(server, { organizer }));
    await renderApp(server, { member });

    await openTab('Groups');

    expect(await screen.findByText('Waiting for the organizer')).toBeOnTheScreen();
  });
});

describe('the group screen', () => {
  it('tells an outsider that a private group is unavailable', async () => {
    setLaunchLink(`groups/${(await createOpenGroup(server, { organizer })).id}`);

    await renderApp(server, { member });

    expect(await screen.findByText("This group isn't available")).toBeOnTheScreen();
  });

  it('shows the terms offline for a group that only My groups has loaded', async () => {
    await createOpenGroup(server, { organizer, members: [member] });
    const device = await renderApp(server, { member });
    await openTab('Groups');
    await screen.findByText('Not started yet');
    act(() => device.setConnected(false));

    await pressButton(/Merkato Traders/);

    expect(await screen.findByText('Limit per member')).toBeOnTheScreen();
  });

  it('opens the Pay tab for the overdue amount', async () => {
    const group = await createStartedGroup(server, { organizer, members: [member] });
    await server.advanceClock({ days: 3 });
    await openGroup(group);

    await pressButton('Pay 500 birr overdue');

    expect(await screen.findByRole('button', { name: 'Pay 500 birr' })).toBeOnTheScreen();
  });

  it('hides the member list from an outsider', async () => {
    await openGroup(await createPublicGroup());

    await openTab('Members');

    expect(screen.getByText('Only members see who is in this group.')).toBeOnTheScreen();
  });

  it("shows the organizer the members' arrears", async () => {
    const group = await createStartedGroup(server, { organizer, members: [member] });
    await server.advanceClock({ days: 3 });
    await openGroup(group, organizer);

    await openTab('Members');

    expect(await screen.findByText(/2 members are behind by 1,000 birr/)).toBeOnTheScreen();
  });
});

import { act, screen, userEvent } from '@testing-library/react-native';

import {
  changeShareCount,
  getGroup,
  leaveGroup,
  listMembers,
  updateGroup,
} from '@/api/generated/sdk.gen';
import type { Group } from '@/api/generated/types.gen';
import { addDays } from '@/utils/dates';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createOpenGroup } from '../support/groups';
import { createMember, type Member } from '../support/members';
import { joinAs } from '../support/memberships';
import { openGroupAs, pickValue } from '../support/organizerScreens';
import { setUpDevServer } from '../support/renderApp';
import { pressButton } from '../support/screens';

const server = setUpDevServer();

let organizer: Member;
let member: Member;

beforeEach(async () => {
  organizer = await createMember(server, 'Almaz Bekele');
  member = await createMember(server, 'Dawit Alemu');
});

async function fetchGroup({ id }: Group): Promise<Group> {
  return (await getGroup({ client: organizer.client, path: { id } })).data;
}

describe('Invite', () => {
  let group: Group;
  let device: FakeDevice;

  beforeEach(async () => {
    group = await createOpenGroup(server, { organizer });
    device = await openGroupAs(server, organizer, group);
    await pressButton('Invite members');
  });

  it('copies the join code', async () => {
    await pressButton('Copy the code');

    expect(device.clipboardText).toBe(group.joinCode);
  });

  it("shares the server's invitation link", async () => {
    await pressButton('Share the link');

    const link = `${server.baseUrl}/join/${group.joinCode}`;
    expect(device.share.shareText).toHaveBeenCalledWith(expect.stringContaining(link));
  });

  it('says so when the link cannot be shared', async () => {
    device.share.shareText.mockRejectedValueOnce(new Error('No share target is installed.'));
    await pressButton('Share the link');

    expect(await screen.findByText(/The link couldn't be shared/)).toBeOnTheScreen();
  });

  it('shows the new code after a confirmed replacement', async () => {
    await pressButton('Get a new code');
    await pressButton('Replace the code');

    await screen.findByText('Your new code is ready');
    const { joinCode } = await fetchGroup(group);
    expect(joinCode).not.toBe(group.joinCode);
    expect(screen.getByText(joinCode!)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  async function openRequests(group: Group): Promise<FakeDevice> {
    const device = await openGroupAs(server, organizer, group);
    await pressButton(/^Answer \d request/);
    await screen.findByRole('heading', { name: 'Requests' });
    return device;
  }

  it('moves an approved request to the members', async () => {
    const group = await createOpenGroup(server, { organizer });
    await joinAs(member, group);
    await openRequests(group);
    await pressButton('Approve Dawit Alemu');

    expect(await screen.findByRole('button', { name: 'Remove Dawit Alemu' })).toBeOnTheScreen();
    expect(await screen.findByText('You approved Dawit Alemu')).toBeOnTheScreen();
  });

  it('drops a declined request', async () => {
    const group = await createOpenGroup(server, { organizer });
    await joinAs(member, group);
    await openRequests(group);
    await pressButton('Decline Dawit Alemu');

    expect(await screen.findByText('Nobody has joined yet')).toBeOnTheScreen();
  });

  it("approves a member's request for more shares", async () => {
    const group = await createOpenGroup(server, {
      organizer,
      members: [member],
      maxSharesPerMember: 3,
    });
    const { data } = await listMembers({ client: member.client, path: { id: group.id } });
    const path = { id: data.items.find(({ isMe }) => isMe)!.id };
    await changeShareCount({ client: member.client, path, body: { shares: 3, termsVersion: 1 } });
    await openRequests(group);
    expect(screen.getByText('Asks to hold 3 shares')).toBeOnTheScreen();
    await pressButton('Approve Dawit Alemu');

    expect(await screen.findByText('6 of 10 seats left')).toBeOnTheScreen();
  });

  it('disables approval once the request no longer fits', async () => {
    const group = await createOpenGroup(server, { organizer, totalShares: 2 });
    await joinAs(member, group);
    await joinAs(await createMember(server, 'Hana Girma'), group);
    await openRequests(group);
    await pressButton('Approve Dawit Alemu');

    expect(
      await screen.findByText('Not enough seats are left for this request.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve Hana Girma' })).toBeDisabled();
  });

  it('explains a request that was withdrawn meanwhile', async () => {
    const group = await createOpenGroup(server, { organizer });
    const { id } = await joinAs(member, group);
    await openRequests(group);
    await leaveGroup({ client: member.client, path: { id } });
    await pressButton('Approve Dawit Alemu');

    expect(await screen.findByText(/already been answered or withdrawn/)).toBeOnTheScreen();
  });

  it('refuses to approve a share count that changed meanwhile, and shows the new one', async () => {
    const group = await createOpenGroup(server, { organizer, maxSharesPerMember: 3 });
    const { id } = await joinAs(member, group);
    await openRequests(group);
    await screen.findByRole('button', { name: 'Approve Dawit Alemu' });
    const body = { shares: 3, termsVersion: 1 };
    await changeShareCount({ client: member.client, path: { id }, body });
    await pressButton('Approve Dawit Alemu');

    expect(await screen.findByText(/This request has just changed/)).toBeOnTheScreen();
    expect(screen.getByText(/3 shares/)).toBeOnTheScreen();
    expect(await fetchGroup(group)).toMatchObject({ filledShareCount: 1 });
  });

  it('keeps the list but disables the answers offline', async () => {
    const group = await createOpenGroup(server, { organizer });
    await joinAs(member, group);
    const device = await openRequests(group);

    act(() => device.setConnected(false));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve Dawit Alemu' })).toBeDisabled();
  });
});

describe('a full group', () => {
  let group: Group;

  beforeEach(async () => {
    group = await createOpenGroup(server, { organizer, members: [member], totalShares: 2 });
  });

  async function openMembers(): Promise<void> {
    await openGroupAs(server, organizer, group);
    await pressButton('Check members and start');
  }

  it('starts after a confirmation and shows the timeline', async () => {
    await openMembers();
    await pressButton('Start the group');
    await pressButton('Start with 2 rounds');

    expect(await screen.findByRole('tab', { name: 'Timeline', selected: true })).toBeOnTheScreen();
    expect(await fetchGroup(group)).toMatchObject({ status: 'active' });
  });

  it('says why Start is unavailable after a removal', async () => {
    await openMembers();
    await pressButton('Remove Dawit Alemu');
    await pressButton('Remove from the group');

    expect(await screen.findAllByText('1 share is not taken yet')).not.toHaveLength(0);
    expect(screen.getByRole('button', { name: 'Start the group' })).toBeDisabled();
  });

  it('marks the member who has not accepted changed terms', async () => {
    await updateGroup({
      client: organizer.client,
      path: { id: group.id },
      body: { cycle: 'daily' },
    });
    await openMembers();

    expect(await screen.findByText("Hasn't accepted the new terms")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start the group' })).toBeDisabled();
  });

  it('replaces a passed start date in the start sheet', async () => {
    await server.advanceClock({ days: 3 });
    const startDate = addDays(group.startDate, 10);
    await openMembers();
    await pressButton('Start the group');
    await pickValue('Start date', startDate);
    await userEvent.press(screen.getByRole('button', { name: 'Start with 2 rounds' }));

    await screen.findByText('The group has started');
    expect(await fetchGroup(group)).toMatchObject({ status: 'active', startDate });
  });
});

import { act, screen, userEvent } from '@testing-library/react-native';

import { discoverGroups, listMyGroups, rejectGroup } from '@/api/generated/sdk.gen';
import type { Group } from '@/api/generated/types.gen';
import { navigationRef } from '@/navigation/navigationRef';
import { addDays, toCalendarDate } from '@/utils/dates';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createOpenGroup } from '../support/groups';
import { createMember, createReviewer, type Member } from '../support/members';
import { dropFirstResponse } from '../support/network';
import { chooseGroupAction, openGroupAs, pickValue, typeText } from '../support/organizerScreens';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab, pressButton, pressButtonTwice } from '../support/screens';

const server = setUpDevServer();

let organizer: Member;

beforeEach(async () => {
  organizer = await createMember(server, 'Almaz Bekele');
});

async function openWizard(): Promise<FakeDevice> {
  const device = await renderApp(server, { member: organizer });
  await openTab('Groups');
  const [createButton] = await screen.findAllByRole('button', { name: 'Create a group' });
  await userEvent.press(createButton!);
  await typeText('Group name', 'Bole Neighbours');
  return device;
}

async function advanceToDates(): Promise<void> {
  await pressButton('Next');
  await typeText('Amount per share', '500');
  await typeText('Total shares', '10');
  await pressButton('Next');
}

async function advanceToSummary(): Promise<void> {
  await advanceToDates();
  await pressButton('Next');
}

async function fetchMyGroups(): Promise<Group[]> {
  return (await listMyGroups({ client: organizer.client })).data.items;
}

describe('creating a group', () => {
  it('acceptance check 2: opens a private group with a join code and keeps it out of Discover', async () => {
    await openWizard();
    await advanceToSummary();
    await pressButton('Create the group');

    await screen.findByText('Join code');
    const [group] = await fetchMyGroups();
    expect(group).toMatchObject({ status: 'open', cycle: 'weekly', visibility: 'private' });
    expect(screen.getByText(group!.joinCode!)).toBeOnTheScreen();
    expect(screen.getByText('5,000 birr')).toBeOnTheScreen();

    await pressButton('Back');
    await screen.findByText('Weekly · Private · Open');
    await pressButton('Back');
    await openTab('Discover');
    await screen.findByText('No open groups right now');
    expect((await discoverGroups({ client: organizer.client })).data.items).toEqual([]);
  });

  it('creates one group for a double tap', async () => {
    await openWizard();
    await advanceToSummary();

    await pressButtonTwice('Create the group');

    await screen.findByText('Join code');
    expect(await fetchMyGroups()).toHaveLength(1);
  });

  it('sends a public group to review', async () => {
    await openWizard();
    await userEvent.press(screen.getByRole('radio', { name: /Public/ }));
    await advanceToSummary();
    await pressButton('Submit for review');

    expect(await screen.findByText(/A reviewer is checking this group/)).toBeOnTheScreen();
  });

  it('stays on a step until its fields are valid', async () => {
    await openWizard();
    await pressButton('Next');
    await typeText('Amount per share', '0.50');
    await typeText('Total shares', '101');
    await pressButton('Next');

    expect(
      await screen.findByText('Enter an amount from 1 birr to 1,000,000 birr.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('A group has 2 to 100 shares.')).toBeOnTheScreen();
  });

  it('stops a jump to the summary at the first invalid step', async () => {
    await openWizard();
    await openTab('Step 4 of 4: Summary');

    expect(await screen.findByText('A group has 2 to 100 shares.')).toBeOnTheScreen();
  });

  it("shows the server's schedule, with clamped month ends, before saving", async () => {
    await openWizard();
    await advanceToDates();
    await openTab('Monthly');
    await pickValue('Start date', '2090-01-31');
    await pressButton('Next');

    expect(await screen.findByLabelText('Round 2 · 28 Feb 2090')).toBeOnTheScreen();
    expect(screen.getByLabelText('Round 3 · 31 Mar 2090')).toBeOnTheScreen();
  });

  it('refuses a first draw in the past beside the date', async () => {
    await openWizard();
    await advanceToDates();
    await pickValue('Start date', toCalendarDate((await server.getTime()).getTime()));
    await pickValue('Draw time', '00:00');
    await screen.findByText(/The first draw must be in the future/);
    await pressButton('Next');

    expect(screen.getByRole('tab', { name: /Dates/, selected: true })).toBeOnTheScreen();
  });

  it('keeps the values while offline and saves them once connected', async () => {
    const device = await openWizard();
    await advanceToSummary();

    act(() => device.setConnected(false));
    await screen.findByRole('button', { name: 'Create the group', disabled: true });
    act(() => device.setConnected(true));
    await pressButton('Create the group');

    await screen.findByText('Join code');
    expect(await fetchMyGroups()).toMatchObject([{ name: 'Bole Neighbours' }]);
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    dropFirstResponse('/groups');
    await openWizard();
    await advanceToSummary();
    await pressButton('Create the group');
    await screen.findByText(/Zur can't be reached/);
  });

  afterEach(() => jest.restoreAllMocks());

  it('opens the same group on a retry', async () => {
    await pressButton('Create the group');

    await screen.findByText('Join code');
    expect(await fetchMyGroups()).toHaveLength(1);
  });

  it('creates no second group from changed values', async () => {
    await openTab('Step 1 of 4: About');
    await typeText('Group name', 'Piassa Savers');
    await openTab('Step 4 of 4: Summary');
    await pressButton('Create the group');

    await screen.findByText(/Your earlier attempt went through/);
    expect(await fetchMyGroups()).toMatchObject([{ name: 'Bole Neighbours' }]);
  });
});

describe('leaving the wizard', () => {
  it('goes one step back on the system back action', async () => {
    await openWizard();
    await pressButton('Next');
    await screen.findByLabelText('Total shares');

    act(() => navigationRef.goBack());

    expect(await screen.findByDisplayValue('Bole Neighbours')).toBeOnTheScreen();
  });

  it('keeps typed text when the organizer answers Keep editing', async () => {
    await openWizard();
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Bole Neighbours')).toBeOnTheScreen();
  });

  it('returns to Groups after Discard', async () => {
    await openWizard();
    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('tab', { name: 'My groups' })).toBeOnTheScreen();
  });

  it('offers to save valid values as a draft', async () => {
    await openWizard();
    await advanceToDates();
    await pressButton('Back');
    await pressButton('Save as a draft');

    expect(await screen.findByText(/This is a draft/)).toBeOnTheScreen();
  });
});

describe('editing a group', () => {
  it('shows the saved change on the group', async () => {
    await openGroupAs(server, organizer, await createOpenGroup(server, { organizer }));
    await chooseGroupAction('Edit the group');
    await typeText('Group name', 'Piassa Savers');
    await openTab('Step 4 of 4: Summary');
    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Piassa Savers' })).toBeOnTheScreen();
  });

  it('returns to Total shares when it is below the held shares', async () => {
    const members = [await createMember(server), await createMember(server)];
    await openGroupAs(server, organizer, await createOpenGroup(server, { organizer, members }));
    await chooseGroupAction('Edit the group');
    await openTab('Step 2 of 4: Shares');
    await typeText('Total shares', '2');
    await openTab('Step 4 of 4: Summary');
    await pressButton('Save changes');

    expect(await screen.findByText(/Members already hold 3 shares/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total shares')).toHaveDisplayValue('2');
  });

  it("shows the reviewer's reason and resubmits a rejected group", async () => {
    const group = await createOpenGroup(server, { organizer, visibility: 'public' });
    const { client } = await createReviewer(server);
    await rejectGroup({ client, path: { id: group.id }, body: { reason: 'Say who it is for.' } });
    await openGroupAs(server, organizer, group);
    await chooseGroupAction('Edit the group');
    await typeText('Description (optional)', 'For shop owners in Merkato.');
    expect(screen.getByText('Say who it is for.')).toBeOnTheScreen();
    await openTab('Step 4 of 4: Summary');
    await pressButton('Submit for review');

    await screen.findByText(/A reviewer is checking this group/);
    expect(await fetchMyGroups()).toMatchObject([{ description: 'For shop owners in Merkato.' }]);
  });

  it('opens a draft whose date has passed with a new date from the same sheet', async () => {
    const group = await createOpenGroup(server, { organizer, isDraft: true });
    await server.advanceClock({ days: 3 });
    const startDate = addDays(group.startDate, 10);
    await openGroupAs(server, organizer, group);
    await pressButton('Open the group');
    await pickValue('Start date', startDate);
    const [sheetButton] = screen.getAllByRole('button', { name: 'Open the group' });
    await userEvent.press(sheetButton!);

    await screen.findByText('The group is open');
    expect(await fetchMyGroups()).toMatchObject([{ status: 'open', startDate }]);
  });

  it('cancels a group after a confirmation', async () => {
    await openGroupAs(server, organizer, await createOpenGroup(server, { organizer }));
    await chooseGroupAction('Cancel the group');
    await screen.findByText('Cancel this group?');
    await pressButton('Cancel the group');

    expect(await screen.findByText(/This group was cancelled/)).toBeOnTheScreen();
  });
});

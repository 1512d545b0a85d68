import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createMember, createReviewer } from '../support/members';
import { createVerifiedGroup } from '../support/memberships';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { openTab, pressButton } from '../support/screens';

const server = setUpDevServer();

const OLDEST_GROUP = 'Shiro Meda Weavers';
const NEWEST_GROUPS = ['Piassa Shop Owners', 'የመርካቶ ዕቁብ'];
/** Moves the oldest group to the second page. */
const OTHER_GROUP_COUNT = 20;

beforeAll(async () => {
  const roles = { organizer: await createMember(server), reviewer: await createReviewer(server) };
  await createVerifiedGroup(server, { ...roles, name: OLDEST_GROUP, totalShares: 2 });
  for (let index = 0; index < OTHER_GROUP_COUNT; index += 1) {
    await createVerifiedGroup(server, { ...roles, name: `Group ${index}`, totalShares: 2 });
  }
  await createVerifiedGroup(server, {
    ...roles,
    name: 'የመርካቶ ዕቁብ',
    cycle: 'monthly',
    shareAmount: 250_000,
    totalShares: 4,
  });
  await createVerifiedGroup(server, {
    ...roles,
    name: 'Piassa Shop Owners',
    shareAmount: 100_000,
    totalShares: 20,
  });
});

async function openDiscover(): Promise<FakeDevice> {
  const device = await renderApp(server, { member: await createMember(server) });
  await openTab('Groups');
  await openTab('Discover');
  await screen.findByText('Piassa Shop Owners');
  return device;
}

function listShownGroups(): string[] {
  return NEWEST_GROUPS.filter((name) => screen.queryByText(name));
}

async function chooseOption(chipName: string, optionName: string): Promise<void> {
  await pressButton(chipName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

async function applyAmountRange(minimum: string, maximum: string): Promise<void> {
  await pressButton('Amount');
  fireEvent.changeText(screen.getByLabelText('At least'), minimum);
  fireEvent.changeText(screen.getByLabelText('At most'), maximum);
  await pressButton('Apply');
}

it('finds a group by an Amharic homophone', async () => {
  await openDiscover();

  fireEvent.changeText(screen.getByLabelText('Search'), 'እቁብ');

  await waitFor(() => expect(listShownGroups()).toEqual(['የመርካቶ ዕቁብ']));
});

it('filters by cycle', async () => {
  await openDiscover();

  await chooseOption('Any cycle', 'Monthly');

  await waitFor(() => expect(listShownGroups()).toEqual(['የመርካቶ ዕቁብ']));
});

it('filters by seats left', async () => {
  await openDiscover();

  await chooseOption('Seats left', '5 or more seats');

  await waitFor(() => expect(listShownGroups()).toEqual(['Piassa Shop Owners']));
});

it('filters by a typed contribution range', async () => {
  await openDiscover();

  await applyAmountRange('600', '1,000 birr');

  await waitFor(() => expect(listShownGroups()).toEqual(['Piassa Shop Owners']));
});

it('refuses a range whose maximum is below its minimum', async () => {
  await openDiscover();

  await applyAmountRange('2,000', '500');

  expect(await screen.findByText('Enter at least the first amount.')).toBeOnTheScreen();
});

it('lists every group again after clearing a search without matches', async () => {
  await openDiscover();
  fireEvent.changeText(screen.getByLabelText('Search'), '%');

  await pressButton('Clear search and filters');

  await waitFor(() => expect(listShownGroups()).toEqual(NEWEST_GROUPS));
});

it('loads the next page at the end of the list', async () => {
  await openDiscover();
  const list = screen.UNSAFE_getByType(FlatList);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data.at(-1).name).toBe(OLDEST_GROUP));
});

it('shows the offline state instead of earlier results for a new search', async () => {
  const device = await openDiscover();
  act(() => device.setConnected(false));

  fireEvent.changeText(screen.getByLabelText('Search'), 'Shiro');

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

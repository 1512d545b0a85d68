import { act, screen, waitFor } from '@testing-library/react-native';

import { countUnreadNotifications, updateProfile } from '@/api/generated/sdk.gen';

import { FakeDevice } from '../fakes/FakeDevice';
import { createOpenGroup, createStartedGroup } from '../support/groups';
import { createMember, createReviewer, type Member } from '../support/members';
import { claimPayoutAs, confirmPayoutAs, createWonPayout } from '../support/payouts';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { pressButton } from '../support/screens';

const server = setUpDevServer();
const BELL = /^Notifications/;

function createPermittedDevice(): FakeDevice {
  const device = new FakeDevice();
  device.notifications.permission = { isGranted: true, canAskAgain: false };
  return device;
}

/** Launches the app once, so that it registers the phone's token, and closes it. */
async function registerPhone(member: Member): Promise<FakeDevice> {
  const device = createPermittedDevice();
  device.notifications.pushToken = { token: member.id, platform: 'android' };
  const replaceScheduled = jest.spyOn(device.notifications, 'replaceScheduled');
  await renderApp(server, { member, device });
  await waitFor(() => expect(replaceScheduled).toHaveBeenCalledWith([]));
  screen.unmount();
  return device;
}

async function listPushes(member: Member): ReturnType<typeof server.getPushes> {
  return (await server.getPushes()).filter(({ token }) => token === member.id);
}

async function getUnreadCount({ client }: Member): Promise<number> {
  return (await countUnreadNotifications({ client })).data.unreadCount;
}

async function createMemberOfStartedGroup(): Promise<Member> {
  const member = await createMember(server);
  await createStartedGroup(server, { organizer: member });
  return member;
}

it('acceptance check 9: the winner gets a push, an inbox item and, after review, a receipt', async () => {
  const winner = await createMember(server);
  const reviewer = await createReviewer(server);
  const device = await registerPhone(winner);

  const payout = await createWonPayout(server, winner);

  const message = 'Round 1 of Merkato Traders is yours. You receive 1,000 birr.';
  await waitFor(async () =>
    expect(await listPushes(winner)).toContainEqual(
      expect.objectContaining({ title: 'You won the draw!', body: message }),
    ),
  );
  await renderApp(server, { device });
  await pressButton(BELL);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(payout.receiptId).toBeNull();

  await claimPayoutAs(reviewer, payout);
  await confirmPayoutAs(reviewer, payout);
  act(() => device.notifications.deliverNotification({}));
  await pressButton(/1,000 birr is confirmed\. Your receipt is ready\./);
  await screen.findByText('Transfer reference');
  await pressButton('See the receipt');

  expect(await screen.findByText('Payout receipt')).toBeOnTheScreen();
  expect(await screen.findByText(/ZUR-\d{6}/)).toBeOnTheScreen();
  expect(await server.getAuditViolations()).toEqual([]);
});

describe('push', () => {
  it('opens its screen from a cold start and marks its inbox item read', async () => {
    const winner = await createMember(server);
    const device = await registerPhone(winner);
    await claimPayoutAs(await createReviewer(server), await createWonPayout(server, winner));
    await server.advanceClock({ seconds: 1 });
    const push = (await listPushes(winner)).find(({ title }) => title === 'Your payout');
    const unreadCount = await getUnreadCount(winner);

    device.notifications.tapNotification(push!.data);
    await renderApp(server, { device });

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    await waitFor(async () => expect(await getUnreadCount(winner)).toBe(unreadCount - 1));
  });

  it('replaces local reminders', async () => {
    const device = await registerPhone(await createMemberOfStartedGroup());

    expect(device.notifications.scheduled).toEqual([]);
  });
});

describe('local reminders', () => {
  async function launchWithReminders(language?: 'am'): Promise<[FakeDevice, Member]> {
    const member = await createMemberOfStartedGroup();
    const device = await renderApp(server, { member, device: createPermittedDevice(), language });
    await waitFor(() => expect(device.notifications.scheduled).toHaveLength(4));
    return [device, member];
  }

  it('are scheduled at 08:00 and at midnight in Addis Ababa on a phone without a push token', async () => {
    const [device] = await launchWithReminders();

    const [reminder, overdueNotice] = device.notifications.scheduled;
    expect(reminder?.body).toMatch(/^500 birr is due on/);
    expect(reminder?.deliverAt.toISOString()).toMatch(/T05:00:00/);
    expect(overdueNotice?.body).toBe('500 birr is overdue.');
    expect(overdueNotice?.deliverAt.toISOString()).toMatch(/T21:00:00/);
  });

  it("use the app's language, like the Android channel", async () => {
    const [device] = await launchWithReminders('am');

    expect(device.notifications.scheduled[0]?.title).toBe('የመዋጮ ማስታወሻ');
    expect(device.notifications.configureChannel).toHaveBeenLastCalledWith('ማስታወሻዎችና ውጤቶች');
  });

  it('are cancelled when reminders are turned off', async () => {
    const [device, { client }] = await launchWithReminders();

    await updateProfile({ client, body: { reminderLead: 'off' } });
    act(() => device.reopenAfterMinutes(1));

    await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
  });

  it('open the Pay tab', async () => {
    const [device] = await launchWithReminders();

    act(() => device.notifications.tapNotification(device.notifications.scheduled[0]!.data));

    expect(await screen.findByRole('tab', { name: 'Pay', selected: true })).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is not offered before the member is in a group', async () => {
    await renderApp(server, { member: await createMember(server) });

    await screen.findByText("You're not in any group yet");

    expect(screen.queryByText('Never miss a due')).toBeNull();
  });

  it('is offered on Home to a member of a group, and then schedules reminders', async () => {
    const device = await renderApp(server, { member: await createMemberOfStartedGroup() });

    await pressButton('Turn on notifications');

    await waitFor(() => expect(device.notifications.scheduled).toHaveLength(4));
    expect(screen.queryByText('Never miss a due')).toBeNull();
  });

  it('once denied, is explained in the inbox with a link to the system settings', async () => {
    const device = new FakeDevice();
    device.notifications.permission = { isGranted: false, canAskAgain: false };
    await renderApp(server, { member: await createMember(server), device });
    await pressButton(BELL);

    await pressButton('Open phone settings');

    expect(screen.getByText(/Reminders appear only in this inbox/)).toBeOnTheScreen();
    expect(device.notifications.openSystemSettings).toHaveBeenCalled();
  });

  it('once granted in the system settings, removes the banner', async () => {
    const device = await renderApp(server, { member: await createMember(server) });
    await pressButton(BELL);
    await screen.findByText('Notifications are off');

    device.notifications.permission = { isGranted: true, canAskAgain: false };
    act(() => device.reopenAfterMinutes(1));

    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  });
});

describe('inbox', () => {
  async function openInboxWithTwoItems(): Promise<Member> {
    const organizer = await createMember(server);
    const members = [await createMember(server), await createMember(server)];
    await createOpenGroup(server, { organizer, members });
    await renderApp(server, { member: organizer });
    await pressButton(BELL);
    await screen.findByText('2 unread');
    return organizer;
  }

  it('marks all as read', async () => {
    const member = await openInboxWithTwoItems();

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull());
    expect(await getUnreadCount(member)).toBe(0);
  });

  it('reports a failure to mark all as read', async () => {
    await openInboxWithTwoItems();
    await server.stop();

    await pressButton('Mark all as read');

    expect(await screen.findByText(/Zur can't be reached/)).toBeOnTheScreen();
    await server.start();
  });
});

import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { getProfile, listPayouts, listSessions } from '@/api/generated/sdk.gen';
import type { User } from '@/api/generated/types.gen';
import { am } from '@/i18n/am';
import { formatPhone } from '@/utils/phone';

import type { FakeDevice } from '../fakes/FakeDevice';
import { createStartedGroup } from '../support/groups';
import { createMember, createReviewer, type Member } from '../support/members';
import { claimPayoutAs, confirmPayoutAs, createWonPayout } from '../support/payouts';
import { renderApp, restartApp, setUpDevServer } from '../support/renderApp';
import { findTabBar, openTab, pressButton, signIn } from '../support/screens';

const server = setUpDevServer();

let member: Member;

beforeEach(async () => {
  member = await createMember(server, 'Selam Tesfaye');
});

async function openSettings(): Promise<FakeDevice> {
  const device = await renderApp(server, { member });
  await openTab('Settings');
  await screen.findByText(formatPhone(member.phone));
  return device;
}

async function waitForProfile(expected: Partial<User>): Promise<void> {
  await waitFor(async () =>
    expect((await getProfile({ client: member.client })).data).toMatchObject(expected),
  );
}

async function signOut(): Promise<void> {
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await screen.findByLabelText('Phone number');
}

describe('language', () => {
  it('saves the language to the account, for pushes and documents', async () => {
    await openSettings();

    await openTab('አማርኛ');

    await waitForProfile({ language: 'am' });
  });

  it('saves a language chosen offline after reconnecting', async () => {
    const device = await openSettings();
    act(() => device.setConnected(false));
    await openTab('አማርኛ');

    act(() => device.setConnected(true));

    await waitForProfile({ language: 'am' });
  });

  it('keeps the language across a restart', async () => {
    const device = await openSettings();
    await openTab('አማርኛ');

    await restartApp(server, device);

    expect(await screen.findByRole('tab', { name: am.common.tabs.Home })).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('shows a changed name', async () => {
    await openSettings();
    await pressButton('Change my name');

    fireEvent.changeText(screen.getByLabelText('Your name'), '  ሰላም   ተስፋዬ ');
    await pressButton('Save');

    expect(await screen.findByText('ሰላም ተስፋዬ')).toBeOnTheScreen();
  });

  it('keeps a name that is too long in its field, with the limit', async () => {
    await openSettings();
    await pressButton('Change my name');

    fireEvent.changeText(screen.getByLabelText('Your name'), 'ሰ'.repeat(200));
    await pressButton('Save');

    expect(await screen.findByText(/Use at most \d+ characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('ሰ'.repeat(200));
  });

  it('saves the reminder timing', async () => {
    await openSettings();
    await pressButton(/Reminders/);

    await userEvent.press(screen.getByRole('radio', { name: /^Off/ }));

    await waitForProfile({ reminderLead: 'off' });
  });

  it('saves the visibility of the number', async () => {
    await openSettings();

    await userEvent.press(screen.getByRole('switch', { name: /Show my number/, checked: false }));

    await waitForProfile({ showPhone: true });
  });
});

describe('sessions', () => {
  it('signs another phone out', async () => {
    await openSettings();
    await pressButton(/Active sessions/);

    await pressButton('Sign out Other phone');
    await pressButton('Sign it out');

    await screen.findByText('Other phone is signed out.');
    await expect(getProfile({ client: member.client })).rejects.toMatchObject({ status: 401 });
  });

  it('revokes this session at sign-out', async () => {
    await openSettings();

    await signOut();

    const { items } = (await listSessions({ client: member.client })).data;
    expect(items.map((session) => session.device)).toEqual(['Other phone']);
  });

  it('leaves only the language and draw commitments on the phone after sign-out', async () => {
    await createStartedGroup(server, { organizer: member });
    const device = await openSettings();
    await pressButton('Export my data');
    await pressButton('Save to this phone');
    await screen.findByText('Your data is saved.');
    await pressButton('Back');

    await signOut();

    const storedNames = [
      device.storage.items,
      device.secureStorage.items,
      device.writtenFiles,
    ].flatMap((items) => [...items.keys()]);
    expect(storedNames.filter((name) => !name.startsWith('drawCommitments:'))).toEqual([
      'language',
    ]);
  });

  it('signs out offline', async () => {
    const device = await openSettings();
    act(() => device.setConnected(false));

    await signOut();

    expect(device.secureStorage.items.size).toBe(0);
  });

  it('shows a second account on the same phone nothing of the first', async () => {
    await createStartedGroup(server, { organizer: member, name: 'Merkato Traders' });
    const secondMember = await createMember(server, 'Yonas Tadesse');
    const device = await openSettings();
    await openTab('Groups');
    await screen.findByText('Merkato Traders');
    await openTab('Settings');
    await signOut();

    // Offline, the screens can show only what the phone holds.
    act(() => device.setConnected(false));
    await signIn(server, secondMember.phone);
    await findTabBar();

    for (const tabName of ['Home', 'Groups', 'Pay', 'Ledger', 'Settings']) {
      await openTab(tabName);
      expect(screen.queryAllByText(/Selam|Merkato/, { includeHiddenElements: true })).toEqual([]);
    }
    expect([...device.storage.items.values()].join()).not.toMatch(/Selam|Merkato/);
  });
});

describe('data', () => {
  it("shares the export as one file with the member's data", async () => {
    const device = await openSettings();
    await pressButton('Export my data');

    await pressButton('Share the file');

    await waitFor(() => expect(device.share.shareFile).toHaveBeenCalledTimes(1));
    const [file] = device.writtenFiles.values();
    expect(file?.content).toContain(member.phone);
  });

  it('opens the share dialog over no modal, which iOS could not dismiss under it', async () => {
    const device = await openSettings();
    device.share.shareFile.mockReturnValue(new Promise(() => {}));
    await pressButton('Export my data');

    await pressButton('Share the file');

    await waitFor(() => expect(device.share.shareFile).toHaveBeenCalled());
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('lists an unfinished group that blocks deletion', async () => {
    await createStartedGroup(server, { organizer: member, name: 'Merkato Traders' });
    await openSettings();

    await pressButton('Delete my account');

    expect(await screen.findByRole('button', { name: /Still running/ })).toHaveTextContent(
      /Merkato Traders/,
    );
    expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
  });

  describe('with an unconfirmed payout from a completed group', () => {
    beforeEach(async () => {
      await createWonPayout(server, member, { roundNumber: 2, paidAmount: 200_000 });
      const { data: payouts } = await listPayouts({ client: member.client });
      const firstPayout = payouts.items.find(({ roundNumber }) => roundNumber === 1)!;
      const reviewer = await createReviewer(server);
      await claimPayoutAs(reviewer, firstPayout);
      await confirmPayoutAs(reviewer, firstPayout);
      await openSettings();
      await pressButton('Delete my account');
    });

    it('lists the payout as the only blocker of deletion', async () => {
      const blocker = await screen.findByRole('button', { name: /1,000 birr is still on its way/ });

      expect(blocker).toHaveTextContent(/Merkato Traders/);
      expect(screen.queryByText(/Still running/)).not.toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
    });

    it('opens the payout from its blocker', async () => {
      await pressButton(/still on its way/);

      expect(await screen.findByText(/Merkato Traders · Round 2/)).toBeOnTheScreen();
    });
  });

  describe('after a deletion request', () => {
    let device: FakeDevice;

    beforeEach(async () => {
      device = await openSettings();
      await pressButton('Delete my account');
      await pressButton('Request deletion');
      await pressButton('Yes, delete my account');
      await screen.findByRole('button', { name: 'Keep my account' });
    });

    it('shows the date of the erasure', () => {
      expect(screen.getByText(/^Your account will be erased on \d+ \w+ \d{4}$/)).toBeOnTheScreen();
    });

    it('cancels the deletion', async () => {
      await pressButton('Keep my account');

      await waitForProfile({ deletionRequestedAt: null });
    });

    it('returns to Welcome once the account is erased', async () => {
      await server.advanceClock({ days: 15 });

      act(() => device.reopenAfterMinutes(1));

      expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
    });
  });
});

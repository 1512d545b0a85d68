import { act, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { listSessions } from '@/api/generated/sdk.gen';
import { BrandBackground } from '@/components/ui';
import { LOCK_ENABLED_KEY } from '@/platform/storageKeys';

import { FakeDevice } from '../fakes/FakeDevice';
import { createMember, type Member } from '../support/members';
import { renderApp, restartApp, setUpDevServer } from '../support/renderApp';
import { interceptRequests } from '../support/requests';
import { enterCode, findTabBar, openTab, pressButton } from '../support/screens';

const server = setUpDevServer();
const LOCK_SWITCH = { name: /Fingerprint or face unlock/ };

let member: Member;

beforeEach(async () => {
  member = await createMember(server, 'Selam Tesfaye');
});

afterEach(() => jest.restoreAllMocks());

/** Turns the lock on in Settings. From then on, the sensor does not recognize the member. */
async function renderAppWithLock(): Promise<FakeDevice> {
  const device = await renderApp(server, { member });
  await openTab('Settings');
  await screen.findByText('Selam Tesfaye');
  await userEvent.press(await screen.findByRole('switch', LOCK_SWITCH));
  await screen.findByRole('switch', { ...LOCK_SWITCH, checked: true });
  device.biometricResult = 'failed';
  return device;
}

async function unlockWithCode(): Promise<void> {
  await pressButton('Text me a code');
  await screen.findByLabelText('6-digit code');
  enterCode(await server.getLastCode(member.phone));
  await findTabBar();
}

it('acceptance check 11: locks after 6 minutes, and failing the lock offers the code', async () => {
  const device = await renderAppWithLock();

  act(() => device.reopenAfterMinutes(6));

  expect(screen.getByText('Zur is locked')).toBeOnTheScreen();
  expect(
    await screen.findByText("We couldn't recognize you. Try again, or use a code."),
  ).toBeOnTheScreen();
  await unlockWithCode();
  expect(screen.queryByText('Zur is locked')).toBeNull();
});

it('shows the content at once after 4 minutes awake, without a connection', async () => {
  const device = await renderAppWithLock();
  act(() => device.setConnected(false));

  act(() => device.reopenAfterMinutes(4));

  expect(screen.getByText('Selam Tesfaye')).toBeOnTheScreen();
});

it('shows no content before the lock at launch', async () => {
  const device = await renderAppWithLock();

  await restartApp(server, device);

  await screen.findByText('Zur is locked');
  expect(screen.queryByText(/Selam/)).toBeNull();
});

it('hides an open sheet', async () => {
  const device = await renderAppWithLock();
  await pressButton('Change my name');

  act(() => device.reopenAfterMinutes(6));

  expect(screen.queryByLabelText('Your name', { includeHiddenElements: true })).toBeNull();
});

it.each(['inactive', 'background'] as const)(
  'covers an open sheet while the app is %s',
  async (status) => {
    const device = await renderAppWithLock();
    await pressButton('Change my name');

    act(() => device.appState.emit(status));

    expect(screen.UNSAFE_getByType(Modal).findAllByType(BrandBackground)).toHaveLength(1);
  },
);

it('unlocks when the sensor recognizes the member', async () => {
  const device = await renderAppWithLock();
  act(() => device.reopenAfterMinutes(6));
  await screen.findByText(/We couldn't recognize you/);

  device.biometricResult = 'success';
  await pressButton('Unlock');

  expect(await findTabBar()).toBeOnTheScreen();
});

describe('after the phone has slept', () => {
  /** Leaves the app for `minuteCount` minutes of sleep, which only the server's clock counts. */
  async function sleepForMinutes(device: FakeDevice, minuteCount: number): Promise<void> {
    act(() => device.appState.emit('background'));
    await server.advanceClock({ minutes: minuteCount });
  }

  it("shows the content once the server's clock confirms a short time", async () => {
    // Keeps a loaded test machine from reaching the answer timeout.
    jest.spyOn(AbortController.prototype, 'abort').mockImplementation();
    const device = await renderAppWithLock();
    await sleepForMinutes(device, 1);

    act(() => device.wakeAfterWallClockMinutes(1));

    expect(await screen.findByText('Selam Tesfaye')).toBeOnTheScreen();
  });

  it('hides the content until the server answers', async () => {
    const device = await renderAppWithLock();
    await sleepForMinutes(device, 6);

    act(() => device.wakeAfterWallClockMinutes(1));

    expect(screen.queryByText(/Selam/)).toBeNull();
  });

  it.each([1, -60])(
    'locks when the wall clock was set to %i minutes from leaving',
    async (minuteCount) => {
      const device = await renderAppWithLock();
      await sleepForMinutes(device, 6);

      act(() => device.wakeAfterWallClockMinutes(minuteCount));

      expect(await screen.findByText('Zur is locked')).toBeOnTheScreen();
    },
  );

  it('locks when the wall clock was moved back and the server is unreachable', async () => {
    const device = await renderAppWithLock();
    await sleepForMinutes(device, 6);
    await server.stop();

    try {
      act(() => device.wakeAfterWallClockMinutes(1));

      expect(await screen.findByText('Zur is locked')).toBeOnTheScreen();
    } finally {
      await server.start();
    }
  });

  it('locks when the server does not answer', async () => {
    interceptRequests(server, (path) => path !== '/health');
    const device = await renderAppWithLock();
    await sleepForMinutes(device, 1);

    act(() => device.wakeAfterWallClockMinutes(1));

    expect(await screen.findByText('Zur is locked')).toBeOnTheScreen();
  });

  it('stays hidden when a second, short trip ends before the server answers', async () => {
    const device = await renderAppWithLock();
    await sleepForMinutes(device, 6);
    act(() => device.wakeAfterWallClockMinutes(1));

    act(() => device.reopenAfterMinutes(0));

    expect(screen.queryByText(/Selam/)).toBeNull();
  });
});

it('hides the content in the app switcher', async () => {
  const device = await renderAppWithLock();

  expect(device.appSwitcher.setContentHidden).toHaveBeenLastCalledWith(true);
});

it('turns the lock off when the code is passed with nothing enrolled', async () => {
  const device = await renderAppWithLock();
  device.isBiometricsEnrolled = false;
  await restartApp(server, device);
  await screen.findByText(/no longer has a fingerprint or face/);

  await unlockWithCode();

  expect(await device.storage.getItem(LOCK_ENABLED_KEY)).toBe('false');
});

it('leaves no extra session after unlocking with the code', async () => {
  const device = await renderAppWithLock();
  const sessionsBefore = (await listSessions({ client: member.client })).data.items;
  act(() => device.reopenAfterMinutes(6));

  await unlockWithCode();

  expect((await listSessions({ client: member.client })).data.items).toHaveLength(
    sessionsBefore.length,
  );
});

it('disables the toggle, with the reason, when nothing is enrolled', async () => {
  const device = new FakeDevice();
  device.isBiometricsEnrolled = false;
  await renderApp(server, { member, device });

  await openTab('Settings');

  expect(
    await screen.findByRole('switch', { name: /Set up a fingerprint or face/ }),
  ).toBeDisabled();
});

import { screen, waitFor } from '@testing-library/react-native';

import { LOCK_ENABLED_KEY } from '@/platform/storageKeys';

import { FakeDevice } from '../fakes/FakeDevice';
import { createConfirmedPayment, createMemberWithDues } from '../support/dues';
import { renderApp, setUpDevServer } from '../support/renderApp';
import { interceptRequests } from '../support/requests';

const server = setUpDevServer();
const getRealTime = Date.now;

let device: FakeDevice;

/** Moves the phone's and the server's clocks forward together. */
async function advanceClocks(minutes: number): Promise<void> {
  const offsetMs = Date.now() - getRealTime() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
  await server.advanceClock({ minutes });
}

// The app has run once, and is killed with a Home that a payment then makes out of date.
beforeEach(async () => {
  const member = await createMemberWithDues(server);
  device = new FakeDevice();
  await device.notifications.requestPermission();
  await renderApp(server, { member, device });
  await screen.findByText('Due now in 2 groups');
  screen.unmount();
  await createConfirmedPayment(server, member, { amount: 50_000 });
  // Makes every cached query stale, as it is at a real start.
  await advanceClocks(11);
});

afterEach(() => jest.restoreAllMocks());

/** Starts the app, and returns what it has sent once the cached Home waits for the dashboard. */
async function listRequestsUntilDashboard(): Promise<string[]> {
  const requestedPaths = interceptRequests(server, (path) => path !== '/dashboard');
  await renderApp(server, { device });
  await screen.findByText('Due now in 2 groups');
  await waitFor(() => expect(requestedPaths).toContain('/dashboard'));
  // A round trip gives any other request the time to start.
  await server.getTime();
  return requestedPaths;
}

it('shows the cached Home before the server answers', async () => {
  interceptRequests(server, () => false);

  await renderApp(server, { device });

  expect(await screen.findByText('Due now in 2 groups')).toBeOnTheScreen();
});

it('sends only the dashboard request while the access token is valid', async () => {
  expect(await listRequestsUntilDashboard()).toEqual(['/dashboard']);
});

it('sends only the dashboard request behind the biometric lock', async () => {
  await device.storage.setItem(LOCK_ENABLED_KEY, 'true');

  expect(await listRequestsUntilDashboard()).toEqual(['/dashboard']);
});

it('sends one refresh first once the access token has expired', async () => {
  await advanceClocks(5);

  expect(await listRequestsUntilDashboard()).toEqual(['/auth/refresh', '/dashboard']);
});

it('brings Home up to date from the dashboard alone', async () => {
  interceptRequests(server, (path) => path === '/dashboard');

  await renderApp(server, { device });

  expect(await screen.findByText('Due now in 1 group')).toBeOnTheScreen();
});

it('loads the profile and opens the socket after one dashboard request', async () => {
  const requestedPaths = interceptRequests(server, () => true);

  await renderApp(server, { device });

  await waitFor(() => expect(requestedPaths).toEqual(expect.arrayContaining(['/me', '/ws'])));
  expect(requestedPaths.lastIndexOf('/dashboard')).toBe(0);
});

import { onlineManager } from '@tanstack/react-query';

import { FakeDevice } from '../../test/fakes/FakeDevice';
import { type ConnectivityMonitor, createConnectivityMonitor } from './createConnectivityMonitor';

const probeServer = jest.fn();
let device: FakeDevice;
let monitor: ConnectivityMonitor;
let stopMonitor: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  probeServer.mockReset().mockRejectedValue(new Error('The server is unreachable.'));
  device = new FakeDevice();
  monitor = createConnectivityMonitor(device.connectivity, probeServer);
  stopMonitor = monitor.start();
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

it('is offline without a network link', () => {
  device.setConnected(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('is offline while the server is unreachable', () => {
  monitor.setServerReachable(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('doubles the delay between probes', async () => {
  monitor.setServerReachable(false);

  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000);

  expect(probeServer).toHaveBeenCalledTimes(3);
});

it('is online again after a successful probe', async () => {
  monitor.setServerReachable(false);
  probeServer.mockResolvedValue(undefined);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(onlineManager.isOnline()).toBe(true);
});

it('does not probe without a network link', async () => {
  monitor.setServerReachable(false);
  device.setConnected(false);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(probeServer).not.toHaveBeenCalled();
});

it('is online as soon as a network link returns', () => {
  monitor.setServerReachable(false);
  device.setConnected(false);

  device.setConnected(true);

  expect(onlineManager.isOnline()).toBe(true);
});

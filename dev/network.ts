import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export function parsePort(optionName: string, value: string): number {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${optionName} must be a port from 1 to 65535, but is "${value}".`);
  }
  return port;
}

export async function assertPortAvailable(optionName: string, port: number): Promise<void> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is not available. Stop what uses it, or run: npm run dev -- ${optionName} PORT`,
    );
  }
  await once(server.close(), 'close');
}

export function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new Error('--phone needs a local network, but this computer has no IPv4 address on one.');
  }
  return address;
}

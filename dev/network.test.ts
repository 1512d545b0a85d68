import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { assertPortAvailable, parsePort } from './network';

it.each(['', 'abc', '0', '65536', '80.5'])('refuses %p as a port, naming the option', (value) => {
  expect(() => parsePort('--api-port', value)).toThrow('--api-port must be a port from 1 to 65535');
});

it('names a busy port and the option that changes it', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(
    assertPortAvailable('--api-port', port).finally(() => server.close()),
  ).rejects.toThrow(
    `Port ${port} is not available. Stop what uses it, or run: npm run dev -- --api-port PORT`,
  );
});

import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildDevServer, PROJECT_DIRECTORY, spawnDevServer, stopProcess } from './devServerProcess';
import { assertPortAvailable, findLocalNetworkAddress, parsePort } from './network';

const USAGE = `Usage: npm run dev -- [options]

  --phone                 Also serve a phone on the local network
  --host ADDRESS          The same, with this computer's address on that network given
  --api-port PORT         Port of the API (default 8080)
  --port PORT             Port of Metro and the browser preview (default 8081)
  --data-directory PATH   Database and keys (default .dev-data; delete it to start again)
  --empty                 Create no demo data`;

const OPTIONS = {
  phone: { type: 'boolean', default: false },
  host: { type: 'string' },
  'api-port': { type: 'string', default: '8080' },
  port: { type: 'string', default: '8081' },
  'data-directory': { type: 'string', default: path.join(PROJECT_DIRECTORY, '.dev-data') },
  empty: { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
} as const;

function spawnMetro(port: number, apiBaseUrl: string, host: string | undefined): ChildProcess {
  const hostOption = host ? '--lan' : '--localhost';
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', hostOption, '--port', `${port}`];
  return spawn(process.execPath, expoArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      // The launcher needs neither an Expo account nor the internet.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_PUBLIC_API_URL: apiBaseUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

async function launchServers(): Promise<void> {
  const { values: options } = parseArgs({ options: OPTIONS });
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const apiPort = parsePort('--api-port', options['api-port']);
  const metroPort = parsePort('--port', options.port);
  const host = options.host ?? (options.phone ? findLocalNetworkAddress() : undefined);
  await assertPortAvailable('--api-port', apiPort);
  await assertPortAvailable('--port', metroPort);

  console.log('Building the server. The first build takes a few minutes.');
  buildDevServer();

  const serverArguments = ['--port', `${apiPort}`, '--data-directory', options['data-directory']];
  serverArguments.push(...(host ? ['--host', host] : []), ...(options.empty ? ['--empty'] : []));
  const server = await spawnDevServer(serverArguments, console.log);
  const metro = spawnMetro(metroPort, server.baseUrl, host);
  const children = [server.child, metro];

  console.log(`\nBrowser preview: http://localhost:${metroPort}`);
  if (host) {
    console.log(`Phone: open exp://${host}:${metroPort} in Expo Go or a development build`);
  }
  console.log('Press Ctrl-C to stop.\n');

  const [exitCode] = await Promise.race([
    ...children.map((child) => once(child, 'exit')),
    ...['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal).then(() => [0])),
  ]);
  await Promise.all(children.map((child) => stopProcess(child, 'SIGTERM')));
  process.exitCode = exitCode ?? 1;
}

launchServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

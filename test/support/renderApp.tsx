import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { i18n, type Language } from '@/i18n';
import { LANGUAGE_KEY, TOKENS_KEY, USER_ID_KEY } from '@/platform/storageKeys';

import { FakeDevice } from '../fakes/FakeDevice';
import { DevServer } from './DevServer';
import { createSession } from './members';

/** 09:00 in Addis Ababa. It is far ahead because the server's clock only moves forward. */
const INITIAL_SERVER_TIME = '2090-01-10T06:00:00Z';

interface RenderAppOptions {
  /** Starts the app signed in to this account. */
  member?: { phone: string };
  device?: FakeDevice;
  language?: Language;
}

/** Runs one server for the tests of the calling file. They share its clock, whose start is fixed. */
export function setUpDevServer(): DevServer {
  const server = new DevServer();
  beforeAll(async () => {
    await server.start();
    await server.setClock(INITIAL_SERVER_TIME);
  });
  afterAll(() => server.dispose());
  return server;
}

/** Renders the real app against `server`, and returns the fake phone that it runs on. */
export async function renderApp(
  server: DevServer,
  { member, device = new FakeDevice(), language }: RenderAppOptions = {},
): Promise<FakeDevice> {
  if (member) {
    const { user, accessToken, refreshToken } = await createSession(server, member.phone);
    await device.storage.setItem(USER_ID_KEY, user.id);
    await device.secureStorage.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
  }
  if (language) {
    await device.storage.setItem(LANGUAGE_KEY, language);
  }
  // The i18n instance is a module singleton, which a real launch would create anew.
  await i18n.changeLanguage('en');
  render(<App apiBaseUrl={server.baseUrl} adapters={device} />);
  return device;
}

/** Kills the app and launches it again on the same phone. */
export async function restartApp(server: DevServer, device: FakeDevice): Promise<void> {
  screen.unmount();
  await renderApp(server, { device });
}

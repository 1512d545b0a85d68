import { screen } from '@testing-library/react-native';
import axios, { type AxiosAdapter } from 'axios';

import { createConfirmedPayment, createMemberWithDues } from '../support/dues';
import { renderApp, setUpDevServer } from '../support/renderApp';

const server = setUpDevServer();
const sendRequest = axios.getAdapter(axios.defaults.adapter);

afterEach(() => jest.restoreAllMocks());

/** Leaves all but `answeredPaths` unanswered for later clients. Returns each requested path. */
function answerOnly(answeredPaths: string[]): string[] {
  const requestedPaths: string[] = [];
  const adapter: AxiosAdapter = (config) => {
    const path = String(config.url).replace(server.baseUrl, '');
    requestedPaths.push(path);
    return answeredPaths.includes(path) ? sendRequest(config) : new Promise(() => {});
  };
  jest.spyOn(axios, 'getAdapter').mockReturnValue(adapter);
  return requestedPaths;
}

it('shows the cached Home before the server answers', async () => {
  const device = await renderApp(server, { member: await createMemberWithDues(server) });
  await screen.findByText('Due now in 2 groups');
  screen.unmount();
  answerOnly([]);

  await renderApp(server, { device });

  expect(await screen.findByText('Due now in 2 groups')).toBeOnTheScreen();
});

it('brings Home up to date with one request after the token refresh', async () => {
  const member = await createMemberWithDues(server);
  const device = await renderApp(server, { member });
  await screen.findByText('Due now in 2 groups');
  screen.unmount();
  await createConfirmedPayment(server, member, { amount: 50_000 });
  const requestedPaths = answerOnly(['/auth/refresh', '/dashboard']);

  await renderApp(server, { device });

  await screen.findByText('Due now in 1 group');
  expect(requestedPaths.filter((path) => path === '/dashboard')).toHaveLength(1);
});

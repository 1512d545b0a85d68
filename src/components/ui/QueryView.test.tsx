import '@/i18n';

import { onlineManager } from '@tanstack/react-query';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { recordServerTime } from '@/utils/serverClock';

import { QueryView, type QueryState } from './QueryView';
import { Text } from './Text';

async function renderQuery(state: Partial<QueryState<string>>, isOnline = true): Promise<void> {
  onlineManager.setOnline(isOnline);
  recordServerTime('2027-01-10T13:00:00Z');
  const query = {
    data: undefined,
    dataUpdatedAt: Date.now() - 18 * 60_000,
    error: null,
    refetch: jest.fn(),
    ...state,
  };
  await renderAsync(
    <QueryView query={query} skeleton={null}>
      {(data) => <Text>{data}</Text>}
    </QueryView>,
  );
}

it('shows the skeleton before the first response', async () => {
  await renderQuery({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('names the cause of a failed first load', async () => {
  await renderQuery({ error: { code: 'forbidden' } });

  expect(screen.getByText("You don't have permission to do this.")).toBeOnTheScreen();
});

it('refetches on Retry', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: new Error('failed'), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps cached content when a refresh fails', async () => {
  await renderQuery({ data: 'Cached', error: new Error('failed') });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't refresh · last updated 15:42")).toBeOnTheScreen();
});

it('shows cached content with its time while offline', async () => {
  await renderQuery({ data: 'Cached' }, false);

  expect(screen.getByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText("You're offline · last updated 15:42")).toBeOnTheScreen();
});

it('shows the offline state instead of a skeleton when nothing is cached', async () => {
  await renderQuery({}, false);

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});

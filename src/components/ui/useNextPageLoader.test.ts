import { renderHook } from '@testing-library/react-native';

import { type Pagination, useNextPageLoader } from './useNextPageLoader';

/** Reports the list's end in `stateAtEnd`, lets any fetch finish, and returns `fetchNextPage`. */
function reachEnd(stateAtEnd: Partial<Pagination>): jest.Mock {
  const fetchNextPage = jest.fn();
  const idlePagination: Pagination = {
    hasNextPage: true,
    isFetching: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage,
  };
  const { result, rerender } = renderHook(useNextPageLoader, {
    initialProps: { ...idlePagination, ...stateAtEnd },
  });
  result.current();
  rerender(idlePagination);
  return fetchNextPage;
}

it('loads the next page at the end of the list', () => {
  expect(reachEnd({})).toHaveBeenCalledTimes(1);
});

it('loads the next page after a refetch during which the end was reached', () => {
  expect(reachEnd({ isFetching: true })).toHaveBeenCalledTimes(1);
});

it('loads no further page when the end is reached while one is loading', () => {
  expect(reachEnd({ isFetching: true, isFetchingNextPage: true })).not.toHaveBeenCalled();
});

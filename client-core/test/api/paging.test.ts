import { loadNextPage } from '../../src/api/paging';

it.each([
  ['requests the next page at the end of a list', {}, 1],
  ['requests nothing after the last page', { hasNextPage: false }, 0],
  ['does not repeat a failed request', { isError: true }, 0],
])('%s', (_description, overrides, expectedRequestCount) => {
  const fetchNextPage = jest.fn();

  loadNextPage({
    hasNextPage: true,
    isFetching: false,
    isError: false,
    fetchNextPage,
    ...overrides,
  });

  expect(fetchNextPage).toHaveBeenCalledTimes(expectedRequestCount);
});

import { createMemoryRouter, RouterProvider } from 'react-router';
import { act, create } from 'react-test-renderer';
import { useBlockedNavigation } from '../src/hooks/use-blocked-navigation';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

/** Opens /editor, whose guard then blocks a navigation to /list. */
async function blockNavigation() {
  let blockedNavigation;
  function Editor() {
    blockedNavigation = useBlockedNavigation(
      ({ nextLocation }) => nextLocation.pathname !== '/editor',
    );
    return null;
  }
  const router = createMemoryRouter(
    [
      { path: '/editor', Component: Editor },
      { path: '/list', element: null },
    ],
    { initialEntries: ['/editor'] },
  );
  await act(async () => create(<RouterProvider router={router} />));
  await act(() => router.navigate('/list'));
  return { router, getBlockedNavigation: () => blockedNavigation };
}

it('keeps the blocked navigation when a query parameter is written', async () => {
  const { router, getBlockedNavigation } = await blockNavigation();

  await act(() => router.navigate({ search: 'zoom=12' }));
  await act(async () => getBlockedNavigation().proceed());

  expect(router.state.location.pathname).toBe('/list');
});

it('writes query parameters again after a reset', async () => {
  const { router, getBlockedNavigation } = await blockNavigation();

  await act(async () => getBlockedNavigation().reset());
  await act(() => router.navigate({ search: 'zoom=12' }));

  expect(router.state.location.search).toBe('?zoom=12');
});

import { createMemoryRouter } from 'react-router';
import { createLazyRoute } from '../src/app/lazy-route';

it("passes a failed import to the route's error boundary", async () => {
  const importError = new TypeError('Failed to fetch the chunk');
  const router = createMemoryRouter([
    { path: '/' },
    {
      id: 'reports',
      path: '/reports',
      lazy: createLazyRoute(() => Promise.reject(importError)),
    },
  ]);

  await router.navigate('/reports');

  expect(router.state.errors).toEqual({ reports: importError });
});

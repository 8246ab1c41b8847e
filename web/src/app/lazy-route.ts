import type { ComponentType } from 'react';

/**
 * Returns a route's `lazy` function. With the object form, `lazy: { Component }`,
 * React Router ignores a failed import and renders an empty page.
 */
export function createLazyRoute(loadComponent: () => Promise<ComponentType>) {
  return async () => ({ Component: await loadComponent() });
}

import { useCallback, useEffect, useRef } from 'react';
import { useNavigate, useNavigation, useSearchParams } from 'react-router';

/** Null or an empty string removes the parameter. */
export type UrlParamChanges = Record<string, string | null>;

/**
 * Returns the query parameters and a stable function that changes some of them.
 * A change replaces the history entry unless `mode` is `push`.
 */
export function useUrlParams() {
  const [params] = useSearchParams();
  const navigate = useNavigate();
  const isPageLoading = useNavigation().state === 'loading';
  const isPageLoadingRef = useRef(isPageLoading);

  useEffect(() => {
    isPageLoadingRef.current = isPageLoading;
  }, [isPageLoading]);

  const updateParams = useCallback(
    (changes: UrlParamChanges, mode: 'replace' | 'push' = 'replace') => {
      // A debounced change must not cancel the navigation to a page whose chunk is loading.
      if (isPageLoadingRef.current) {
        return;
      }
      // The rendered `params` can be older than the URL, e.g. in a map's event handler.
      const nextParams = new URLSearchParams(window.location.search);
      for (const [name, value] of Object.entries(changes)) {
        if (value) {
          nextParams.set(name, value);
        } else {
          nextParams.delete(name);
        }
      }
      void navigate(
        { search: nextParams.toString() },
        { replace: mode === 'replace' },
      );
    },
    [navigate],
  );

  return [params, updateParams] as const;
}

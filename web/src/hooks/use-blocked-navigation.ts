import { useEffect, useRef, useState } from 'react';
import { useBlocker, type Blocker, type BlockerFunction } from 'react-router';

type BlockedNavigation = Extract<Blocker, { state: 'blocked' }>;

/**
 * Returns the navigation that `shouldBlock` stopped, until its `proceed` or
 * `reset` is called. Meanwhile every other navigation is dropped: React Router
 * resets its blockers when one completes, even a debounced write of a query parameter.
 */
export function useBlockedNavigation(
  shouldBlock: BlockerFunction,
): BlockedNavigation | null {
  // A ref, because the next navigation can start before React has rendered.
  const isBlockedRef = useRef(false);
  const blocker = useBlocker(navigation => {
    isBlockedRef.current ||= shouldBlock(navigation);
    return isBlockedRef.current;
  });
  const isBlocked = blocker.state === 'blocked';
  const [firstNavigation, setFirstNavigation] =
    useState<BlockedNavigation | null>(null);

  useEffect(() => {
    isBlockedRef.current = isBlocked;
  }, [isBlocked]);

  if (isBlocked && !firstNavigation) {
    setFirstNavigation(blocker);
  } else if (!isBlocked && firstNavigation) {
    setFirstNavigation(null);
  }
  return firstNavigation;
}

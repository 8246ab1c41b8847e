import { useEffect, useState } from 'react';

/** When the caller unmounts with the focus inside it, focuses the element that had it before. */
export function useFocusRestore(): void {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (
        opener instanceof HTMLElement &&
        document.activeElement === document.body
      ) {
        opener.focus();
      }
    },
    [opener],
  );
}

import type { KeyboardEvent } from 'react';

/** The `onKeyDown` of a search field inside a form, where Enter must not submit. */
export function preventSubmitOnEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter') {
    event.preventDefault();
  }
}

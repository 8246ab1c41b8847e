import { startChatSync } from '@crewlight/client-core/chat/chat-sync';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect } from 'react';
import { useConsoleDispatch, useConsoleSelector } from '../store/hooks';
import type { ConsoleState } from '../store/root-reducer';

function selectHasUnsentText({ outbox }: ConsoleState): boolean {
  return (
    outbox.messages.length > 0 ||
    Object.values(outbox.drafts).some(draft => draft.trim() !== '')
  );
}

/** Keeps the conversations current on every page. */
export function ChatBackground() {
  const dispatch = useConsoleDispatch();
  const hasUnsentText = useConsoleSelector(selectHasUnsentText);
  useEffect(() => dispatch(startChatSync()).stop, [dispatch]);

  // The console stores no message text in the browser, so the browser asks before it discards any.
  useWindowEvent('beforeunload', event => {
    if (hasUnsentText) {
      event.preventDefault();
    }
  });
  return null;
}

import { startChatSync } from '@crewlight/client-core/chat/chat-sync';
import { selectHasUnsentText } from '@crewlight/client-core/chat/conversation-selectors';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect } from 'react';
import { useConsoleDispatch, useConsoleSelector } from '../store/hooks';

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

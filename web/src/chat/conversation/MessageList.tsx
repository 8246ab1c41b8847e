import type { ConversationViewModel } from '@crewlight/client-core/chat/use-conversation';
import { ActionIcon, Loader } from '@mantine/core';
import { ArrowDown } from 'lucide-react';
import { useEffect, useRef, useState, type UIEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/FailureNotice';
import paneClasses from './ConversationPane.module.css';
import classes from './MessageList.module.css';
import { MessageListItem } from './MessageListItem';

/** Within this distance of an end, the list counts as scrolled to it. */
const SCROLL_THRESHOLD_PX = 300;

/** The scroll container is reversed, so `scrollTop` is 0 at the newest message and negative above it. */
export function MessageList({
  conversation,
}: {
  conversation: ConversationViewModel;
}) {
  const { t } = useTranslation();
  const { rows, isLoading, failure, loadOlderMessages, retry } = conversation;
  const scrollRef = useRef<HTMLDivElement>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const pendingMessageId = rows.findLast(
    row => row.type === 'text' && row.status === 'pending',
  )?.id;

  useEffect(() => {
    if (pendingMessageId) {
      scrollRef.current?.scrollTo({ top: 0 });
    }
  }, [pendingMessageId]);

  function handleScroll({ currentTarget }: UIEvent) {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    setIsScrolledUp(-scrollTop > SCROLL_THRESHOLD_PX);
    if (scrollHeight - clientHeight + scrollTop < SCROLL_THRESHOLD_PX) {
      loadOlderMessages();
    }
  }

  return (
    <div className={classes.frame}>
      <div
        ref={scrollRef}
        className={classes.scroller}
        role="log"
        aria-label={t('chat.conversation.messages')}
        tabIndex={0}
        onScroll={handleScroll}
      >
        <div className={`${paneClasses.centered} ${classes.rows}`}>
          {isLoading && <Loader type="dots" size="sm" color="gray" mx="auto" />}
          {failure && <FailureNotice error={failure} onRetry={retry} />}
          {rows.map(row => (
            <MessageListItem key={row.id} row={row} />
          ))}
        </div>
      </div>
      {isScrolledUp && (
        <ActionIcon
          className={classes.latestButton}
          aria-label={t('chat.conversation.scrollToLatest')}
          onClick={() => scrollRef.current?.scrollTo({ top: 0 })}
        >
          <ArrowDown size={18} />
        </ActionIcon>
      )}
    </div>
  );
}

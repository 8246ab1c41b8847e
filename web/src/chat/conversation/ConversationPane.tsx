import { useListContactsQuery } from '@crewlight/client-core/api/generated-api';
import {
  useConversation,
  type ConversationViewModel,
} from '@crewlight/client-core/chat/use-conversation';
import {
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { Skeleton, Stack } from '@mantine/core';
import { MessageCircle } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NotFoundPage } from '../../app/NotFoundPage';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { UnitTaskSection } from '../../tasks/UnitTaskSection';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import classes from './ConversationPane.module.css';
import { MessageList } from './MessageList';

function ConversationSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack
      flex={1}
      justify="flex-end"
      gap="sm"
      className={classes.centered}
      role="status"
      aria-label={t('common.loading')}
    >
      <Skeleton width="45%" height={38} radius="lg" />
      <Skeleton width="35%" height={38} radius="lg" ml="auto" />
      <Skeleton width="60%" height={58} radius="lg" />
      <Skeleton width="50%" height={38} radius="lg" ml="auto" />
    </Stack>
  );
}

function ConversationContent({
  conversation,
}: {
  conversation: ConversationViewModel;
}) {
  const { t } = useTranslation();
  const { peer, rows, isLoading, failure, retry } = conversation;
  if (rows.length > 0) {
    return <MessageList conversation={conversation} />;
  }
  if (isLoading) {
    return <ConversationSkeleton />;
  }
  if (failure) {
    return <ErrorState error={failure} onRetry={retry} />;
  }
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.empty.title')}
      description={
        peer && t('chat.conversation.empty', { name: peer.displayName })
      }
    />
  );
}

export function ConversationPane({ peerId }: { peerId: string }) {
  const { t } = useTranslation();
  const conversation = useConversation(peerId);
  const { peer, isLoading, failure } = conversation;
  const contactsQuery = useListContactsQuery(undefined, {
    skip: peer !== undefined,
  });
  const unit = useUnit(peer?.unitId);
  useUnitCountQuery();

  const isPeerLookupComplete =
    contactsQuery.isSuccess &&
    !contactsQuery.isFetching &&
    !isLoading &&
    !failure;
  if (!peer && isPeerLookupComplete) {
    return <NotFoundPage />;
  }
  return (
    <>
      <section className={classes.pane} aria-label={peer?.displayName}>
        <div className={classes.header}>
          {peer && <ConversationHeader peer={peer} unit={unit} />}
          {!peer && isLoading && (
            <>
              <Skeleton circle height={40} />
              <Skeleton height={14} width={160} />
            </>
          )}
        </div>
        <ConversationContent conversation={conversation} />
        <Composer recipientId={peerId} recipientName={peer?.displayName} />
      </section>
      {unit && (
        <section className={classes.taskPanel} aria-label={t('tasks.title')}>
          <UnitTaskSection unit={unit} />
        </section>
      )}
    </>
  );
}

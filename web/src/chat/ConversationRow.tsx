import type { ConversationView } from '@crewlight/client-core/chat/conversation-selectors';
import { useConversationPreview } from '@crewlight/client-core/chat/use-conversation-preview';
import { useMessageTime } from '@crewlight/client-core/chat/use-message-time';
import { Box, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { CountBadge } from '../components/CountBadge';
import { MessageStatusIcon } from './MessageStatusIcon';

interface ConversationRowProps {
  conversation: ConversationView;
}

function Preview({ conversation }: ConversationRowProps) {
  const { t } = useTranslation();
  const { text, isDraft, status } = useConversationPreview(conversation);
  return (
    <>
      {isDraft && (
        <Text size="xs" fw={600} c="warning">
          {t('chat.draft')}
        </Text>
      )}
      <MessageStatusIcon status={status} />
      <Text flex={1} size="xs" truncate>
        {text}
      </Text>
    </>
  );
}

export function ConversationRow({ conversation }: ConversationRowProps) {
  const { t } = useTranslation();
  const { peer, lastMessageAt, unreadCount } = conversation;
  const timeText = useMessageTime(lastMessageAt);
  const isUnread = unreadCount > 0;
  return (
    <Group mih={64} wrap="nowrap">
      <Avatar name={peer.displayName} />
      <Box flex={1} miw={0}>
        <Group gap="sm" wrap="nowrap">
          <Text flex={1} size="sm" fw={600} truncate>
            {peer.displayName}
          </Text>
          <Text
            size="xs"
            c={isUnread ? 'accent' : 'dimmed'}
            fw={isUnread ? 600 : undefined}
          >
            {timeText}
          </Text>
        </Group>
        <Group
          gap="xs"
          mih={22}
          wrap="nowrap"
          c={isUnread ? undefined : 'dimmed'}
        >
          <Preview conversation={conversation} />
          <CountBadge
            count={unreadCount}
            label={t('chat.unreadCount', { count: unreadCount })}
          />
        </Group>
      </Box>
    </Group>
  );
}

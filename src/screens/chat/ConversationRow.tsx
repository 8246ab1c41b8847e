import type { ConversationView } from '@crewlight/client-core/chat/conversation-selectors';
import { useConversationPreview } from '@crewlight/client-core/chat/use-conversation-preview';
import { useMessageTime } from '@crewlight/client-core/chat/use-message-time';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/display/Avatar';
import { CountBadge } from '../../components/display/CountBadge';
import { Text } from '../../components/display/Text';
import { MessageStatusIcon } from './MessageStatusIcon';

export const AVATAR_SIZE = 48;

function ConversationPreview({
  conversation,
}: {
  conversation: ConversationView;
}) {
  const { t } = useTranslation();
  const { text, isDraft, status } = useConversationPreview(conversation);
  return (
    <>
      {isDraft && (
        <Text variant="label" color="warning" isStrong>
          {t('chat.draft')}
        </Text>
      )}
      {status && (
        <MessageStatusIcon
          status={status}
          color={status === 'read' ? 'accentText' : 'textSecondary'}
        />
      )}
      <Text
        variant="label"
        color={conversation.unreadCount > 0 ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        style={styles.fill}
      >
        {text}
      </Text>
    </>
  );
}

export function ConversationRow({
  conversation,
}: {
  conversation: ConversationView;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { peer, lastMessageAt, unreadCount } = conversation;
  const timeText = useMessageTime(lastMessageAt);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Conversation', { userId: peer.userId })
      }
      style={styles.row}
    >
      <Avatar name={peer.displayName} size={AVATAR_SIZE} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text isStrong numberOfLines={1} style={styles.fill}>
            {peer.displayName}
          </Text>
          <Text
            variant="caption"
            color={unreadCount > 0 ? 'accentText' : 'textSecondary'}
            isStrong={unreadCount > 0}
          >
            {timeText}
          </Text>
        </View>
        <View style={styles.line}>
          <ConversationPreview conversation={conversation} />
          {unreadCount > 0 && (
            <View
              accessible
              role="img"
              aria-label={t('chat.unreadCount', { count: unreadCount })}
            >
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});

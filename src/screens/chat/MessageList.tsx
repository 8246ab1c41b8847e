import type { MessageRow } from '@crewlight/client-core/chat/message-rows';
import type { ConversationViewModel } from '@crewlight/client-core/chat/use-conversation';
import { spacing } from '@crewlight/client-core/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { MessageListItem } from './MessageListItem';

/** Within this offset from the newest message, the list follows new messages. */
const FOLLOW_OFFSET = 160;

export function MessageList({
  conversation,
}: {
  conversation: ConversationViewModel;
}) {
  const { t } = useTranslation();
  const { rows, isLoading, failure, loadOlderMessages, retry } = conversation;
  const listRef = useRef<FlatList<MessageRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const newestFirstRows = useMemo(() => [...rows].reverse(), [rows]);

  const newestRow = rows.at(-1);
  const pendingMessageId =
    newestRow?.type === 'text' && newestRow.status === 'pending'
      ? newestRow.id
      : null;
  useEffect(() => {
    if (pendingMessageId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [pendingMessageId]);

  const historyStatus = (
    <View>
      {isLoading && <Spinner />}
      {failure && (
        <Notice
          icon={CloudOff}
          message={t('chat.conversation.olderFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </View>
  );

  return (
    <View style={styles.list}>
      <FlatList
        ref={listRef}
        inverted
        data={newestFirstRows}
        keyExtractor={row => row.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <MessageListItem row={item} />
          </View>
        )}
        initialNumToRender={16}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={1}
        ListFooterComponent={historyStatus}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_OFFSET,
        }}
        onScroll={event =>
          setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_OFFSET)
        }
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.conversation.scrollToLatest')}
          variant="floating"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The list is inverted, so its bottom padding is at the top.
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { paddingTop: spacing.sm },
  scrollButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});

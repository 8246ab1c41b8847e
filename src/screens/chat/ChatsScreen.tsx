import type { ConversationView } from '@crewlight/client-core/chat/conversation-selectors';
import { useConversations } from '@crewlight/client-core/chat/use-conversations';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Divider } from '../../components/display/Divider';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { AVATAR_SIZE, ConversationRow } from './ConversationRow';
import { NoMatches } from './NoMatches';

const RowDivider = () => (
  <Divider inset={spacing.lg + AVATAR_SIZE + spacing.md} />
);

function NoConversations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('chat.empty.title')}
      description={t(
        user.role === 'employee' ? 'chat.empty.employee' : 'chat.empty.manager',
      )}
      action={{
        label: t('chat.empty.action'),
        icon: SquarePen,
        onPress: () => navigation.navigate('NewConversation'),
      }}
    />
  );
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const query = useConversations(searchText);
  const hasNoConversations = searchText === '' && query.data?.length === 0;

  function renderConversations(conversations: ConversationView[]) {
    if (conversations.length === 0) {
      return (
        <ScrollContent>
          {hasNoConversations ? (
            <NoConversations />
          ) : (
            <NoMatches searchText={searchText} />
          )}
        </ScrollContent>
      );
    }
    return (
      <FlashList
        data={conversations}
        keyExtractor={conversation => conversation.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ItemSeparatorComponent={RowDivider}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('chat.title')}
        trailing={
          <IconButton
            icon={SquarePen}
            label={t('chat.newConversation')}
            onPress={() => navigation.navigate('NewConversation')}
          />
        }
      />
      {!hasNoConversations && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('chat.search')}
          style={styles.search}
        />
      )}
      <QueryContent query={query}>{renderConversations}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

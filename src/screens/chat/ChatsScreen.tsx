import { useConversations } from '@crewlight/client-core/chat/use-conversations';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Divider } from '../../components/display/Divider';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ListSearchField } from '../../components/inputs/ListSearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TabHeader } from '../../components/layout/TabHeader';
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
  const [searchText, setSearchText] = useState('');
  const query = useConversations(searchText);
  const hasNoConversations = searchText === '' && query.data?.length === 0;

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
        <ListSearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('chat.search')}
        />
      )}
      <QueryContent query={query}>
        {conversations => (
          <ScreenList
            data={conversations}
            keyExtractor={conversation => conversation.id}
            renderItem={({ item }) => <ConversationRow conversation={item} />}
            ItemSeparatorComponent={RowDivider}
            emptyState={
              hasNoConversations ? (
                <NoConversations />
              ) : (
                <NoMatches searchText={searchText} />
              )
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

import { useListContactsQuery } from '@crewlight/client-core/api/generated-api';
import { searchItems } from '@crewlight/client-core/format/search-items';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/display/Avatar';
import { IconCircle } from '../../components/display/IconCircle';
import { Row } from '../../components/display/Row';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ListSearchField } from '../../components/inputs/ListSearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenList } from '../../components/layout/ScreenList';
import type { StackScreenProps } from '../../navigation/navigators';
import { NoMatches } from './NoMatches';

export function NewConversationScreen({
  navigation,
}: StackScreenProps<'NewConversation'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListContactsQuery();
  // Only a manager has employees as contacts.
  const canSendGroupMessage = query.data?.some(
    ({ role }) => role === 'employee',
  );

  const groupMessageRow = (
    <Row
      title={t('chat.group.title')}
      subtitle={t('chat.group.description')}
      leading={<IconCircle icon={Megaphone} tone="accent" />}
      onPress={() => navigation.replace('GroupMessage')}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('chat.newConversation')} />
      <ListSearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('chat.search')}
      />
      <QueryContent query={query}>
        {contacts => (
          <ScreenList
            data={searchItems(contacts, searchText, contact => [
              contact.displayName,
            ])}
            keyExtractor={contact => contact.userId}
            renderItem={({ item: { userId, displayName, role } }) => (
              <Row
                title={displayName}
                subtitle={t(`common.role.${role}`)}
                leading={<Avatar name={displayName} />}
                hasChevron={false}
                onPress={() => navigation.replace('Conversation', { userId })}
              />
            )}
            ListHeaderComponent={
              canSendGroupMessage && searchText === '' ? groupMessageRow : null
            }
            emptyState={<NoMatches searchText={searchText} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

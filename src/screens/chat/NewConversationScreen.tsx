import { useListContactsQuery } from '@crewlight/client-core/api/generated-api';
import { searchItems } from '@crewlight/client-core/format/search-items';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/display/Avatar';
import { IconCircle } from '../../components/display/IconCircle';
import { Row } from '../../components/display/Row';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import type { StackScreenProps } from '../../navigation/navigators';
import { NoMatches } from './NoMatches';

export function NewConversationScreen({
  navigation,
}: StackScreenProps<'NewConversation'>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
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
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('chat.search')}
        style={styles.search}
      />
      <QueryContent query={query}>
        {contacts => (
          <FlashList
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
            ListEmptyComponent={<NoMatches searchText={searchText} />}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottomInset }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

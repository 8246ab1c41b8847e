import { useListContactsQuery } from '@crewlight/client-core/api/generated-api';
import { searchItems } from '@crewlight/client-core/format/search-items';
import { Combobox, Group, Stack, TextInput, useCombobox } from '@mantine/core';
import { Search } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Avatar } from '../components/Avatar';
import { Dialog } from '../components/Dialog';
import { MAX_LISTED_COUNT, OmittedCount } from '../components/OmittedCount';
import { QueryView } from '../components/QueryView';
import { TwoLineText } from '../components/TwoLineText';
import { getConversationPath } from './chat-route';
import { NoPeopleState } from './NoPeopleState';

export function NewConversationDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [searchText, setSearchText] = useState('');
  const query = useListContactsQuery();
  const combobox = useCombobox({ opened: true });
  const { selectFirstOption } = combobox;
  const contacts = searchItems(query.data ?? [], searchText, contact => [
    contact.displayName,
  ]);

  useEffect(() => {
    selectFirstOption();
  }, [searchText, query.data, selectFirstOption]);

  return (
    <Dialog title={t('chat.newConversation')} onClose={onClose}>
      <Combobox
        store={combobox}
        onOptionSubmit={userId => void navigate(getConversationPath(userId))}
      >
        <Combobox.EventsTarget withExpandedAttribute>
          <TextInput
            role="combobox"
            aria-label={t('chat.search')}
            placeholder={t('chat.search')}
            leftSection={<Search size={18} />}
            value={searchText}
            onChange={event => setSearchText(event.currentTarget.value)}
            // The list is always open, and an open combobox keeps Escape from the dialog.
            onKeyDown={event => event.key === 'Escape' && onClose()}
            data-autofocus
          />
        </Combobox.EventsTarget>
        <Stack h={380} gap={0} mt="sm">
          <Combobox.Options
            aria-label={t('chat.people')}
            style={{ overflowY: 'auto' }}
          >
            {contacts
              .slice(0, MAX_LISTED_COUNT)
              .map(({ userId, displayName, role }) => (
                <Combobox.Option key={userId} value={userId} py="sm">
                  <Group wrap="nowrap">
                    <Avatar name={displayName} size={36} />
                    <TwoLineText
                      title={displayName}
                      subtitle={t(`common.role.${role}`)}
                    />
                  </Group>
                </Combobox.Option>
              ))}
          </Combobox.Options>
          <QueryView query={query}>
            {() =>
              contacts.length === 0 ? (
                <NoPeopleState searchText={searchText} />
              ) : (
                <OmittedCount totalCount={contacts.length} />
              )
            }
          </QueryView>
        </Stack>
      </Combobox>
    </Dialog>
  );
}

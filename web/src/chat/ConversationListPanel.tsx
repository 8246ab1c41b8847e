import type { ConversationView } from '@crewlight/client-core/chat/conversation-selectors';
import {
  useConversations,
  useUnreadTotal,
} from '@crewlight/client-core/chat/use-conversations';
import { useSession } from '@crewlight/client-core/session/session-context';
import { ActionIcon, Tooltip } from '@mantine/core';
import { Megaphone, MessageCircle, SquarePen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { ListPanel } from '../components/ListPanel';
import { QueryView } from '../components/QueryView';
import { SearchInput } from '../components/SearchInput';
import { VirtualListbox } from '../components/VirtualListbox';
import { useUrlDialog } from '../hooks/use-url-dialog';
import { useUrlSearch } from '../hooks/use-url-search';
import { getConversationPath, type ChatDialogName } from './chat-route';
import { ConversationRow } from './ConversationRow';
import { NoPeopleState } from './NoPeopleState';

const getConversationId = ({ id }: ConversationView) => id;

export function ConversationListPanel({
  selectedPeerId,
}: {
  selectedPeerId: string | undefined;
}) {
  const { t } = useTranslation();
  const { company } = useSession();
  const navigate = useNavigate();
  const { search } = useLocation();
  const { openDialog } = useUrlDialog<ChatDialogName>();
  const [searchText, setSearchText] = useUrlSearch();
  const query = useConversations(searchText);
  const unreadTotal = useUnreadTotal();
  const unreadText =
    unreadTotal > 0
      ? t('chat.unreadCount', { count: unreadTotal })
      : t('chat.allRead');

  function renderList(conversations: ConversationView[]) {
    if (conversations.length === 0) {
      return searchText.trim() === '' ? (
        <EmptyState icon={MessageCircle} title={t('chat.empty.title')} />
      ) : (
        <NoPeopleState searchText={searchText} />
      );
    }
    return (
      <VirtualListbox
        label={t('chat.title')}
        items={conversations}
        getKey={getConversationId}
        estimatedRowHeight={64}
        selectedIndex={conversations.findIndex(
          ({ peer }) => peer.userId === selectedPeerId,
        )}
        onSelect={({ peer }) =>
          void navigate({ pathname: getConversationPath(peer.userId), search })
        }
        renderItem={conversation => (
          <ConversationRow conversation={conversation} />
        )}
      />
    );
  }

  const actions = (
    <>
      <Tooltip label={t('chat.group.title')}>
        <ActionIcon
          aria-label={t('chat.group.title')}
          onClick={() => openDialog('group')}
        >
          <Megaphone size={18} />
        </ActionIcon>
      </Tooltip>
      <Tooltip label={t('chat.newConversation')}>
        <ActionIcon
          variant="filled"
          aria-label={t('chat.newConversation')}
          onClick={() => openDialog('new')}
        >
          <SquarePen size={18} />
        </ActionIcon>
      </Tooltip>
    </>
  );

  return (
    <ListPanel
      title={t('chat.title')}
      subtitle={query.data ? unreadText : company.name}
      actions={actions}
      controls={
        <SearchInput
          label={t('chat.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <QueryView query={{ ...query, currentData: query.data }}>
        {renderList}
      </QueryView>
    </ListPanel>
  );
}

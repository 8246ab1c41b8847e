import { Button, Group } from '@mantine/core';
import { MessagesSquare } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { useUrlDialog } from '../hooks/use-url-dialog';
import type { ChatDialogName } from './chat-route';
import { ConversationPane } from './conversation/ConversationPane';
import { ConversationListPanel } from './ConversationListPanel';
import { GroupMessageDialog } from './GroupMessageDialog';
import { NewConversationDialog } from './NewConversationDialog';

export function ChatsPage() {
  const { t } = useTranslation();
  const { userId } = useParams();
  const { dialogName, openDialog, closeDialog } =
    useUrlDialog<ChatDialogName>();
  return (
    <>
      <ConversationListPanel selectedPeerId={userId} />
      {userId ? (
        <ConversationPane key={userId} peerId={userId} />
      ) : (
        <EmptyState
          icon={MessagesSquare}
          title={t('chat.noSelection')}
          description={t('chat.empty.manager')}
          action={
            <Group gap="sm" justify="center">
              <Button onClick={() => openDialog('new')}>
                {t('chat.empty.action')}
              </Button>
              <Button variant="default" onClick={() => openDialog('group')}>
                {t('chat.group.title')}
              </Button>
            </Group>
          }
        />
      )}
      {dialogName === 'new' && <NewConversationDialog onClose={closeDialog} />}
      {dialogName === 'group' && <GroupMessageDialog onClose={closeDialog} />}
    </>
  );
}

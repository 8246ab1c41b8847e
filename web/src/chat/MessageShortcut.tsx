import { ActionIcon, Tooltip } from '@mantine/core';
import { MessageCircle } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { getConversationPath } from './chat-route';

interface MessageShortcutProps {
  userId: string;
  name: string;
}

export function MessageShortcut({ userId, name }: MessageShortcutProps) {
  const { t } = useTranslation();
  return (
    <Tooltip label={t('units.action.message')}>
      <ActionIcon
        component={Link}
        to={getConversationPath(userId)}
        size={36}
        aria-label={t('units.action.messageTo', { name })}
      >
        <MessageCircle size={18} />
      </ActionIcon>
    </Tooltip>
  );
}

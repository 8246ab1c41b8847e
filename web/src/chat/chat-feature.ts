import { MessageCircle } from 'lucide-react';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';
import { ChatBackground } from './ChatBackground';
import { UnreadTotalBadge } from './UnreadTotalBadge';

export const chatFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/chats/:userId?',
      lazy: createLazyRoute(
        async () => (await import('./ChatsPage')).ChatsPage,
      ),
    },
  ],
  railItem: {
    path: '/chats',
    icon: MessageCircle,
    getLabel: t => t('chat.title'),
    Badge: UnreadTotalBadge,
  },
  Background: ChatBackground,
};

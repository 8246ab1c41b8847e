import { ClipboardList } from 'lucide-react';
import { MANAGER_ROLES, type ConsoleFeature } from '../app/feature';
import { createLazyRoute } from '../app/lazy-route';
import { TaskBackground } from './TaskBackground';

export const tasksFeature: ConsoleFeature = {
  roles: MANAGER_ROLES,
  routes: [
    {
      path: '/tasks',
      lazy: createLazyRoute(
        async () => (await import('./board/TaskBoardPage')).TaskBoardPage,
      ),
    },
  ],
  railItem: {
    path: '/tasks',
    icon: ClipboardList,
    getLabel: t => t('tasks.title'),
  },
  Background: TaskBackground,
};

import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';
import { PendingDeletionBadge } from './deletion/PendingDeletionBadge';

interface AdminTab {
  path: string;
  getLabel: (t: TFunction) => string;
  Badge?: ComponentType;
  /** The page's elements become children of the layout's column, below the tabs. */
  loadPage: () => Promise<ComponentType>;
}

export const ADMIN_TABS: AdminTab[] = [
  {
    path: '/admin/users',
    getLabel: t => t('admin.users.title'),
    loadPage: async () => (await import('./users/UsersPage')).UsersPage,
  },
  {
    path: '/admin/units',
    getLabel: t => t('admin.units.title'),
    loadPage: async () => (await import('./units/UnitsPage')).UnitsPage,
  },
  {
    path: '/admin/teams',
    getLabel: t => t('teams.title'),
    loadPage: async () => (await import('../teams/TeamsPage')).TeamsPage,
  },
  {
    path: '/admin/drivers',
    getLabel: t => t('admin.drivers.title'),
    loadPage: async () => (await import('./drivers/DriversPage')).DriversPage,
  },
  {
    path: '/admin/import',
    getLabel: t => t('imports.title'),
    loadPage: async () => (await import('../imports/ImportPage')).ImportPage,
  },
  {
    path: '/admin/deletion-requests',
    getLabel: t => t('webConsole.adminTab.deletion'),
    Badge: PendingDeletionBadge,
    loadPage: async () =>
      (await import('./deletion/DeletionQueuePage')).DeletionQueuePage,
  },
  {
    path: '/admin/audit-log',
    getLabel: t => t('webConsole.adminTab.audit'),
    loadPage: async () => (await import('./AuditLogPage')).AuditLogPage,
  },
  {
    path: '/admin/company',
    getLabel: t => t('admin.company.title'),
    loadPage: async () => (await import('./company/CompanyPage')).CompanyPage,
  },
];

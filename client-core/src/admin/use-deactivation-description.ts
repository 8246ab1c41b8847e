import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useListTasksQuery, type User } from '../api/generated-api';

/** Returns what deactivating `user` does. It covers an employee's open tasks, or those that a manager sent. */
export function useDeactivationDescription(user: User | undefined): string {
  const { t } = useTranslation();
  const { currentData } = useListTasksQuery(
    user?.unitId ? { unitId: user.unitId } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const count = currentData?.openCount;
  const description = t('admin.users.deactivate.description');
  if (user && user.role !== 'employee') {
    return `${description} ${t('admin.users.deactivate.sentTasks')}`;
  }
  return count
    ? `${description} ${t('admin.users.deactivate.openTasks', { count })}`
    : description;
}

import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useListTasksQuery, type User } from '../api/generated-api';

/** Returns what deactivating `user` does. It names their open tasks, which deactivation does not cancel. */
export function useDeactivationDescription(user: User | undefined): string {
  const { t } = useTranslation();
  const { currentData } = useListTasksQuery(
    user?.unitId ? { unitId: user.unitId } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const count = currentData?.openCount;
  const description = t('admin.users.deactivate.description');
  return count
    ? `${description} ${t('admin.users.deactivate.openTasks', { count })}`
    : description;
}

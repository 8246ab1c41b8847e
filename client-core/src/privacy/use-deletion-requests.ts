import { useTranslation } from 'react-i18next';
import { useListDeletionRequestsQuery } from '../api/generated-api';
import { useFormatters } from '../format/formatters';
import { useSession } from '../session/session-context';
import { findLatestRequest, splitDeletionQueue } from './deletion-requests';

/** Describes the signed-in user's latest deletion request. Returns null when there is none. */
export function useOwnDeletionStatus() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { user } = useSession();
  const { data: requests = [] } = useListDeletionRequestsQuery();
  const request = findLatestRequest(requests, user.id);
  if (!request) {
    return null;
  }
  const { state, note, requestedAt, resolvedAt, dueAt } = request;
  return {
    state,
    label: t(`privacy.deletion.state.${state}`),
    title: t(`privacy.deletion.${state}.title`),
    description: t(`privacy.deletion.${state}.description`, {
      date: formatShortDate(resolvedAt ?? requestedAt),
      dueDate: formatShortDate(dueAt),
      note: note ?? '',
    }),
  };
}

export function usePendingDeletionCount(): number {
  const { data: requests = [] } = useListDeletionRequestsQuery();
  return splitDeletionQueue(requests).pending.length;
}

import type { TFunction } from 'i18next';
import type { DeletionRequest } from '../api/generated-api';
import { DAY_MS } from '../format/durations';

const URGENT_DAY_COUNT = 7;

function sortOldestFirst(requests: DeletionRequest[]): DeletionRequest[] {
  return requests.sort(
    (first, second) =>
      Date.parse(first.requestedAt) - Date.parse(second.requestedAt),
  );
}

/** Returns the pending requests, nearest deadline first, and the answered ones, newest first. */
export function splitDeletionQueue(requests: readonly DeletionRequest[]) {
  return {
    pending: sortOldestFirst(
      requests.filter(({ state }) => state === 'pending'),
    ),
    answered: sortOldestFirst(
      requests.filter(({ state }) => state !== 'pending'),
    ).reverse(),
  };
}

/** An admin's list also holds the other users' requests. */
export function findLatestRequest(
  requests: readonly DeletionRequest[],
  userId: string,
): DeletionRequest | undefined {
  return sortOldestFirst(
    requests.filter(request => request.userId === userId),
  ).at(-1);
}

export function describeDeadline(
  t: TFunction,
  { requestedAt, dueAt }: DeletionRequest,
  nowMs: number,
) {
  // `nowMs` comes from a periodic timer, so it can precede a request that has just arrived.
  const remainingMs =
    Date.parse(dueAt) - Math.max(nowMs, Date.parse(requestedAt));
  if (remainingMs <= 0) {
    return { label: t('admin.deletion.overdue'), tone: 'danger' } as const;
  }
  const dayCount = Math.ceil(remainingMs / DAY_MS);
  return {
    label: t('admin.deletion.daysLeft', { count: dayCount }),
    tone: dayCount <= URGENT_DAY_COUNT ? 'warning' : 'neutral',
  } as const;
}

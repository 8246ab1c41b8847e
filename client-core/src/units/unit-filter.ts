import type { UnitStatus } from '../api/generated-api';

export interface UnitFilter {
  query: string;
  /** Empty means every status. */
  statuses: readonly UnitStatus[];
  /** Null means every unit, with or without a team. */
  teamId: string | null;
}

export const EMPTY_UNIT_FILTER: UnitFilter = {
  query: '',
  statuses: [],
  teamId: null,
};

export function toggleStatus(
  filter: UnitFilter,
  status: UnitStatus,
): UnitFilter {
  const statuses = filter.statuses.includes(status)
    ? filter.statuses.filter(selectedStatus => selectedStatus !== status)
    : [...filter.statuses, status];
  return { ...filter, statuses };
}

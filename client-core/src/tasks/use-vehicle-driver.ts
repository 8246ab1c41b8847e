import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureMessage } from '../api/failure-message';
import {
  useAssignDriverMutation,
  useListDriverAssignmentsQuery,
  useUnassignDriverMutation,
} from '../api/generated-api';
import { useFormatters } from '../format/formatters';

/** The driver assignments of a vehicle, and the actions that change them. */
export function useVehicleDriver(unitId: string) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatInlineDayAndTime, formatSince } =
    useFormatters();
  const { data: assignments = [] } = useListDriverAssignmentsQuery(unitId);
  const [assignDriver, assignResult] = useAssignDriverMutation();
  const [unassignDriver, unassignResult] = useUnassignDriverMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function formatPeriod(startedAt: string, endedAt: string): string {
    return t('tasks.driver.period', {
      start: formatDayAndTime(startedAt),
      end: formatInlineDayAndTime(endedAt),
    });
  }

  /** A null `userId` leaves the vehicle without a driver. */
  async function changeDriver(userId: string | null): Promise<void> {
    setErrorMessage(null);
    const { error } = await (userId
      ? assignDriver({ id: unitId, driverInput: { userId } })
      : unassignDriver(unitId));
    if (error) {
      setErrorMessage(getFailureMessage(t, error));
    }
  }

  const currentAssignment = assignments.find(({ endedAt }) => endedAt === null);
  return {
    /** "Since 08:00" */
    currentPeriodLabel:
      currentAssignment &&
      t('tasks.driver.since', {
        since: formatSince(currentAssignment.startedAt),
      }),
    endedAssignments: assignments.flatMap(
      ({ id, driverName, startedAt, endedAt }) =>
        endedAt
          ? { id, driverName, periodLabel: formatPeriod(startedAt, endedAt) }
          : [],
    ),
    isSaving: assignResult.isLoading || unassignResult.isLoading,
    errorMessage,
    changeDriver,
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureMessage } from '../api/failure-message';
import {
  useAssignDriverMutation,
  useListDriverAssignmentsQuery,
  useUnassignDriverMutation,
} from '../api/generated-api';

/** The driver assignments of a vehicle, and the actions that change them. */
export function useVehicleDriver(unitId: string) {
  const { t } = useTranslation();
  const { data: assignments = [] } = useListDriverAssignmentsQuery(unitId);
  const [assignDriver, assignResult] = useAssignDriverMutation();
  const [unassignDriver, unassignResult] = useUnassignDriverMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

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

  return {
    currentAssignment: assignments.find(({ endedAt }) => endedAt === null),
    endedAssignments: assignments.flatMap(({ endedAt, ...assignment }) =>
      endedAt ? { ...assignment, endedAt } : [],
    ),
    isSaving: assignResult.isLoading || unassignResult.isLoading,
    errorMessage,
    changeDriver,
  };
}

import {
  useListShiftsQuery,
  type Shift,
} from '@crewlight/client-core/api/generated-api';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';

/** Returns the shift that another phone, or an earlier install, left open on the server. */
export function useOtherPhoneShift(): Shift | null {
  const { state, shifts } = useSharingSnapshot();
  const isOnShift = state !== 'offShift';
  const { data } = useListShiftsQuery({ limit: 1 }, { skip: isOnShift });
  const serverShift = data?.shifts[0];
  if (isOnShift || serverShift?.endedAt !== null) {
    return null;
  }
  // The cached response can predate what this phone did.
  const isSuperseded = shifts.some(
    ({ id, startedAt }) =>
      id === serverShift.id || startedAt > serverShift.startedAt,
  );
  return isSuperseded ? null : serverShift;
}

import {
  useGetUnitQuery,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import {
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { skipToken } from '@reduxjs/toolkit/query';

/** Like `useUnit`, but also loads a removed unit, which keeps its history and is not in the list. */
export function useSelectedUnit(unitId: string | null): Unit | undefined {
  const isListLoaded = useUnitCountQuery().data !== undefined;
  const listedUnit = useUnit(unitId);
  const { currentData: removedUnit } = useGetUnitQuery(
    unitId && isListLoaded && !listedUnit ? unitId : skipToken,
  );
  return listedUnit ?? removedUnit;
}

import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useUnitDescription } from '@crewlight/client-core/units/use-unit-description';
import { getColorVariable } from '../theme/css-variables';

/** "Employee · Moving · Just now", "Off shift · Offline · 2 h ago" or "Vehicle · No fix". */
export function UnitStatusLine({ unit }: { unit: Unit }) {
  const { kindLabel, inactivityLabel, statusLabel, statusColor, ageLabel } =
    useUnitDescription(unit);
  return (
    <>
      {inactivityLabel ?? kindLabel}
      {' · '}
      <span style={{ color: getColorVariable(statusColor), fontWeight: 500 }}>
        {statusLabel}
      </span>
      {unit.lastFix && ` · ${ageLabel}`}
    </>
  );
}

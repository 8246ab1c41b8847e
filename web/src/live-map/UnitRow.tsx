import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  useUnitAddress,
  useUnitDescription,
} from '@crewlight/client-core/units/use-unit-description';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { Text } from '@mantine/core';
import { memo } from 'react';
import { BATTERY_ICONS } from '../units/unit-icons';
import { UnitAvatar } from '../units/UnitAvatar';
import { UnitStatusLine } from '../units/UnitStatusLine';
import classes from './UnitRow.module.css';

function ApproximateAddress({ unit }: { unit: Unit }) {
  return (
    <div className={classes.approximateAddress}>{useUnitAddress(unit)}</div>
  );
}

/** Without a speed, the battery level moves up and leaves the second line to the longer status. */
function UnitLines({ unit }: { unit: Unit }) {
  const { speed, batteryLabel, batteryState, isBatteryLow } =
    useUnitDescription(unit);
  const BatteryIcon = BATTERY_ICONS[batteryState];
  const battery = batteryLabel && (
    <span className={classes.battery} data-low={isBatteryLow}>
      <BatteryIcon size={16} />
      {batteryLabel}
    </span>
  );
  return (
    <div className={classes.lines}>
      <div className={classes.line}>
        <Text size="sm" fw={600} truncate>
          {unit.name}
        </Text>
        {speed ? (
          <span className={classes.speed}>
            <b>{speed.value}</b> {speed.unit}
          </span>
        ) : (
          battery
        )}
      </div>
      <div className={classes.line}>
        <Text size="xs" c="dimmed" truncate>
          <UnitStatusLine unit={unit} />
        </Text>
        {speed && battery}
      </div>
      {unit.lastFix?.isDrawn === false && <ApproximateAddress unit={unit} />}
    </div>
  );
}

export const UnitRow = memo(function UnitRow({ unitId }: { unitId: string }) {
  const unit = useUnit(unitId);
  return (
    unit && (
      <div className={classes.row}>
        <UnitAvatar unit={unit} />
        <UnitLines unit={unit} />
      </div>
    )
  );
});

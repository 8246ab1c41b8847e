import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  useUnitAddress,
  useUnitDescription,
} from '@crewlight/client-core/units/use-unit-description';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { memo } from 'react';
import { BATTERY_ICONS } from '../units/unit-icons';
import { UnitSummary } from '../units/UnitSummary';
import classes from './UnitRow.module.css';

function SpeedAndBattery({ unit }: { unit: Unit }) {
  const description = useUnitDescription(unit);
  const { speed, batteryLabel, isBatteryLow } = description;
  const BatteryIcon = BATTERY_ICONS[description.batteryState];
  return (
    <div className={classes.readings}>
      {speed && (
        <div>
          <b>{speed.value}</b> {speed.unit}
        </div>
      )}
      {batteryLabel && (
        <div className={classes.battery} data-low={isBatteryLow}>
          <BatteryIcon size={16} />
          {batteryLabel}
        </div>
      )}
    </div>
  );
}

function ApproximateAddress({ unit }: { unit: Unit }) {
  return (
    <div className={classes.approximateAddress}>{useUnitAddress(unit)}</div>
  );
}

export const UnitRow = memo(function UnitRow({ unitId }: { unitId: string }) {
  const unit = useUnit(unitId);
  return (
    unit && (
      <>
        <div className={classes.row}>
          <UnitSummary unit={unit} />
          <SpeedAndBattery unit={unit} />
        </div>
        {unit.lastFix?.isDrawn === false && <ApproximateAddress unit={unit} />}
      </>
    )
  );
});

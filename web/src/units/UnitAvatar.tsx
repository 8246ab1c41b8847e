import type { Unit } from '@crewlight/client-core/api/generated-api';
import { STATUS_COLORS } from '@crewlight/client-core/units/unit-status';
import { Avatar } from '../components/Avatar';
import { getColorVariable } from '../theme/css-variables';
import { StatusBadge } from './StatusBadge';
import { KIND_ICONS } from './unit-icons';
import classes from './UnitAvatar.module.css';

export function UnitAvatar({ unit, size = 40 }: { unit: Unit; size?: number }) {
  return (
    <span
      className={classes.ring}
      style={{ borderColor: getColorVariable(STATUS_COLORS[unit.status]) }}
    >
      <Avatar name={unit.name} icon={KIND_ICONS[unit.kind]} size={size - 4} />
      <StatusBadge
        className={classes.badge}
        status={unit.status}
        headingDeg={unit.position?.headingDeg}
      />
    </span>
  );
}

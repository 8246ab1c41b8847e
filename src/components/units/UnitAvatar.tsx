import type { Unit } from '@crewlight/client-core/api/generated-api';
import { STATUS_COLORS } from '@crewlight/client-core/units/unit-status';
import Van from 'lucide-react-native/icons/van';
import { Avatar } from '../display/Avatar';
import { StatusBadge } from './StatusBadge';

interface UnitAvatarProps {
  unit: Unit;
  size?: number;
}

/** Initials or a van, in a ring of the status color. */
export function UnitAvatar({ unit, size = 44 }: UnitAvatarProps) {
  return (
    <Avatar
      name={unit.name}
      icon={unit.kind === 'vehicle' ? Van : undefined}
      size={size}
      ringColor={STATUS_COLORS[unit.status]}
      badge={
        <StatusBadge
          status={unit.status}
          headingDeg={unit.position?.headingDeg}
          size={21}
          outlineColor="surface"
        />
      }
    />
  );
}

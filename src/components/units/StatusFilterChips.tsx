import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  toggleStatus,
  type UnitFilter,
} from '@crewlight/client-core/units/unit-filter';
import { UNIT_STATUSES } from '@crewlight/client-core/units/unit-status';
import { useStatusCounts } from '@crewlight/client-core/units/use-units';
import { useTranslation } from 'react-i18next';
import { Chip } from '../buttons/Chip';
import { ChipRow } from '../buttons/ChipRow';
import { StatusBadge } from './StatusBadge';
import { TeamFilterChip } from './TeamFilterChip';

interface StatusFilterChipsProps {
  filter: UnitFilter;
  onFilterChange: (filter: UnitFilter) => void;
  isFloating?: boolean;
}

/** A chip per status with its count, after the chip that limits them to a team. */
export function StatusFilterChips({
  filter,
  onFilterChange,
  isFloating,
}: StatusFilterChipsProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const counts = useStatusCounts(filter);
  return (
    <ChipRow>
      <TeamFilterChip
        value={filter.teamId}
        onChange={teamId => onFilterChange({ ...filter, teamId })}
        isCompact
        isFloating={isFloating}
      />
      {UNIT_STATUSES.map(status => (
        <Chip
          key={status}
          label={t('units.statusCount', {
            status: t(`units.status.${status}`),
            total: formatInteger(counts[status]),
          })}
          leading={<StatusBadge status={status} size={17} />}
          isSelected={filter.statuses.includes(status)}
          isFloating={isFloating}
          onPress={() => onFilterChange(toggleStatus(filter, status))}
        />
      ))}
    </ChipRow>
  );
}

import { useFormatters } from '@crewlight/client-core/format/formatters';
import { toggleStatus } from '@crewlight/client-core/units/unit-filter';
import { UNIT_STATUSES } from '@crewlight/client-core/units/unit-status';
import { useStatusCounts } from '@crewlight/client-core/units/use-units';
import { UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../units/StatusBadge';
import classes from './StatusChips.module.css';
import type { UnitFilterProps } from './unit-filter-props';

export function StatusChips({ filter, onFilterChange }: UnitFilterProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const counts = useStatusCounts(filter);
  const chips = UNIT_STATUSES.map(status => (
    <UnstyledButton
      key={status}
      className={classes.chip}
      aria-pressed={filter.statuses.includes(status)}
      onClick={() => onFilterChange(toggleStatus(filter, status))}
    >
      <StatusBadge status={status} size={14} />
      <span>
        {t(`units.status.${status}`)} <b>{formatInteger(counts[status])}</b>
      </span>
    </UnstyledButton>
  ));

  // The chips wrap in pairs, so that none is left alone on a row.
  return (
    <div
      className={classes.chips}
      role="group"
      aria-label={t('webConsole.liveMap.statusFilter')}
    >
      <div className={classes.pair}>{chips.slice(0, 2)}</div>
      <div className={classes.pair}>{chips.slice(2)}</div>
    </div>
  );
}

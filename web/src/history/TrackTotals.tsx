import type { TrackSummary } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import type { Quantity } from '@crewlight/client-core/format/quantity-formatters';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './TrackTotals.module.css';

function Total({
  label,
  quantities,
}: {
  label: string;
  quantities: Quantity[];
}) {
  return (
    <div className={classes.total} role="group" aria-label={label}>
      <div>
        {quantities.map(({ value, unit }) => (
          <Fragment key={unit}>
            <b className={classes.value}>{value}</b> {unit}{' '}
          </Fragment>
        ))}
      </div>
      {label}
    </div>
  );
}

export function TrackTotals({ summary }: { summary: TrackSummary }) {
  const { t } = useTranslation();
  const { getDistanceQuantity, getDurationQuantities, formatInteger } =
    useFormatters();
  return (
    <div className={classes.totals}>
      <Total
        label={t('history.summary.distance')}
        quantities={[getDistanceQuantity(summary.distanceM)]}
      />
      <Total
        label={t('history.summary.movingTime')}
        quantities={getDurationQuantities(summary.movingTimeS)}
      />
      <Total
        label={t('history.summary.stops')}
        quantities={[{ value: formatInteger(summary.stopCount), unit: '' }]}
      />
    </div>
  );
}

import type { Quantity } from '@crewlight/client-core/format/quantity-formatters';
import { Fragment } from 'react';
import classes from './StatTile.module.css';

interface StatTileProps {
  label: string;
  quantities: Quantity[];
  isLarge?: boolean;
}

/** Fills an equal share of a flex row. */
export function StatTile({
  label,
  quantities,
  isLarge = false,
}: StatTileProps) {
  return (
    <div
      className={classes.tile}
      data-large={isLarge}
      role="group"
      aria-label={label}
    >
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

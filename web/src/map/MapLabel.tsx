import type { PropsWithChildren } from 'react';
import classes from './MapLabel.module.css';

interface MapLabelProps extends PropsWithChildren {
  side?: 'bottom' | 'left' | 'right' | 'top';
  tone?: 'neutral' | 'accent' | 'inverse';
}

/** A pill beside its positioned parent, which it does not enlarge. */
export function MapLabel({
  side = 'bottom',
  tone = 'neutral',
  children,
}: MapLabelProps) {
  return (
    <span className={classes.label} data-side={side} data-tone={tone}>
      {children}
    </span>
  );
}

import type { PropsWithChildren } from 'react';
import type { LabelSide } from './label-layout';
import classes from './MapLabel.module.css';

interface MapLabelProps extends PropsWithChildren {
  side?: LabelSide;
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

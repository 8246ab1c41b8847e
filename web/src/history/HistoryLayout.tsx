import type { PropsWithChildren, ReactNode } from 'react';
import classes from './HistoryPage.module.css';

/** Fills the two areas of HistoryPage's grid that depend on the track. `children` go below the controls. */
export function HistoryLayout({
  map,
  children,
}: PropsWithChildren<{ map: ReactNode }>) {
  return (
    <>
      <div className={classes.timeline}>{children}</div>
      <div className={classes.map}>{map}</div>
    </>
  );
}

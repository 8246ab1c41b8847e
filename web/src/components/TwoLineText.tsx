import type { ReactNode } from 'react';
import classes from './TwoLineText.module.css';

interface TwoLineTextProps {
  title: ReactNode;
  subtitle: ReactNode;
  /** Long text wraps instead of ending in an ellipsis. */
  isWrapped?: boolean;
}

export function TwoLineText({
  title,
  subtitle,
  isWrapped = false,
}: TwoLineTextProps) {
  return (
    <span className={classes.text} data-wrapped={isWrapped}>
      <span className={classes.title}>{title}</span>{' '}
      <span className={classes.subtitle}>{subtitle}</span>
    </span>
  );
}

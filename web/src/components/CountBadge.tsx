import { VisuallyHidden } from '@mantine/core';
import classes from './CountBadge.module.css';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** What a screen reader announces, such as "2 unread". */
  label: string;
}

export function CountBadge({ count, label }: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  return (
    <span className={classes.badge}>
      <span aria-hidden>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </span>
      <VisuallyHidden>{label}</VisuallyHidden>
    </span>
  );
}

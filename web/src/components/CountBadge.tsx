import { formatBadgeCount } from '@crewlight/client-core/format/text';
import { VisuallyHidden } from '@mantine/core';
import classes from './CountBadge.module.css';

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
      <span aria-hidden>{formatBadgeCount(count)}</span>
      <VisuallyHidden>{label}</VisuallyHidden>
    </span>
  );
}

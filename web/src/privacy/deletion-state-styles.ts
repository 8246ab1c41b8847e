import { CircleCheck, CircleX, Hourglass } from 'lucide-react';

export const DELETION_STATE_STYLES = {
  pending: { icon: Hourglass, color: 'warning' },
  done: { icon: CircleCheck, color: 'accent' },
  rejected: { icon: CircleX, color: 'danger' },
} as const;

import { getInitials } from '@crewlight/client-core/format/text';
import type { LucideIcon } from 'lucide-react';
import classes from './Avatar.module.css';

interface AvatarProps {
  name: string;
  /** Shown instead of the initials of `name`. */
  icon?: LucideIcon;
  size?: number;
}

/** Decorative: the name must also appear beside it or in its control's label. */
export function Avatar({ name, icon: Icon, size = 40 }: AvatarProps) {
  return (
    <span
      className={classes.avatar}
      style={{ width: size, height: size, fontSize: size * 0.38 }}
      aria-hidden
    >
      {Icon ? <Icon size={size / 2} /> : getInitials(name)}
    </span>
  );
}

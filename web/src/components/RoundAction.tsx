import { UnstyledButton } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import { Link } from 'react-router';
import classes from './RoundAction.module.css';

interface RoundActionProps {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Makes the action a link. */
  to?: string;
  onClick?: () => void;
}

export function RoundAction({
  icon: Icon,
  label,
  isPrimary = false,
  isDisabled = false,
  to,
  onClick,
}: RoundActionProps) {
  const content = (
    <>
      <span className={classes.circle} data-primary={isPrimary && !isDisabled}>
        <Icon size={20} />
      </span>
      {label}
    </>
  );
  return to && !isDisabled ? (
    <Link className={classes.action} to={to}>
      {content}
    </Link>
  ) : (
    <UnstyledButton
      className={classes.action}
      disabled={isDisabled}
      onClick={onClick}
    >
      {content}
    </UnstyledButton>
  );
}

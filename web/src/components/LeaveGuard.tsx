import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';
import { useBlocker, type BlockerFunction } from 'react-router';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel: string;
  isLeaving?: BlockerFunction;
}

const isPathChanging: BlockerFunction = ({ currentLocation, nextLocation }) =>
  currentLocation.pathname !== nextLocation.pathname;

/** While mounted, asks before a link, the back button or a reload leaves the page. */
export function LeaveGuard({
  isLeaving = isPathChanging,
  ...dialogProps
}: LeaveGuardProps) {
  const isConfirmedRef = useRef(false);
  const blocker = useBlocker(isLeaving);
  useWindowEvent('beforeunload', event => event.preventDefault());

  return (
    blocker.state === 'blocked' && (
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        onConfirm={() => {
          isConfirmedRef.current = true;
        }}
        // The dialog also closes after a confirmation, and a blocker accepts only one answer.
        onClose={() =>
          isConfirmedRef.current ? blocker.proceed() : blocker.reset()
        }
      />
    )
  );
}

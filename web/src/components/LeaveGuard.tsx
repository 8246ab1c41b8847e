import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';
import type { BlockerFunction } from 'react-router';
import { useBlockedNavigation } from '../hooks/use-blocked-navigation';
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
  const navigation = useBlockedNavigation(isLeaving);
  useWindowEvent('beforeunload', event => event.preventDefault());

  return (
    navigation && (
      <ConfirmDialog
        {...dialogProps}
        isDestructive
        onConfirm={() => {
          isConfirmedRef.current = true;
        }}
        // The dialog also closes after a confirmation, and a navigation accepts only one answer.
        onClose={() =>
          isConfirmedRef.current ? navigation.proceed() : navigation.reset()
        }
      />
    )
  );
}

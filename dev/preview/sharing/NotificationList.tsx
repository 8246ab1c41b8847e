import { useSyncExternalStore } from 'react';
import type { FakeNotifications } from '../../fakes/sharing/fake-notifications';

interface NotificationItemProps {
  title: string;
  body: string;
  actionLabel: string;
  onAction: () => void;
}

function NotificationItem({
  title,
  body,
  actionLabel,
  onAction,
}: NotificationItemProps) {
  return (
    <>
      <div>
        {title}
        <p>{body}</p>
      </div>
      <button type="button" onClick={onAction}>
        {actionLabel}
      </button>
    </>
  );
}

export function NotificationList({
  notifications,
}: {
  notifications: FakeNotifications;
}) {
  const { sharingNotice, alerts } = useSyncExternalStore(
    notifications.subscribe,
    notifications.getState,
  );
  return (
    <fieldset>
      <legend>System notifications</legend>
      {sharingNotice && (
        <NotificationItem
          title={sharingNotice.title}
          body={sharingNotice.body}
          actionLabel={sharingNotice.stopLabel}
          onAction={() => notifications.pressSharingNoticeStop()}
        />
      )}
      {alerts.map(alert => (
        <NotificationItem
          key={alert.id}
          title={alert.title}
          body={alert.body}
          actionLabel="Open"
          onAction={() => notifications.pressAlert(alert)}
        />
      ))}
      {!sharingNotice && alerts.length === 0 && <p>None</p>}
    </fieldset>
  );
}

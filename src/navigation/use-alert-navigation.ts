import { useSession } from '@crewlight/client-core/session/session-context';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/use-runtime';

/** Opens the screen of a pressed alert, including the alert that launched the app. */
export function useAlertNavigation(): void {
  const navigation = useNavigation();
  const { notifications, permissions, crashReporter } = useServices();
  const isEmployee = useSession().user.role === 'employee';

  // An employee is asked together with the location permissions, after the disclosure.
  useEffect(() => {
    if (!isEmployee) {
      permissions
        .requestPermission('notifications')
        .catch(crashReporter.recordError);
    }
  }, [permissions, crashReporter, isEmployee]);

  useEffect(
    () =>
      notifications.onAlertPress(target => {
        if (target.type === 'conversation') {
          navigation.navigate(
            'Conversation',
            { userId: target.userId },
            { pop: true },
          );
        } else if (target.type === 'task') {
          navigation.navigate(
            'TaskDetail',
            { taskId: target.taskId },
            { pop: true },
          );
        } else if (isEmployee) {
          navigation.navigate('Tabs', { screen: 'MyDay' }, { pop: true });
        }
      }),
    [navigation, notifications, isEmployee],
  );
}

import { SECOND_MS } from '@crewlight/client-core/format/durations';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { useAssignedTasks } from '@crewlight/client-core/tasks/use-task-list';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/layout/Screen';
import { MapHeaderScroll } from '../../components/map/MapHeaderScroll';
import { StatusBarScrim } from '../../components/map/StatusBarScrim';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { MyTaskSection } from '../tasks/MyTaskSection';
import { IssueNotice } from './IssueNotice';
import { MyDayHeader } from './MyDayHeader';
import { MyDayMap } from './MyDayMap';
import { findSharingAdvisories, findSharingLimits } from './sharing-issues';
import { SharingCard } from './SharingCard';

export function MyDayScreen() {
  const insets = useSafeAreaInsets();
  const nowMs = useServerTimeMs(15 * SECOND_MS);
  const snapshot = useSharingSnapshot();
  const taskList = useAssignedTasks();
  const taskActionsRef = useRef<View>(null);
  const [mainLimit, ...otherLimits] = findSharingLimits(snapshot);
  const issues = [...otherLimits, ...findSharingAdvisories(snapshot, nowMs)];

  return (
    <Screen isEdgeToEdge>
      <View style={[styles.header, { top: insets.top }]}>
        <MyDayHeader state={snapshot.state} nowMs={nowMs} />
      </View>
      <MapHeaderScroll
        map={<MyDayMap nextTask={taskList.tasks[0]} />}
        onRefresh={taskList.query.refetch}
        mainActionRef={taskActionsRef}
      >
        <View style={styles.cards}>
          <SharingCard limit={mainLimit} nowMs={nowMs} />
          {issues.map(issue => (
            <IssueNotice key={issue} issue={issue} />
          ))}
          <MyTaskSection
            list={taskList}
            isOnShift={snapshot.state !== 'offShift'}
            nextTaskActionsRef={taskActionsRef}
          />
        </View>
      </MapHeaderScroll>
      <StatusBarScrim />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
  },
  cards: { gap: spacing.md },
});

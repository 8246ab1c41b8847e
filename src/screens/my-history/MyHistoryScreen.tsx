import { loadNextPage } from '@crewlight/client-core/api/paging';
import { MINUTE_MS } from '@crewlight/client-core/format/durations';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Route from 'lucide-react-native/icons/route';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingRegion } from '../../components/feedback/LoadingRegion';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { TextCardSkeleton } from '../../components/feedback/TextCardSkeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { TabHeader } from '../../components/layout/TabHeader';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { DayCard } from './DayCard';
import { groupShiftsByDay, type ShiftDay } from './shift-days';
import { useListShiftPagesInfiniteQuery } from './shift-pages-api';

const CARD_HEIGHT = 144;

function DayCardsSkeleton() {
  return (
    <LoadingRegion style={styles.skeleton}>
      <TextCardSkeleton height={CARD_HEIGHT} />
      <TextCardSkeleton height={CARD_HEIGHT} />
      <TextCardSkeleton height={CARD_HEIGHT} />
    </LoadingRegion>
  );
}

function PendingUploadNotice() {
  const { t } = useTranslation();
  const { hasUploadFailed, queuedFixCount } = useSharingSnapshot();
  return hasUploadFailed && queuedFixCount > 0 ? (
    <Notice
      icon={CloudOff}
      message={t('sharing.history.pendingUpload')}
      style={styles.notice}
    />
  ) : null;
}

export function MyHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, company } = useSession();
  const nowMs = useServerTimeMs(MINUTE_MS);
  const query = useListShiftPagesInfiniteQuery(undefined);
  const { data, refetch } = query;
  const days = useMemo(
    () =>
      groupShiftsByDay(
        data?.pages.flatMap(page => page.shifts) ?? [],
        company.timeZone,
        nowMs,
      ),
    [data, company.timeZone, nowMs],
  );

  // Each uploaded fix changes today's totals without invalidating the list.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function openDay({ range }: ShiftDay) {
    if (user.unitId) {
      navigation.navigate('History', { unitId: user.unitId, range });
    }
  }

  function renderDays() {
    return (
      <ScreenList
        data={days}
        keyExtractor={day => day.range.from}
        renderItem={({ item }) => (
          <DayCard day={item} nowMs={nowMs} onPress={() => openDay(item)} />
        )}
        ListHeaderComponent={
          <Text
            variant="label"
            color="textSecondary"
            style={styles.description}
          >
            {t('sharing.history.description')}
          </Text>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <TextCardSkeleton height={CARD_HEIGHT} />
          ) : null
        }
        onEndReached={() => loadNextPage(query)}
        emptyState={
          <EmptyState
            icon={Route}
            title={t('sharing.history.emptyTitle')}
            description={t('sharing.history.emptyDescription')}
          />
        }
        onRefresh={refetch}
        contentContainerStyle={styles.days}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('navigation.tab.MyHistory')} />
      <PendingUploadNotice />
      <QueryContent query={query} skeleton={<DayCardsSkeleton />}>
        {renderDays}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: spacing.lg },
  days: { paddingHorizontal: spacing.lg },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  skeleton: { gap: spacing.md, padding: spacing.lg },
});

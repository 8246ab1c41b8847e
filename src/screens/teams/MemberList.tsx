import type { MemberChoices } from '@crewlight/client-core/teams/use-member-choices';
import {
  MIN_TOUCH_TARGET_SIZE,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import { useUnitCountQuery } from '@crewlight/client-core/units/use-units';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import {
  StaleDataNotice,
  type QueryStatus,
} from '../../components/feedback/StaleDataNotice';
import { SearchField } from '../../components/inputs/SearchField';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  ref: Ref<FlashListRef<string>>;
  choices: MemberChoices;
  /** Scrolls with the list, so that rows stay visible above the keyboard. */
  header: ReactNode;
}

function UnitLoadStatus({ query }: { query: QueryStatus }) {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <ListSkeleton rowCount={4} />
  );
}

export function MemberList({ ref, choices, header }: MemberListProps) {
  const { t } = useTranslation();
  const query = useUnitCountQuery();
  return (
    <FlashList
      ref={ref}
      data={choices.unitIds}
      keyExtractor={unitId => unitId}
      renderItem={({ item }) => <MemberRow unitId={item} choices={choices} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleDataNotice query={query} style={styles.notice} />
          {header}
          <View style={styles.summary}>
            <Text isStrong>{choices.countLabel}</Text>
            {choices.unitIds.length > 0 && (
              <Chip
                label={choices.toggleAllLabel}
                onPress={choices.toggleAll}
              />
            )}
          </View>
          <SearchField
            value={choices.searchText}
            onChangeText={choices.setSearchText}
            placeholder={t('units.searchPlaceholder')}
          />
        </View>
      }
      ListEmptyComponent={
        query.data === undefined ? (
          <UnitLoadStatus query={query} />
        ) : (
          <EmptyState icon={SearchX} title={choices.emptyLabel} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  notice: { marginBottom: spacing.md },
  summary: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.md,
  },
});

import { searchUnits } from '@crewlight/client-core/admin/list-search';
import {
  useListArchivedUnitsQuery,
  type ArchivedUnit,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { joinDetails } from '@crewlight/client-core/format/text';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { formatUnitIdentifier } from '@crewlight/client-core/units/unit-identifier';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCircle } from '../../../components/display/IconCircle';
import { Row } from '../../../components/display/Row';
import { Text } from '../../../components/display/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { SOURCE_ICONS } from '../../../constants/unit-icons';
import {
  DeletionRequestSheet,
  type DeletionTarget,
} from '../deletion/DeletionRequestSheet';
import { SearchableList } from '../SearchableList';

export function ArchivedUnitListScreen() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(
    null,
  );
  const query = useListArchivedUnitsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  function renderUnit(unit: ArchivedUnit) {
    const { id, name, source, archivedAt } = unit;
    return (
      <Row
        leading={<IconCircle icon={SOURCE_ICONS[source]} />}
        title={name}
        subtitle={joinDetails(
          formatUnitIdentifier(unit),
          t('admin.units.archived.since', {
            date: formatShortDate(archivedAt),
          }),
        )}
        onPress={() => setDeletionTarget({ name, subject: { unitId: id } })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('admin.units.archived.title')} />
      <QueryContent query={query}>
        {units =>
          units.length === 0 ? (
            <EmptyState
              icon={Archive}
              title={t('admin.units.archived.emptyTitle')}
              description={t('admin.units.archived.description')}
            />
          ) : (
            <>
              <Text
                variant="label"
                color="textSecondary"
                style={styles.description}
              >
                {t('admin.units.archived.description')}
              </Text>
              <SearchableList
                items={units}
                placeholder={t('admin.units.search')}
                searchItems={searchUnits}
                getKey={unit => unit.id}
                onRefresh={query.refetch}
                renderItem={renderUnit}
              />
            </>
          )
        }
      </QueryContent>
      <DeletionRequestSheet
        target={deletionTarget}
        onClose={() => setDeletionTarget(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

import { spacing } from '@crewlight/client-core/theme/tokens';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { UnitList } from '../../components/units/UnitList';
import { useOpenUnitDetail } from '../../components/units/use-open-unit-detail';

interface MapListFallbackProps {
  topInset: number;
  filter: UnitFilter;
  onFilterChange: (filter: UnitFilter) => void;
  onRetry: (() => void) | null;
}

/** Replaces a map that failed to load. */
export function MapListFallback({
  topInset,
  filter,
  onFilterChange,
  onRetry,
}: MapListFallbackProps) {
  const { t } = useTranslation();
  const openUnitDetail = useOpenUnitDetail();
  return (
    <>
      <Notice
        icon={MapIcon}
        title={t('map.unavailable.title')}
        message={t('map.unavailable.listHint')}
        action={
          onRetry ? { label: t('common.retry'), onPress: onRetry } : undefined
        }
        style={[styles.notice, { marginTop: topInset }]}
      />
      <UnitList
        filter={filter}
        onFilterChange={onFilterChange}
        onUnitPress={openUnitDetail}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

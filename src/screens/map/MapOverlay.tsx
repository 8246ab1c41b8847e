import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import {
  useFilteredUnitIds,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Spinner } from '../../components/feedback/Spinner';
import { StaleDataNotice } from '../../components/feedback/StaleDataNotice';
import type { MapInsets } from '../../components/map/map-services';
import {
  NoMatchesState,
  NoUnitsState,
} from '../../components/units/UnitEmptyStates';
import { getFloatingStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';

interface MapOverlayProps {
  insets: MapInsets;
  filter: UnitFilter;
  onClearFilter: () => void;
  /** Shown while at least one unit matches. */
  controls: ReactNode;
}

/** What floats over the map: its controls, or a card that says why it shows no units. */
export function MapOverlay({
  insets,
  filter,
  onClearFilter,
  controls,
}: MapOverlayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useUnitCountQuery();
  const hasMatches = useFilteredUnitIds(filter).length > 0;
  const isLoading = query.data === undefined && !query.error;

  function renderState() {
    if (query.data !== undefined) {
      return query.data === 0 ? (
        <NoUnitsState />
      ) : (
        <NoMatchesState onClear={onClearFilter} />
      );
    }
    if (query.error) {
      return (
        <ErrorState
          error={query.error}
          onRetry={query.refetch}
          isRetrying={query.isFetching}
        />
      );
    }
    return (
      <View style={styles.loading}>
        <Spinner />
        <Text variant="label">{t('map.loadingUnits')}</Text>
      </View>
    );
  }

  return (
    <View style={[styles.overlay, insets]}>
      <StaleDataNotice query={query} />
      {hasMatches ? (
        controls
      ) : (
        <View style={[styles.card, !isLoading && styles.stateCard]}>
          {renderState()}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: {
    ...getFloatingStyle(colors, colorScheme),
    alignSelf: 'center',
    marginVertical: 'auto',
    borderRadius: radii.sheet,
  },
  // Without a definite width, Yoga lets the state grow to the overlay's full height.
  stateCard: { width: '100%', maxWidth: 350 },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));

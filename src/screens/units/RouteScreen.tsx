import { MINUTE_MS, SECOND_MS } from '@crewlight/client-core/format/durations';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import {
  useRoadRoute,
  type RoadRouteLookup,
} from '@crewlight/client-core/geo/use-road-route';
import { useServerTimeMs } from '@crewlight/client-core/hooks/use-server-time';
import { getCirclePoints } from '@crewlight/client-core/map/shapes';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnit } from '@crewlight/client-core/units/use-units';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '../../components/display/StatTile';
import { Notice } from '../../components/feedback/Notice';
import { MapLine } from '../../components/map/MapShapes';
import {
  PointPicker,
  type PickedPoint,
} from '../../components/map/PointPicker';
import { UnitMarker } from '../../components/units/UnitMarker';
import type { StackScreenProps } from '../../navigation/navigators';
import { useTheme } from '../../themes/theme';

/** The map opens wide enough to press a destination across town. */
const INITIAL_RADIUS_M = 1_000;

function RouteResult({ lookup }: { lookup: RoadRouteLookup }) {
  const { t } = useTranslation();
  const { getDistanceQuantity, getDurationQuantities, formatTime } =
    useFormatters();
  const nowMs = useServerTimeMs(MINUTE_MS);
  const { route, errorMessage, canRetry, retry } = lookup;

  if (errorMessage) {
    return (
      <Notice
        icon={RouteOff}
        tone="warning"
        message={errorMessage}
        action={
          canRetry ? { label: t('common.retry'), onPress: retry } : undefined
        }
      />
    );
  }
  const unknown = t('units.reading.unknown');
  return (
    <View
      aria-busy={lookup.isLoading}
      style={[styles.tiles, lookup.isLoading && styles.outdated]}
    >
      <StatTile
        isRaised
        label={t('units.route.distance')}
        value={route ? [getDistanceQuantity(route.distanceM)] : unknown}
      />
      <StatTile
        isRaised
        label={t('units.route.duration')}
        value={route ? getDurationQuantities(route.durationS) : unknown}
      />
      <StatTile
        isRaised
        label={t('units.route.arrival')}
        value={
          route ? formatTime(nowMs + route.durationS * SECOND_MS) : unknown
        }
      />
    </View>
  );
}

/** Distance and time by road from a unit's last fix to a chosen point. Follows the unit as it moves. */
export function RouteScreen({ route: { params } }: StackScreenProps<'Route'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unit = useUnit(params.unitId);
  const origin = unit?.lastFix;
  const [destination, setDestination] = useState<PickedPoint | null>(null);
  const [query, setQuery] = useState('');
  const lookup = useRoadRoute(origin, destination);
  const routePoints = lookup.route?.points;

  return (
    <PointPicker
      value={destination}
      onChange={setDestination}
      query={query}
      onQueryChange={setQuery}
      title={
        unit
          ? t('units.route.title', { name: unit.name })
          : t('errors.unitRemoved')
      }
      hint={t('units.route.hint')}
      initialPoints={
        routePoints ?? (origin ? getCirclePoints(origin, INITIAL_RADIUS_M) : [])
      }
      // The camera fits a new destination's route once, not at each move of the unit.
      fitKey={JSON.stringify(routePoints?.at(-1))}
      mapContent={
        <>
          {routePoints && (
            <MapLine points={routePoints} color={colors.accentText} width={5} />
          )}
          <UnitMarker unitId={params.unitId} />
        </>
      }
    >
      <RouteResult lookup={lookup} />
    </PointPicker>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  outdated: { opacity: 0.6 },
});

import {
  useGetMapStatusQuery,
  type Task,
} from '@crewlight/client-core/api/generated-api';
import { constraints } from '@crewlight/client-core/api/generated-constraints';
import type { Point } from '@crewlight/client-core/geo/points';
import { getBoundsCenter } from '@crewlight/client-core/map/camera';
import { useSession } from '@crewlight/client-core/session/session-context';
import { getTargetPoint } from '@crewlight/client-core/tasks/task-target';
import { spacing } from '@crewlight/client-core/theme/tokens';
import {
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapLine } from '../../components/map/MapShapes';
import { usePanelMapInsets } from '../../components/map/MapTopBar';
import { PinMarker } from '../../components/map/PinMarker';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { useTheme } from '../../themes/theme';
import { OwnPositionMarker } from './OwnPositionMarker';

const MAX_DRAWN_ACCURACY_M = constraints.UnitPosition.accuracyM.maximum;

/** Returns the last shared position, or else the center of the server's map. The phone is never located for this. */
function useFallbackCenter(): Point | null {
  // Loads the list that useUnit reads.
  useUnitCountQuery();
  const unit = useUnit(useSession().user.unitId);
  const bounds = useGetMapStatusQuery().data?.map?.bounds;
  const mapCenter = bounds && getBoundsCenter(bounds);
  return unit?.position ?? mapCenter ?? null;
}

/** Shows the next task's target and, only while sharing, the employee's position and recent track. */
export function MyDayMap({ nextTask }: { nextTask: Task | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = usePanelMapInsets();
  const { recentFixes } = useSharingSnapshot();
  const fallbackCenter = useFallbackCenter();

  const readings = useMemo(
    () =>
      recentFixes
        .map(fix => fix.reading)
        .filter(reading => reading.accuracyM <= MAX_DRAWN_ACCURACY_M),
    [recentFixes],
  );
  const latestReading = readings.at(-1) ?? null;
  const target = nextTask ? getTargetPoint(nextTask) : null;
  const markerPoints = [latestReading, target].filter(point => point !== null);
  const cameraPoints =
    markerPoints.length === 0 && fallbackCenter
      ? [fallbackCenter]
      : markerPoints;

  return (
    <MapCanvas
      initialPoints={cameraPoints}
      fitKey={cameraPoints.map(({ lat, lon }) => `${lat},${lon}`).join(';')}
      // The pin rises above its point by more than the fit's padding.
      insets={{ ...insets, top: insets.top + spacing.lg }}
      isInteractive={false}
    >
      <MapLine points={readings} color={colors.accent} width={4} />
      {nextTask && target && (
        <PinMarker
          point={target}
          label={t('sharing.map.taskTarget', { title: nextTask.title })}
        />
      )}
      {latestReading && <OwnPositionMarker reading={latestReading} />}
    </MapCanvas>
  );
}

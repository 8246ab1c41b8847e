import { formatCoordinates } from '@crewlight/client-core/format/text';
import type { Point } from '@crewlight/client-core/geo/points';
import { radii } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MapCanvas } from '../../components/map/MapCanvas';
import { PinMarker } from '../../components/map/PinMarker';

interface TargetMapProps {
  point: Point;
  height: number;
}

export function TargetMap({ point, height }: TargetMapProps) {
  const { t } = useTranslation();
  return (
    <MapCanvas
      initialPoints={[point]}
      fitKey={formatCoordinates(point)}
      isInteractive={false}
      style={[styles.map, { height }]}
    >
      <PinMarker point={point} label={t('tasks.editor.targetLabel')} />
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radii.card },
});

import type { TimelineRow } from '@crewlight/client-core/history/timeline-rows';
import { usePlayback } from '@crewlight/client-core/history/use-playback';
import { useRangeControls } from '@crewlight/client-core/history/use-range-controls';
import { useTrackQuery } from '@crewlight/client-core/history/use-track';
import type { MapViewport } from '@crewlight/client-core/map/camera';
import { useUnit } from '@crewlight/client-core/units/use-units';
import Scan from 'lucide-react-native/icons/scan';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import {
  MapCanvas,
  type MapCanvasHandle,
} from '../../components/map/MapCanvas';
import { MapTopBar, usePanelMapInsets } from '../../components/map/MapTopBar';
import type { StackScreenProps } from '../../navigation/navigators';
import { ExpandablePanel } from './ExpandablePanel';
import { HistoryTitle } from './HistoryTitle';
import { RangeBar } from './RangeBar';
import { TrackDetails } from './TrackDetails';
import { TrackLayer } from './TrackLayer';

const PANEL_HEIGHT_FRACTION = 0.56;

export function HistoryScreen({
  route,
  navigation,
}: StackScreenProps<'History'>) {
  const { unitId } = route.params;
  const { t } = useTranslation();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const rangeControls = useRangeControls(route.params.range);
  const query = useTrackQuery(unitId, rangeControls.range);
  const track = query.data;
  const playback = usePlayback(unitId, track);
  const lastFix = useUnit(unitId)?.lastFix;
  // Without a track, the unit's surroundings say more than a map of the world.
  const mapPoints = track?.points ?? (lastFix ? [lastFix] : []);

  const insets = usePanelMapInsets();
  const [screenHeight, setScreenHeight] = useState(
    useWindowDimensions().height,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const panelHeight = Math.round(screenHeight * PANEL_HEIGHT_FRACTION);

  const cursorPoint = playback.cursor?.point;
  useEffect(() => {
    if (cursorPoint) {
      mapRef.current?.revealPoint(cursorPoint);
    }
  }, [cursorPoint]);

  const { seekTo } = playback;
  const handleRowPress = useCallback(
    (row: TimelineRow) => {
      seekTo(row.startMs);
      setIsExpanded(false);
      mapRef.current?.fitPoints(row.points);
    },
    [seekTo],
  );

  return (
    <Screen isEdgeToEdge>
      <View
        style={styles.content}
        onLayout={({ nativeEvent }) =>
          setScreenHeight(nativeEvent.layout.height || screenHeight)
        }
      >
        <MapCanvas
          ref={mapRef}
          initialPoints={mapPoints}
          fitKey={JSON.stringify([unitId, rangeControls.range, Boolean(track)])}
          insets={insets}
          onViewportChange={setViewport}
          style={{ height: screenHeight - panelHeight + insets.bottom }}
        >
          {track && viewport && (
            <TrackLayer track={track} playback={playback} viewport={viewport} />
          )}
        </MapCanvas>
        <MapTopBar>
          <HistoryTitle unitId={unitId} />
          <IconButton
            icon={Scan}
            label={t('history.fitTrack')}
            variant="floating"
            onPress={() => mapRef.current?.fitPoints(mapPoints)}
          />
        </MapTopBar>
        <ExpandablePanel
          collapsedHeight={panelHeight}
          expandedHeight={screenHeight - insets.top}
          isExpanded={isExpanded}
          onExpandedChange={setIsExpanded}
          header={
            <RangeBar
              controls={rangeControls}
              onChange={range => navigation.setParams({ range })}
            />
          }
        >
          <TrackDetails
            query={query}
            playback={playback}
            onRowPress={handleRowPress}
          />
        </ExpandablePanel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

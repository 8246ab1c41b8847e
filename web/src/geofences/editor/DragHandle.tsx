import type { Point } from '@crewlight/client-core/geo/points';
import { UnstyledButton } from '@mantine/core';
import type { KeyboardEvent, PointerEvent, SyntheticEvent } from 'react';
import { useMap } from 'react-map-gl/maplibre';
import { toPoint } from '../../map/map-camera';
import { MapMarker } from '../../map/MapMarker';
import classes from './DragHandle.module.css';

const KEY_OFFSETS_PX: Record<string, [x: number, y: number]> = {
  ArrowLeft: [-8, 0],
  ArrowRight: [8, 0],
  ArrowUp: [0, -8],
  ArrowDown: [0, 8],
};

interface DragHandleProps {
  point: Point;
  label: string;
  onMove: (point: Point) => void;
  onRemove?: () => void;
  /** Makes this a small handle for the pointer only, which creates the vertex that `onMove` then moves. */
  onInsert?: () => void;
}

/** MapLibre's listeners run before React's bubble phase, so only a capture handler can keep an event from the map. */
function stopPropagation(event: SyntheticEvent) {
  event.stopPropagation();
}

export function DragHandle({
  point,
  label,
  onMove,
  onRemove,
  onInsert,
}: DragHandleProps) {
  const { current: map } = useMap();

  function handlePointerDown(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    onInsert?.();
  }

  function handlePointerMove({
    currentTarget,
    pointerId,
    clientX,
    clientY,
  }: PointerEvent) {
    if (map && currentTarget.hasPointerCapture(pointerId)) {
      const { left, top } = map.getCanvas().getBoundingClientRect();
      onMove(toPoint(map.unproject([clientX - left, clientY - top])));
    }
  }

  function handleKeyDown(event: KeyboardEvent) {
    const offset = KEY_OFFSETS_PX[event.key];
    if (map && offset) {
      event.stopPropagation();
      const { x, y } = map.project([point.lon, point.lat]);
      onMove(toPoint(map.unproject([x + offset[0], y + offset[1]])));
    } else if (event.key === 'Delete' || event.key === 'Backspace') {
      onRemove?.();
    }
  }

  function handleDoubleClick(event: SyntheticEvent) {
    event.stopPropagation();
    onRemove?.();
  }

  return (
    <MapMarker point={point} zIndex={onInsert ? 1 : 2}>
      <UnstyledButton
        className={classes.handle}
        aria-label={label}
        tabIndex={onInsert ? -1 : 0}
        data-insertion={Boolean(onInsert)}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onKeyDownCapture={onInsert ? undefined : handleKeyDown}
        onDoubleClickCapture={handleDoubleClick}
        onMouseDownCapture={stopPropagation}
        onTouchStartCapture={stopPropagation}
      />
    </MapMarker>
  );
}

import type { Point } from '@crewlight/client-core/geo/points';
import {
  fitCamera,
  getBounds,
  getCameraBounds,
  isInsideBounds,
  shiftCameraDown,
  STREET_ZOOM,
  WORLD_CAMERA,
  type MapCamera,
  type PixelSize,
} from '@crewlight/client-core/map/camera';
import { MIN_TOUCH_TARGET_SIZE } from '@crewlight/client-core/theme/tokens';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { BaseMapHandle } from './map-services';
import { useMapAreaPoints } from './use-map-area-points';

/** Half the width of a unit's name label. */
const HORIZONTAL_PADDING = 60;
/** Half the height of a marker. */
const VERTICAL_PADDING = 28;
const MOVE_DURATION_MS = 400;

/** Returns the part of `size` in which a marker is fully visible. */
function subtractPadding({ width, height }: PixelSize): PixelSize {
  // A tall map also has room for the label under a marker.
  const verticalPadding = Math.max(VERTICAL_PADDING, height / 8);
  return {
    width: Math.max(width - 2 * HORIZONTAL_PADDING, 1),
    height: Math.max(height - 2 * verticalPadding, 1),
  };
}

function getFittingCamera(
  points: readonly Point[],
  size: PixelSize,
): MapCamera | null {
  const bounds = getBounds(points);
  return bounds && fitCamera(bounds, subtractPadding(size), STREET_ZOOM);
}

/** Holds the camera of a BaseMap. Pass `baseMapRef` as its ref and `setCamera` as its onCameraChange. */
export function useMapCamera(
  initialPoints: readonly Point[],
  visibleSize: PixelSize,
) {
  const baseMapRef = useRef<BaseMapHandle>(null);
  const hasFittedRef = useRef(initialPoints.length > 0);
  const isMotionReduced = useReducedMotion();
  const [camera, setCamera] = useState(
    () => getFittingCamera(initialPoints, visibleSize) ?? WORLD_CAMERA,
  );

  function moveCamera(nextCamera: MapCamera, isAnimated: boolean) {
    // Apple Maps does not always report the end of an animated move.
    setCamera(nextCamera);
    baseMapRef.current?.moveCamera(
      nextCamera,
      isAnimated && !isMotionReduced ? MOVE_DURATION_MS : 0,
    );
  }

  function fitPoints(
    points: readonly Point[],
    coveredHeight = 0,
    isAnimated = true,
  ) {
    const fittingCamera = getFittingCamera(points, {
      ...visibleSize,
      height: visibleSize.height - coveredHeight,
    });
    if (fittingCamera) {
      hasFittedRef.current = true;
      moveCamera(shiftCameraDown(fittingCamera, coveredHeight / 2), isAnimated);
    }
  }

  function revealPoint(point: Point, coveredHeight = 0) {
    const uncoveredBounds = getCameraBounds(
      shiftCameraDown(camera, -coveredHeight / 2),
      {
        width: visibleSize.width - MIN_TOUCH_TARGET_SIZE,
        height: visibleSize.height - coveredHeight - MIN_TOUCH_TARGET_SIZE,
      },
    );
    if (!isInsideBounds(point, uncoveredBounds)) {
      moveCamera(
        shiftCameraDown(
          { center: point, zoom: camera.zoom },
          coveredHeight / 2,
        ),
        true,
      );
    }
  }

  // A map with nothing to show starts on the server's map area rather than on the whole world.
  const areaPoints = useMapAreaPoints();
  const hasArea = areaPoints.length > 0;
  const fitArea = useEffectEvent(() => fitPoints(areaPoints, 0, false));
  useEffect(() => {
    if (hasArea && !hasFittedRef.current) {
      fitArea();
    }
  }, [hasArea]);

  return { baseMapRef, camera, setCamera, fitPoints, revealPoint };
}

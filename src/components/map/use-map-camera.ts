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
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { BaseMapHandle } from './map-services';
import { useMapAreaPoints } from './use-map-area-points';

/** Keeps a marker at the edge of the fitted points fully visible. */
const FIT_PADDING = 44;
const MOVE_DURATION_MS = 400;

/** A short map gives at most a fifth of its length to padding. */
function subtractPadding(length: number): number {
  return Math.max(length - 2 * FIT_PADDING, length * 0.8, 1);
}

function getFittingCamera(
  points: readonly Point[],
  size: PixelSize,
): MapCamera | null {
  const bounds = getBounds(points);
  const paddedSize = {
    width: subtractPadding(size.width),
    height: subtractPadding(size.height),
  };
  return bounds && fitCamera(bounds, paddedSize, STREET_ZOOM);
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
        width: visibleSize.width - FIT_PADDING,
        height: visibleSize.height - coveredHeight - FIT_PADDING,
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

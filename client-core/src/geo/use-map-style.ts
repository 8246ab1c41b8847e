import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useMemo } from 'react';
import { useGetMapStatusQuery } from '../api/generated-api';
import type { ColorScheme } from '../theme/tokens';
import { createMapStyle } from './map-style';

/** Returns the MapLibre style of the loaded map, and a new one after each import. */
export function useMapStyle(
  colorScheme: ColorScheme,
  serverUrl: string,
): StyleSpecification {
  const map = useGetMapStatusQuery().data?.map ?? null;
  return useMemo(
    () => createMapStyle({ map, colorScheme, serverUrl }),
    [map, colorScheme, serverUrl],
  );
}

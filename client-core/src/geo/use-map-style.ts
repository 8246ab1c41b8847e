import { useMemo, useState } from 'react';
import { useGetMapStatusQuery } from '../api/generated-api';
import type { ColorScheme } from '../theme/tokens';
import { createMapStyle } from './map-style';

/** Returns the react-map-gl props for the style of the loaded map, which changes after each import. */
export function useMapStyle(colorScheme: ColorScheme, serverUrl: string) {
  const map = useGetMapStatusQuery().data?.map ?? null;
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const mapStyle = useMemo(
    () => createMapStyle({ map, colorScheme, serverUrl }),
    [map, colorScheme, serverUrl],
  );
  return {
    mapStyle,
    // MapLibre can replace a style that is still loading, but cannot diff against it.
    styleDiffing: isStyleLoaded,
    onStyleData: () => setIsStyleLoaded(true),
    onRemove: () => setIsStyleLoaded(false),
  };
}

import {
  mapColors,
  type ColorScheme,
  type MapColors,
} from '@crewlight/client-core/theme/tokens';
import type { MapStyleElement } from 'react-native-maps';

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function createHidingRule(
  featureType: string,
  elementType: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

function createStyle(colors: MapColors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.building),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('water', 'geometry', colors.water),
    createColorRule('road', 'geometry.fill', colors.majorRoad),
    createColorRule('road.local', 'geometry.fill', colors.minorRoad),
    createColorRule('road', 'geometry.stroke', colors.roadCasing),
    createHidingRule('all', 'labels.icon'),
    createHidingRule('poi', 'labels'),
    createHidingRule('transit', 'all'),
  ];
}

export const googleMapStyles: Record<ColorScheme, MapStyleElement[]> = {
  dark: createStyle(mapColors.dark),
  light: createStyle(mapColors.light),
};

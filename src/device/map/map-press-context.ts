import { createContext } from 'react';
import type { BaseMapProps } from '../../components/map/map-services';

/** The map's `onPress`. Both providers deliver a press on any marker to that marker only. */
export const MapPressContext =
  createContext<BaseMapProps['onPress']>(undefined);

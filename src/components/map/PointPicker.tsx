import type { GeocodeResult } from '@crewlight/client-core/api/generated-api';
import { formatCoordinates } from '@crewlight/client-core/format/text';
import type { Point } from '@crewlight/client-core/geo/points';
import { useAddress } from '@crewlight/client-core/geo/use-address';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useAndroidBack } from '../../hooks/use-android-back';
import { getPanelStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';
import { IconCircle } from '../display/IconCircle';
import { Text } from '../display/Text';
import { SearchField } from '../inputs/SearchField';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { AddressResults } from './AddressResults';
import { MapCanvas, type MapCanvasHandle } from './MapCanvas';
import { MapTopBar, usePanelMapInsets } from './MapTopBar';
import { PinMarker } from './PinMarker';

export interface PickedPoint extends Point {
  /** Null when no address is known for the point. */
  address: string | null;
}

interface PointPickerProps {
  value: PickedPoint | null;
  /** A press on the map gives a point without an address. */
  onChange: (point: PickedPoint) => void;
  /** The text of the address search. Its results cover the map. */
  query: string;
  onQueryChange: (query: string) => void;
  title: string;
  /** Shown until there is a value. */
  hint: string;
  /** The camera fits these at first, and again whenever `fitKey` changes. */
  initialPoints: readonly Point[];
  fitKey?: string;
  mapContent?: ReactNode;
  onBack?: () => void;
  /** Follows the address in the bottom panel. */
  children?: ReactNode;
}

/** A whole screen on which the user types an address or presses the map. */
export function PointPicker({
  value,
  onChange,
  query,
  onQueryChange,
  title,
  hint,
  initialPoints,
  fitKey,
  mapContent,
  onBack,
  children,
}: PointPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = usePanelMapInsets();
  const mapRef = useRef<MapCanvasHandle>(null);
  const { addressText } = useAddress(value?.address ? null : value);

  const isSearching = query !== '';
  const clearSearch = () => onQueryChange('');
  useAndroidBack(isSearching, clearSearch);

  function handleResultSelect({ lat, lon, formattedAddress }: GeocodeResult) {
    Keyboard.dismiss();
    clearSearch();
    onChange({ lat, lon, address: formattedAddress });
    mapRef.current?.fitPoints([{ lat, lon }]);
  }

  function handleMapPress(point: Point) {
    Keyboard.dismiss();
    onChange({ ...point, address: null });
  }

  return (
    <Screen isEdgeToEdge>
      <View style={styles.content}>
        <MapCanvas
          ref={mapRef}
          initialPoints={initialPoints}
          fitKey={fitKey}
          insets={insets}
          onPress={handleMapPress}
          style={styles.map}
        >
          {mapContent}
          {value && <PinMarker point={value} label={t('map.picker.pin')} />}
        </MapCanvas>
        <ScreenFooter hasDivider={false} style={styles.panel}>
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
          <View style={styles.address}>
            <IconCircle icon={MapPin} tone={value ? 'accent' : 'neutral'} />
            <Text
              variant={value ? 'body' : 'label'}
              color={value ? 'textPrimary' : 'textSecondary'}
              isStrong={value !== null}
              aria-live="polite"
              style={styles.content}
            >
              {value
                ? (value.address ?? addressText ?? formatCoordinates(value))
                : hint}
            </Text>
          </View>
          {children}
        </ScreenFooter>
        {isSearching && (
          <View style={[styles.results, { paddingTop: insets.top }]}>
            <AddressResults query={query} onSelect={handleResultSelect} />
          </View>
        )}
        <MapTopBar onBack={isSearching ? clearSearch : onBack}>
          <SearchField
            value={query}
            onChangeText={onQueryChange}
            placeholder={t('map.picker.searchPlaceholder')}
            isFloating
            style={styles.content}
          />
        </MapTopBar>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  content: { flex: 1 },
  map: { flex: 1, marginBottom: -radii.sheet },
  panel: { ...getPanelStyle(colors, colorScheme), paddingTop: spacing.lg },
  address: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  results: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
  },
}));

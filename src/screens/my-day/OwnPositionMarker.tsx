import { radii } from '@crewlight/client-core/theme/tokens';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { applyOpacity } from '../../components/map/color-opacity';
import { MapMarker } from '../../components/map/MapShapes';
import { roundHeading } from '../../components/units/StatusBadge';
import type { RecordedFix } from '../../services/sharing/records/fix-queue';
import { createThemedStyles } from '../../themes/theme';

export function OwnPositionMarker({ reading }: Pick<RecordedFix, 'reading'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const headingDeg =
    typeof reading.headingDeg === 'number'
      ? roundHeading(reading.headingDeg)
      : null;

  return (
    <MapMarker
      point={reading}
      appearanceKey={String(headingDeg)}
      accessibilityLabel={t('sharing.map.ownPosition')}
      zIndex={4}
    >
      <View style={styles.halo}>
        <View
          style={[
            styles.disc,
            { transform: [{ rotate: `${headingDeg ?? 0}deg` }] },
          ]}
        >
          {headingDeg !== null && (
            <Icon icon={Navigation2} size={14} color="onAccent" isFilled />
          )}
        </View>
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles(colors => ({
  halo: {
    padding: 9,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.5),
    backgroundColor: applyOpacity(colors.accent, 0.2),
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: colors.accent,
  },
}));

import type { GeofenceTarget } from '@crewlight/client-core/geofences/use-geofence-targets';
import { spacing } from '@crewlight/client-core/theme/tokens';
import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { Icon } from '../../components/display/Icon';
import type { PickedPoint } from '../../components/map/PointPicker';

interface GeofenceTargetChipsProps {
  targets: GeofenceTarget[];
  onSelect: (target: PickedPoint) => void;
}

export function GeofenceTargetChips({
  targets,
  onSelect,
}: GeofenceTargetChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      aria-label={t('geofences.title')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {targets.map(({ id, name, formattedAddress, lat, lon }) => (
        <Chip
          key={id}
          label={name}
          leading={<Icon icon={Building2} size={16} color="geofence" />}
          onPress={() => onSelect({ lat, lon, address: formattedAddress })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends through the form's padding to the edges of the screen.
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

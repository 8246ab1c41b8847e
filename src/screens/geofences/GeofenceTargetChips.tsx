import type { GeofenceTarget } from '@crewlight/client-core/geofences/use-geofence-targets';
import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/buttons/Chip';
import { ChipRow } from '../../components/buttons/ChipRow';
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
    <ChipRow aria-label={t('geofences.title')} isInForm>
      {targets.map(({ id, name, formattedAddress, lat, lon }) => (
        <Chip
          key={id}
          label={name}
          leading={<Icon icon={Building2} size={16} color="geofence" />}
          onPress={() => onSelect({ lat, lon, address: formattedAddress })}
        />
      ))}
    </ChipRow>
  );
}

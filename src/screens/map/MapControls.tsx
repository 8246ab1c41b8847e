import { useFormatters } from '@crewlight/client-core/format/formatters';
import { spacing } from '@crewlight/client-core/theme/tokens';
import type { UnitFilter } from '@crewlight/client-core/units/unit-filter';
import { useUnmappedUnitIds } from '@crewlight/client-core/units/use-units';
import List from 'lucide-react-native/icons/list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import type { MapSheetContent } from './MapSheet';

interface MapControlsProps {
  filter: UnitFilter;
  onFitAll: () => void;
  onOpenSheet: (content: MapSheetContent) => void;
}

export function MapControls({
  filter,
  onFitAll,
  onOpenSheet,
}: MapControlsProps) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const unmappedCount = useUnmappedUnitIds(filter).length;
  return (
    <View style={styles.controls}>
      {unmappedCount > 0 && (
        <View style={styles.chip}>
          <Chip
            icon={MapPinOff}
            label={t('map.notOnMap.chip', {
              total: formatInteger(unmappedCount),
            })}
            isFloating
            onPress={() => onOpenSheet({ type: 'unmapped' })}
          />
        </View>
      )}
      <IconButton
        icon={Scan}
        label={t('map.fitAll')}
        variant="floating"
        onPress={onFitAll}
      />
      <IconButton
        icon={List}
        label={t('map.showList')}
        variant="floating"
        onPress={() => onOpenSheet({ type: 'all' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
  // The bottom margin leaves the provider's attribution visible.
  chip: { marginRight: 'auto', marginBottom: spacing.xl },
});

import type { Unit } from '@crewlight/client-core/api/generated-api';
import { spacing } from '@crewlight/client-core/theme/tokens';
import type { UnitDescription } from '@crewlight/client-core/units/unit-description';
import {
  useUnitAddress,
  useUnitDescription,
} from '@crewlight/client-core/units/use-unit-description';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/display/Card';
import { DetailLine } from '../../components/display/DetailLine';
import { Icon } from '../../components/display/Icon';
import { StatTile } from '../../components/display/StatTile';
import { Text } from '../../components/display/Text';
import { Skeleton } from '../../components/feedback/Skeleton';
import { UnitAvatar } from '../../components/units/UnitAvatar';
import { BATTERY_ICONS, SOURCE_ICONS } from '../../constants/unit-icons';

interface SectionProps {
  unit: Unit;
  description: UnitDescription;
}

function UnitHeading({ unit, description }: SectionProps) {
  const { kindLabel, statusLabel, statusColor, sharingLabel } = description;
  return (
    <View style={styles.heading}>
      <UnitAvatar unit={unit} size={52} />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {unit.name}
        </Text>
        <DetailLine>
          <Text variant="label" color="textSecondary">
            {kindLabel}
          </Text>
          <Text variant="label" color={statusColor}>
            {statusLabel}
          </Text>
          {sharingLabel ? (
            <Text variant="label" color="textSecondary">
              {sharingLabel}
            </Text>
          ) : null}
        </DetailLine>
      </View>
    </View>
  );
}

function PositionCard({ unit, description }: SectionProps) {
  const { t } = useTranslation();
  const address = useUnitAddress(unit);
  const title = unit.lastFix ? address : t('units.noPosition.title');
  return (
    <Card style={styles.position}>
      <Icon
        icon={unit.lastFix ? MapPin : MapPinOff}
        color={description.isApproximate ? 'warning' : 'textSecondary'}
      />
      <View style={styles.texts}>
        {title === null ? (
          <Skeleton width="70%" height={14} style={styles.addressSkeleton} />
        ) : (
          <Text isStrong selectable>
            {title}
          </Text>
        )}
        <Text variant="label" color="textSecondary">
          {unit.lastFix
            ? description.lastSeenLabel
            : t(`units.noPosition.${unit.source}`)}
        </Text>
      </View>
    </Card>
  );
}

function ReadingTiles({ unit, description }: SectionProps) {
  const { t } = useTranslation();
  const unknown = t('units.reading.unknown');
  return (
    <View style={styles.tiles}>
      <View style={styles.tilePair}>
        <StatTile
          icon={Gauge}
          label={t('units.reading.speed')}
          value={description.speedLabel ?? unknown}
        />
        <StatTile
          icon={BATTERY_ICONS[description.batteryState]}
          label={t('units.reading.battery')}
          value={description.batteryLabel ?? unknown}
          valueColor={description.isBatteryLow ? 'danger' : undefined}
        />
      </View>
      <View style={styles.tilePair}>
        <StatTile
          icon={Crosshair}
          label={t('units.reading.accuracy')}
          value={description.accuracyLabel ?? unknown}
        />
        <StatTile
          icon={SOURCE_ICONS[unit.source]}
          label={t('units.reading.source')}
          value={description.sourceLabel}
        />
      </View>
    </View>
  );
}

/** Who the unit is, where it is, and what its last fix measured. */
export function UnitOverview({ unit }: { unit: Unit }) {
  const description = useUnitDescription(unit);
  return (
    <>
      <UnitHeading unit={unit} description={description} />
      <View style={styles.cards}>
        <PositionCard unit={unit} description={description} />
        <ReadingTiles unit={unit} description={description} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  cards: { gap: spacing.sm },
  position: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  addressSkeleton: { marginVertical: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // With large text, the four tiles wrap two by two.
  tilePair: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});

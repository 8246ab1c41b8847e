import type { Unit } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { spacing } from '@crewlight/client-core/theme/tokens';
import {
  useUnitAddress,
  useUnitDescription,
} from '@crewlight/client-core/units/use-unit-description';
import { StyleSheet, View } from 'react-native';
import { DetailLine } from '../display/DetailLine';
import { Text } from '../display/Text';
import { BatteryLevel } from './BatteryLevel';
import { UnitAvatar } from './UnitAvatar';

function ApproximateAddress({ unit }: { unit: Unit }) {
  return (
    <Text variant="caption" color="warning">
      {useUnitAddress(unit)}
    </Text>
  );
}

interface UnitSummaryProps {
  unit: Unit;
  /** Omits the speed and puts the battery under the name, to leave room for actions. */
  isCompact?: boolean;
}

/** The content of a unit's row: avatar, name, status, fix age, type, speed and battery. */
export function UnitSummary({ unit, isCompact = false }: UnitSummaryProps) {
  const description = useUnitDescription(unit);
  const {
    statusLabel,
    statusColor,
    ageLabel,
    kindLabel,
    sourceLabel,
    inactivityLabel,
    speed,
  } = description;
  return (
    <View style={styles.summary}>
      <UnitAvatar unit={unit} />
      <View style={styles.texts}>
        <Text isStrong numberOfLines={2}>
          {unit.name}
        </Text>
        <DetailLine>
          <Text variant="label" color={statusColor}>
            {statusLabel}
          </Text>
          <Text variant="label" color="textSecondary">
            {ageLabel}
          </Text>
        </DetailLine>
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              kindLabel,
              inactivityLabel ??
                unit.driver?.displayName ??
                (unit.source !== 'app' && sourceLabel),
            )}
          </Text>
          {isCompact && <BatteryLevel description={description} />}
        </View>
        {description.isApproximate && (
          <ApproximateAddress key={unit.id} unit={unit} />
        )}
      </View>
      {!isCompact && (
        <View style={styles.readings}>
          {speed && (
            <Text variant="caption" color="textSecondary">
              <Text isStrong>{speed.value}</Text>
              {` ${speed.unit}`}
            </Text>
          )}
          <BatteryLevel description={description} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 1, marginLeft: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  readings: { alignItems: 'flex-end', gap: 2 },
});

import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { UnitSummary } from './UnitSummary';

interface UnitRowProps {
  unitId: string;
  onPress: (unitId: string) => void;
}

/** Follows one unit in the live cache. */
export const UnitRow = memo(function UnitRow({
  unitId,
  onPress,
}: UnitRowProps) {
  const unit = useUnit(unitId);
  return unit ? (
    <Touchable onPress={() => onPress(unitId)} style={styles.row}>
      <UnitSummary unit={unit} />
    </Touchable>
  ) : null;
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});

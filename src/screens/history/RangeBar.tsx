import {
  MAX_RANGE_DAY_COUNT,
  type HistoryRange,
} from '@crewlight/client-core/history/history-range';
import type { RangeControls } from '@crewlight/client-core/history/use-range-controls';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { Sheet } from '../../components/overlays/Sheet';
import { RangeForm } from './RangeForm';

interface RangeBarProps {
  controls: RangeControls;
  onChange: (range: HistoryRange) => void;
}

/** The current range, between arrows that move it by its own length. */
export function RangeBar({ controls, onChange }: RangeBarProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { label, previousRange, nextRange } = controls;

  function handleSelect(range: HistoryRange) {
    setIsPicking(false);
    onChange(range);
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('history.range.previous')}
        variant="filled"
        onPress={() => onChange(previousRange)}
      />
      <Touchable
        aria-label={t('history.range.change', { period: label })}
        onPress={() => setIsPicking(true)}
        style={styles.range}
      >
        <Icon icon={Calendar} size={18} color="textSecondary" />
        <Text isStrong align="center" style={styles.label}>
          {label}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('history.range.next')}
        variant="filled"
        isDisabled={nextRange === null}
        onPress={() => nextRange && onChange(nextRange)}
      />
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('history.range.title')}
        subtitle={t('history.range.limit', { limit: MAX_RANGE_DAY_COUNT })}
      >
        <RangeForm controls={controls} onSelect={handleSelect} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  range: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});

import {
  formatCoordinates,
  joinDetails,
} from '@crewlight/client-core/format/text';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldLabel } from '../inputs/FieldLabel';
import type { PickedPoint } from './PointPicker';
import { PointPickerModal } from './PointPickerModal';

interface PointFieldProps {
  label: string;
  value: PickedPoint | null;
  onChange: (point: PickedPoint | null) => void;
}

/** An optional form field that opens the point picker. */
export function PointField({ label, value, onChange }: PointFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const text = value
    ? (value.address ?? formatCoordinates(value))
    : t('map.picker.placeholder');

  function handleConfirm(point: PickedPoint) {
    setIsPicking(false);
    onChange(point);
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <View style={styles.box}>
        <Touchable
          aria-label={joinDetails(label, text)}
          onPress={() => setIsPicking(true)}
          style={styles.button}
        >
          <Icon icon={MapPin} color="textSecondary" />
          <Text
            color={value ? 'textPrimary' : 'textSecondary'}
            style={styles.text}
          >
            {text}
          </Text>
          {!value && (
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          )}
        </Touchable>
        {value && (
          <IconButton
            icon={X}
            label={t('map.picker.clear')}
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPicking && (
        <PointPickerModal
          title={label}
          initialValue={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  button: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.input,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
}));

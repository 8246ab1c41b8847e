import { mapColors, spacing } from '@crewlight/client-core/theme/tokens';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { Button } from '../buttons/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { MapInsets } from './map-services';

interface MapUnavailableProps {
  insets: MapInsets;
  onRetry: (() => void) | null;
}

/** Fills the area of a map that failed, on screens that stay usable without it. */
export function MapUnavailable({ insets, onRetry }: MapUnavailableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.area,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Icon icon={MapIcon} size={20} color="textSecondary" />
      <Text variant="label" color="textSecondary" style={styles.title}>
        {t('map.unavailable.title')}
      </Text>
      {onRetry && (
        <Button
          label={t('common.retry')}
          variant="text"
          size="small"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((_colors, colorScheme) => ({
  area: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: mapColors[colorScheme].land,
  },
  title: { flexShrink: 1 },
}));

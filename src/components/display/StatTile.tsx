import type { Quantity } from '@crewlight/client-core/format/quantity-formatters';
import {
  radii,
  spacing,
  type ColorName,
} from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  /** Quantities render as large figures with small units. */
  value: string | Quantity[];
  /** With an icon the tile is centered and compact, so that four fit in a row. */
  icon?: LucideIcon;
  valueColor?: ColorName;
  /** For a tile on a card or a sheet. */
  isRaised?: boolean;
}

/** As wide as its text, plus an equal share of the row's free space. */
export function StatTile({
  label,
  value,
  icon,
  valueColor,
  isRaised = false,
}: StatTileProps) {
  const styles = useStyles();
  const align = icon ? 'center' : undefined;
  return (
    <View
      accessible
      style={[styles.tile, icon && styles.compact, isRaised && styles.raised]}
    >
      {icon && <Icon icon={icon} color={valueColor ?? 'textSecondary'} />}
      <Text
        variant={icon ? 'label' : 'title'}
        color={valueColor}
        align={align}
        isStrong
      >
        {typeof value === 'string'
          ? value
          : value.map((quantity, index) => (
              <Fragment key={quantity.unit}>
                {index > 0 && ' '}
                {quantity.value}
                <Text variant="caption" color="textSecondary">
                  {` ${quantity.unit}`}
                </Text>
              </Fragment>
            ))}
      </Text>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compact: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  raised: { backgroundColor: colors.surfaceRaised },
}));

import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';
import { Divider } from './Divider';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  /** Aligns the dividers with the rows' text. The default suits rows with icons. */
  dividerInset?: number;
  children: ReactNode;
}

export function RowGroup({
  title,
  footnote,
  dividerInset = 48,
  children,
}: RowGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          isStrong
          style={styles.caption}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  rows: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));

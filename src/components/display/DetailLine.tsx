import { spacing } from '@crewlight/client-core/theme/tokens';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';

const SEPARATOR_WIDTH = spacing.md;
const DOT_SIZE = 2;

/** Separates its children with dots and wraps between them. A dot that starts a line is clipped. */
export function DetailLine({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.line}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={styles.detail}>
            <View style={styles.dot} />
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  clip: { overflow: 'hidden' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -SEPARATOR_WIDTH,
  },
  detail: { maxWidth: '100%', paddingLeft: SEPARATOR_WIDTH },
  dot: {
    position: 'absolute',
    top: '50%',
    left: (SEPARATOR_WIDTH - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.textSecondary,
  },
}));

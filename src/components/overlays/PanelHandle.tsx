import { radii } from '@crewlight/client-core/theme/tokens';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/theme';

export const PANEL_HANDLE_HEIGHT = 20;

/** The grip at the top of a panel that can be dragged. */
export function PanelHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    height: PANEL_HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.full,
    opacity: 0.5,
    backgroundColor: colors.statusOffline,
  },
}));

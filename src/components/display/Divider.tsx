import { View } from 'react-native';
import { useTheme } from '../../themes/theme';

export function Divider({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }}
    />
  );
}

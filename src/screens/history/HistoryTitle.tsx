import { useSession } from '@crewlight/client-core/session/session-context';
import {
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
} from '@crewlight/client-core/theme/tokens';
import {
  useUnit,
  useUnitCountQuery,
} from '@crewlight/client-core/units/use-units';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { getFloatingStyle } from '../../themes/surfaces';
import { createThemedStyles } from '../../themes/theme';

/** Names whose history is shown. A manager presses it to choose another unit. */
export function HistoryTitle({ unitId }: { unitId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const canChangeUnit = useSession().user.role !== 'employee';
  useUnitCountQuery();
  const name = useUnit(unitId)?.name ?? t('history.title');
  const title = (
    <Text role="heading" isStrong numberOfLines={1} style={styles.name}>
      {name}
    </Text>
  );

  return canChangeUnit ? (
    <Touchable
      aria-label={t('history.changeUnit', { name })}
      onPress={() => navigation.navigate('HistoryUnitPicker')}
      style={styles.pill}
    >
      {title}
      <Icon icon={ChevronDown} size={16} color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.pill}>{title}</View>
  );
}

const useStyles = createThemedStyles((colors, colorScheme) => ({
  pill: {
    ...getFloatingStyle(colors, colorScheme),
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  name: { flexShrink: 1 },
}));

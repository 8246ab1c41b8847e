import type { Unit } from '@crewlight/client-core/api/generated-api';
import { joinDetails } from '@crewlight/client-core/format/text';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { RoundAction } from '../../components/buttons/RoundAction';
import { Touchable } from '../../components/buttons/Touchable';
import { UnitSummary } from '../../components/units/UnitSummary';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { createThemedStyles } from '../../themes/theme';
import { useUnitContact } from '../chat/use-unit-contact';

function UnitRowContent({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { openConversation, callUnit, shortUnavailableReason } =
    useUnitContact(unit);
  const isStacked = useIsNarrowWindow();
  const { id: unitId, name } = unit;

  const historyAction = {
    icon: HistoryIcon,
    label: t('units.action.history'),
    accessibilityLabel: t('units.action.historyOf', { name }),
    onPress: () => navigation.navigate('History', { unitId }),
  };
  const contactAction = callUnit
    ? {
        icon: Phone,
        label: t('units.action.call'),
        accessibilityLabel: t('units.action.callTo', { name }),
        onPress: callUnit,
      }
    : {
        icon: MessageCircle,
        label: shortUnavailableReason ?? t('units.action.message'),
        accessibilityLabel: joinDetails(
          t('units.action.messageTo', { name }),
          shortUnavailableReason,
        ),
        isDisabled: shortUnavailableReason !== null,
        onPress: openConversation,
      };

  return (
    <View style={[styles.row, isStacked ? styles.stacked : styles.inline]}>
      <Touchable
        hasRipple={false}
        onPress={() => navigation.navigate('UnitDetail', { unitId })}
        style={!isStacked && styles.inlineSummary}
      >
        <UnitSummary unit={unit} isCompact />
      </Touchable>
      {isStacked ? (
        <View style={styles.buttons}>
          <Button
            {...historyAction}
            variant="neutral"
            size="small"
            style={styles.button}
          />
          <Button
            {...contactAction}
            variant="neutral"
            size="small"
            style={styles.button}
          />
        </View>
      ) : (
        <>
          <RoundAction {...historyAction} size="small" />
          <RoundAction
            {...contactAction}
            size="small"
            style={styles.contactAction}
          />
        </>
      )}
    </View>
  );
}

/** A unit's row with its History and Message actions. Follows the unit in the live cache. */
export const UnitActionRow = memo(function UnitActionRow({
  unitId,
}: {
  unitId: string;
}) {
  const unit = useUnit(unitId);
  return unit ? <UnitRowContent unit={unit} /> : null;
});

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineSummary: { flex: 1 },
  contactAction: { minWidth: 52 },
  stacked: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));

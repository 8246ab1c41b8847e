import type { Unit } from '@crewlight/client-core/api/generated-api';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import HistoryIcon from 'lucide-react-native/icons/rotate-ccw-clock';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundAction } from '../../components/buttons/RoundAction';
import { Text } from '../../components/display/Text';
import { useUnitContact } from '../chat/use-unit-contact';

export function UnitActions({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openConversation, openTaskEditor, callUnit, unavailableReason } =
    useUnitContact(unit);
  const hasRecipient = unavailableReason === null;
  return (
    <View style={styles.section}>
      <View style={styles.actions}>
        <RoundAction
          icon={HistoryIcon}
          label={t('units.action.history')}
          onPress={() => navigation.navigate('History', { unitId: unit.id })}
          style={styles.action}
        />
        <RoundAction
          icon={callUnit ? Phone : MessageCircle}
          label={t(callUnit ? 'units.action.call' : 'units.action.message')}
          isDisabled={!callUnit && !hasRecipient}
          onPress={callUnit ?? openConversation}
          style={styles.action}
        />
        <RoundAction
          icon={ClipboardPlus}
          label={t('units.action.assignTask')}
          isPrimary={hasRecipient}
          isDisabled={!hasRecipient}
          onPress={openTaskEditor}
          style={styles.action}
        />
        <RoundAction
          icon={RouteIcon}
          label={t('units.action.route')}
          isDisabled={unit.lastFix === null || unit.archivedAt !== null}
          onPress={() => navigation.navigate('Route', { unitId: unit.id })}
          style={styles.action}
        />
      </View>
      {unavailableReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {unavailableReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});

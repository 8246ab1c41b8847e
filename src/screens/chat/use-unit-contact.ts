import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  getUnavailableReason,
  getUnitRecipientId,
} from '@crewlight/client-core/chat/unit-recipient';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/toast-context';
import { useServices } from '../../hooks/use-runtime';

/** The Message, Assign task and Call actions of a unit. */
export function useUnitContact(unit: Unit) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { externalApps } = useServices();
  const { showErrorToast } = useToast();
  const recipientId = getUnitRecipientId(unit);
  const reason = getUnavailableReason(unit);

  function openConversation() {
    if (recipientId) {
      navigation.navigate(
        'Conversation',
        { userId: recipientId },
        { pop: true },
      );
    }
  }

  function callUnit() {
    externalApps
      .openUrl(`tel:${unit.phoneNumber}`)
      .catch(() => showErrorToast(t('chat.callFailed')));
  }

  return {
    openConversation,
    openTaskEditor: () =>
      navigation.navigate('TaskEditor', { unitId: unit.id }),
    callUnit: unit.phoneNumber ? callUnit : null,
    unavailableReason: reason && t(`chat.unavailable.${reason}`),
    shortUnavailableReason: reason && t(`chat.unavailableShort.${reason}`),
  };
}

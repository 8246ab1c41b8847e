import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  getCallNumber,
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
  const callNumber = getCallNumber(unit);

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
      .openUrl(`tel:${callNumber}`)
      .catch(() => showErrorToast(t('chat.callFailed')));
  }

  return {
    openConversation,
    openTaskEditor: () =>
      navigation.navigate('TaskEditor', { unitId: unit.id }),
    callUnit: callNumber ? callUnit : null,
    unavailableReason: reason && t(`chat.unavailable.${reason}`),
    shortUnavailableReason: reason && t(`chat.unavailableShort.${reason}`),
  };
}

import type { Unit } from '@crewlight/client-core/api/generated-api';
import {
  getUnavailableReason,
  getUnitRecipientId,
} from '@crewlight/client-core/chat/unit-recipient';
import { ActionIcon, Tooltip } from '@mantine/core';
import { MessageCircleOff, Phone } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { MessageShortcut } from './MessageShortcut';

/** Messages the unit's employee or driver. A basic phone gets Call, and any other unit the reason. */
export function UnitMessageShortcut({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { name, phoneNumber } = unit;
  const recipientId = getUnitRecipientId(unit);
  const reason = getUnavailableReason(unit);

  if (recipientId) {
    return <MessageShortcut userId={recipientId} name={name} />;
  }
  return (
    <Tooltip label={reason && t(`chat.unavailable.${reason}`)}>
      {phoneNumber ? (
        <ActionIcon
          component="a"
          href={`tel:${phoneNumber}`}
          size={36}
          aria-label={t('units.action.callTo', { name })}
        >
          <Phone size={18} />
        </ActionIcon>
      ) : (
        // It stays focusable, so that the keyboard reaches the tooltip.
        <ActionIcon
          size={36}
          data-disabled
          aria-disabled
          aria-label={t('units.action.messageTo', { name })}
        >
          <MessageCircleOff size={18} />
        </ActionIcon>
      )}
    </Tooltip>
  );
}

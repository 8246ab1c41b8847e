import {
  useRemoveUnitMutation,
  useRequestConsentMutation,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useUnit } from '@crewlight/client-core/units/use-units';
import { Hourglass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { showSuccessToast } from '../../components/toasts';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import { RequestDeletionDialog } from '../deletion/RequestDeletionDialog';
import { RenameDialog } from '../RenameDialog';

export type UnitDialogName =
  'rename' | 'requestConsent' | 'requestDeletion' | 'remove';

/** The dialogs of a tracker or a basic phone. A phone-app unit is managed through its user. */
export function UnitDialogs() {
  const { t } = useTranslation();
  const { formatInlineDayAndTime } = useFormatters();
  const { dialogName, recordId, closeDialog } = useUrlDialog<UnitDialogName>();
  const [requestConsent] = useRequestConsentMutation();
  const [removeUnit] = useRemoveUnitMutation();
  const unit = useUnit(recordId);
  if (!unit || unit.source === 'app') {
    return null;
  }
  const { id, name, source, consentRequestedAt } = unit;

  async function handleConsentRequest() {
    await requestConsent(id).unwrap();
    showSuccessToast(t('admin.units.consent.resent'));
  }

  async function handleRemove() {
    await removeUnit(id).unwrap();
    showSuccessToast(t('admin.units.remove.done', { name }));
  }

  switch (dialogName) {
    case 'rename':
      return (
        <RenameDialog
          target={{ type: 'unit', id, name }}
          onClose={closeDialog}
        />
      );
    case 'requestDeletion':
      return (
        <RequestDeletionDialog
          name={name}
          subject={{ unitId: id }}
          onClose={closeDialog}
        />
      );
    case 'requestConsent':
      return (
        <ConfirmDialog
          title={t('admin.units.consent.resendTitle', { name })}
          description={t('admin.units.network.disclosure')}
          confirmLabel={t('admin.units.consent.resend')}
          onConfirm={handleConsentRequest}
          onClose={closeDialog}
        >
          <Notice
            icon={Hourglass}
            color="gray"
            message={
              consentRequestedAt
                ? t('admin.units.consent.askedAt', {
                    time: formatInlineDayAndTime(consentRequestedAt),
                  })
                : t('admin.units.consent.notSent')
            }
          />
        </ConfirmDialog>
      );
    case 'remove':
      return (
        <ConfirmDialog
          title={t('admin.units.remove.title', { name })}
          description={t(`admin.units.${source}.removal`)}
          confirmLabel={t('admin.units.remove.action')}
          isDestructive
          onConfirm={handleRemove}
          onClose={closeDialog}
        />
      );
    default:
      return null;
  }
}

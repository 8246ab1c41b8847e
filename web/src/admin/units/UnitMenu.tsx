import type { Unit } from '@crewlight/client-core/api/generated-api';
import { CircleMinus, Pencil, Send, Trash } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { RowMenu, type RowMenuItem } from '../../components/table/RowMenu';
import { useUrlDialog } from '../../hooks/use-url-dialog';
import type { UnitDialogName } from './UnitDialogs';

export function UnitMenu({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { openDialog } = useUrlDialog<UnitDialogName>();
  const { id, name, consentState } = unit;
  const items: RowMenuItem<UnitDialogName>[] = [
    { action: 'rename', icon: Pencil, label: t('admin.rename') },
    {
      action: 'requestConsent',
      icon: Send,
      label: t('admin.units.consent.resend'),
      isHidden: consentState === null || consentState === 'granted',
    },
    {
      action: 'requestDeletion',
      icon: Trash,
      label: t('admin.deletion.file.action'),
    },
    {
      action: 'remove',
      icon: CircleMinus,
      label: t('admin.units.remove.action'),
      isDestructive: true,
    },
  ];
  return (
    <RowMenu
      rowName={name}
      items={items}
      onSelect={action => openDialog(action, id)}
    />
  );
}

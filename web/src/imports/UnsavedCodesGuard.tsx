import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../components/LeaveGuard';

/** The server keeps only the hashes of activation codes, so leaving the page loses the codes. */
export function UnsavedCodesGuard() {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      title={t('imports.leave.title')}
      description={t('imports.leave.description')}
      confirmLabel={t('imports.leave.confirm')}
      cancelLabel={t('imports.leave.cancel')}
    />
  );
}

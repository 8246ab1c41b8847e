import { getFailureMessage } from '@crewlight/client-core/api/failure-message';
import {
  useSaveShiftMutation,
  type Shift,
} from '@crewlight/client-core/api/generated-api';
import { selectClockOffsetMs } from '@crewlight/client-core/realtime/connection-slice';
import { useSharedSelector } from '@crewlight/client-core/store/shared-store';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/toast-context';
import { WarningSection } from './WarningSection';

export function OtherPhoneSection({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const clockOffsetMs = useSharedSelector(selectClockOffsetMs);
  const [saveShift, { isLoading }] = useSaveShiftMutation();

  async function handleEnd() {
    const endedAt = new Date(Date.now() + clockOffsetMs).toISOString();
    const { error } = await saveShift({
      id: shift.id,
      shiftInput: { startedAt: shift.startedAt, endedAt },
    });
    if (error) {
      showErrorToast(getFailureMessage(t, error));
    }
  }

  return (
    <WarningSection
      icon={Smartphone}
      title={t('sharing.issues.otherPhone.title')}
      message={t('sharing.issues.otherPhone.description')}
      action={{ label: t('sharing.otherPhoneShift.end'), onPress: handleEnd }}
      isActionPending={isLoading}
    />
  );
}

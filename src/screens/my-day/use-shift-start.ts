import { useGetTrackingNoticeQuery } from '@crewlight/client-core/api/generated-api';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/toast-context';
import { useRuntime } from '../../hooks/use-runtime';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { useOpenMyDay } from './use-open-my-day';

/** The steps before a shift: the disclosure when it is due, then the system's prompts. None needs the network. */
export function useShiftStart() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMyDay = useOpenMyDay();
  const { showErrorToast } = useToast();
  const { sharing, services } = useRuntime();
  const { acceptance, permissions } = useSharingSnapshot();
  const { data: notice } = useGetTrackingNoticeQuery();
  const [isStarting, setIsStarting] = useState(false);

  const hasNoticeChanged =
    acceptance !== null &&
    notice?.isAcknowledged === false &&
    notice.version !== acceptance.noticeVersion;

  async function startShift(isDisclosureAccepted: boolean) {
    setIsStarting(true);
    try {
      const session = sharing.getSession();
      if (isDisclosureAccepted) {
        await session.acceptDisclosure(notice?.version ?? null);
      }
      const hasStarted = await session.startShift();
      openMyDay();
      if (!hasStarted) {
        showErrorToast(t('sharing.startRefused'));
      }
    } catch (error) {
      services.crashReporter.recordError(error);
      showErrorToast(t('errors.unknown'));
    } finally {
      setIsStarting(false);
    }
  }

  async function requestStart() {
    const isDisclosureDue =
      acceptance === null ||
      hasNoticeChanged ||
      permissions?.location === 'undetermined';
    // After a denial the system shows no prompt, so only the settings can help.
    if (isDisclosureDue && permissions?.location !== 'denied') {
      navigation.navigate('Disclosure');
    } else {
      await startShift(false);
    }
  }

  return {
    notice,
    hasNoticeChanged,
    isStarting,
    requestStart,
    acceptAndStart: () => startShift(true),
  };
}

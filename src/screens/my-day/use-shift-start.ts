import {
  useGetTrackingNoticeQuery,
  type TrackingNotice,
} from '@crewlight/client-core/api/generated-api';
import { SECOND_MS } from '@crewlight/client-core/format/durations';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/toast-context';
import { useRuntime } from '../../hooks/use-runtime';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import type { SharingSession } from '../../services/sharing/sharing-session';
import { useOpenMyDay } from './use-open-my-day';

/** A weak connection delays the start of a shift by at most this. */
const NOTICE_CHECK_TIMEOUT_MS = 2 * SECOND_MS;

/** The steps before a shift: the disclosure when it is due, then the system's prompts. All work offline. */
export function useShiftStart() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMyDay = useOpenMyDay();
  const { showErrorToast, hideToast } = useToast();
  const { sharing, services } = useRuntime();
  const { acceptance, permissions } = useSharingSnapshot();
  const { data: notice, refetch } = useGetTrackingNoticeQuery();
  const [isStarting, setIsStarting] = useState(false);

  function isChangedNotice(candidate: TrackingNotice | undefined): boolean {
    return (
      acceptance !== null &&
      candidate?.isAcknowledged === false &&
      candidate.version !== acceptance.noticeVersion
    );
  }

  /** Resolves to the cached notice after a failure or the timeout. */
  function fetchLatestNotice(): Promise<TrackingNotice | undefined> {
    return new Promise(resolve => {
      const timer = setTimeout(() => resolve(notice), NOTICE_CHECK_TIMEOUT_MS);
      void refetch().then(({ data }) => {
        clearTimeout(timer);
        resolve(data);
      });
    });
  }

  async function isDisclosureDue(): Promise<boolean> {
    return (
      acceptance === null ||
      permissions?.location === 'undetermined' ||
      isChangedNotice(await fetchLatestNotice())
    );
  }

  function showStartResult(hasStarted: boolean): void {
    openMyDay();
    if (!hasStarted) {
      showErrorToast(t('sharing.startRefused'));
    }
  }

  /** Android reports "Ask every time" and a dismissed prompt as a denial, so the prompt is tried again. */
  async function isLocationDenied(session: SharingSession): Promise<boolean> {
    if (permissions?.location !== 'denied') {
      return false;
    }
    // No prompt may precede the disclosure.
    return acceptance === null || !(await session.requestPermissions());
  }

  async function requestStart(session: SharingSession): Promise<void> {
    if (await isLocationDenied(session)) {
      showStartResult(false);
    } else if (await isDisclosureDue()) {
      navigation.navigate('Disclosure');
    } else {
      showStartResult(await session.startShift());
    }
  }

  async function acceptAndStart(session: SharingSession): Promise<void> {
    await session.acceptDisclosure(notice?.version ?? null);
    showStartResult(await session.startShift());
  }

  async function runStep(
    step: (session: SharingSession) => Promise<void>,
  ): Promise<void> {
    // The refusal of an earlier attempt can still be on screen.
    hideToast();
    setIsStarting(true);
    try {
      await step(sharing.getSession());
    } catch (error) {
      services.crashReporter.recordError(error);
      showErrorToast(t('errors.unknown'));
    } finally {
      setIsStarting(false);
    }
  }

  return {
    notice,
    hasNoticeChanged: isChangedNotice(notice),
    isStarting,
    requestStart: () => runStep(requestStart),
    acceptAndStart: () => runStep(acceptAndStart),
  };
}

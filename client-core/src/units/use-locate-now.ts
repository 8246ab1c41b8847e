import { useTranslation } from 'react-i18next';
import { getFailureMessage } from '../api/failure-message';
import { useRequestPositionMutation, type Unit } from '../api/generated-api';
import { SECOND_MS } from '../format/durations';
import { useServerTimeMs } from '../hooks/use-server-time';

/** `4:05` */
function formatCountdown(remainingS: number): string {
  return `${Math.floor(remainingS / 60)}:${String(remainingS % 60).padStart(2, '0')}`;
}

function getRemainingS(unit: Unit | undefined, nowMs: number): number {
  const nextRequestAt = unit?.nextPositionRequestAt;
  return nextRequestAt
    ? Math.max(0, Math.ceil((Date.parse(nextRequestAt) - nowMs) / SECOND_MS))
    : 0;
}

/** Asks the network for a basic phone's position. Re-renders every second for the countdown. */
export function useLocateNow(unit: Unit) {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs(SECOND_MS);
  const [requestPosition, request] = useRequestPositionMutation();
  const ownRequest = request.originalArgs === unit.id ? request : undefined;
  // The response starts the countdown before the update of `unit` arrives.
  const remainingS = Math.max(
    getRemainingS(unit, nowMs),
    getRemainingS(ownRequest?.data, nowMs),
  );
  const isCountingDown = remainingS > 0;

  function getHint(): string {
    if (unit.consentState === 'pending' || unit.consentState === 'withdrawn') {
      return t(`units.locate.consentHint.${unit.consentState}`);
    }
    const isAwaitingFix =
      isCountingDown && ownRequest?.data?.lastFixId === unit.lastFixId;
    return t(
      isAwaitingFix ? 'units.locate.awaitingHint' : 'units.locate.limitHint',
    );
  }

  return {
    locateNow: () => void requestPosition(unit.id),
    canLocate: unit.consentState === 'granted' && !isCountingDown,
    isRequesting: ownRequest?.isLoading ?? false,
    /** "Locate now" or "Locate again in 4:05" */
    label: isCountingDown
      ? t('units.locate.countdown', { time: formatCountdown(remainingS) })
      : t('units.locate.action'),
    hint: getHint(),
    errorMessage:
      ownRequest?.error && !isCountingDown
        ? getFailureMessage(t, ownRequest.error)
        : null,
  };
}

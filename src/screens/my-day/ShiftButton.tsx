import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/overlays/ConfirmationSheet';
import { useRuntime } from '../../hooks/use-runtime';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { CenterTabButton } from '../../navigation/tab-bar/CenterTabButton';
import { useShiftStart } from './use-shift-start';

export function ShiftButton() {
  const { t } = useTranslation();
  const { sharing } = useRuntime();
  const { isStarting, requestStart } = useShiftStart();
  const { state, shifts } = useSharingSnapshot();
  const openShiftId = state === 'offShift' ? undefined : shifts.at(-1)?.id;
  // An id rather than a flag, so that the sheet closes when the shift ends by other means.
  const [stoppingShiftId, setStoppingShiftId] = useState<string | null>(null);

  return (
    <>
      {openShiftId ? (
        <CenterTabButton
          icon={Square}
          isIconFilled
          variant="inverse"
          label={t('navigation.stopShift')}
          onPress={() => setStoppingShiftId(openShiftId)}
        />
      ) : (
        <CenterTabButton
          icon={Play}
          isIconFilled
          label={t('navigation.startShift')}
          isLoading={isStarting}
          onPress={requestStart}
        />
      )}
      <ConfirmationSheet
        isOpen={stoppingShiftId === openShiftId}
        title={t('sharing.stopSheet.title')}
        description={t('sharing.stopSheet.description')}
        confirmLabel={t('sharing.stopSheet.confirm')}
        cancelLabel={t('sharing.stopSheet.cancel')}
        confirmVariant="inverse"
        onConfirm={() => sharing.getSession().endShift()}
        onClose={() => setStoppingShiftId(null)}
      />
    </>
  );
}

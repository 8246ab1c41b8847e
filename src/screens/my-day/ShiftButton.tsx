import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/display/Text';
import { Sheet } from '../../components/overlays/Sheet';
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
  const closeSheet = () => setStoppingShiftId(null);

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
      <Sheet
        isOpen={stoppingShiftId === openShiftId}
        title={t('sharing.stopSheet.title')}
        onClose={closeSheet}
      >
        <Text color="textSecondary">{t('sharing.stopSheet.description')}</Text>
        <Button
          label={t('sharing.stopSheet.confirm')}
          variant="inverse"
          onPress={() => sharing.getSession().endShift()}
        />
        <Button
          label={t('sharing.stopSheet.cancel')}
          variant="neutral"
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}

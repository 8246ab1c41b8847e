import type { Unit } from '@crewlight/client-core/api/generated-api';
import { useLocateNow } from '@crewlight/client-core/units/use-locate-now';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/display/Card';
import { Text } from '../../components/display/Text';
import { ErrorLine } from '../../components/feedback/ErrorLine';

export function LocateNowCard({ unit }: { unit: Unit }) {
  const { locateNow, canLocate, isRequesting, label, hint, errorMessage } =
    useLocateNow(unit);
  return (
    <Card>
      <Button
        label={label}
        icon={
          canLocate || unit.consentState !== 'granted' ? LocateFixed : Timer
        }
        variant={canLocate ? 'primary' : 'inverse'}
        isDisabled={!canLocate}
        isLoading={isRequesting}
        onPress={locateNow}
      />
      <ErrorLine message={errorMessage} />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        aria-live="polite"
      >
        {hint}
      </Text>
    </Card>
  );
}

import type { Unit } from '@crewlight/client-core/api/generated-api';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useLocateNow } from '@crewlight/client-core/units/use-locate-now';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/display/Card';
import { IconCircle } from '../../components/display/IconCircle';
import { Text } from '../../components/display/Text';
import { ErrorLine } from '../../components/feedback/ErrorLine';

/** The Locate now button, or a card with the countdown or the missing consent that prevents it. */
export function LocateNowCard({ unit }: { unit: Unit }) {
  const { t } = useTranslation();
  const { locateNow, canLocate, isRequesting, label, hint, errorMessage } =
    useLocateNow(unit);

  if (canLocate) {
    return (
      <View style={styles.action}>
        <Button
          label={label}
          icon={LocateFixed}
          isLoading={isRequesting}
          onPress={locateNow}
        />
        <ErrorLine message={errorMessage} />
        <Text variant="caption" color="textSecondary" align="center">
          {hint}
        </Text>
      </View>
    );
  }

  const hasConsent = unit.consentState === 'granted';
  return (
    <Card style={styles.card}>
      <IconCircle
        icon={hasConsent ? Timer : LocateOff}
        tone={hasConsent ? 'accent' : 'warning'}
      />
      <View style={styles.texts}>
        <Text isStrong>
          {hasConsent ? label : t('units.locate.unavailable')}
        </Text>
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {hint}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1 },
});

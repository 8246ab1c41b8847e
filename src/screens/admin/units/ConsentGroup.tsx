import {
  useRequestConsentMutation,
  type Unit,
} from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/display/Row';
import { RowGroup } from '../../../components/display/RowGroup';
import { useToast } from '../../../components/overlays/toast-context';
import { useAsyncAction } from '../../../hooks/use-async-action';

const CONSENT_ICONS = {
  pending: Hourglass,
  granted: ShieldCheck,
  withdrawn: ShieldX,
};

/** Renders nothing unless `unit` is a basic phone. */
export function ConsentGroup({ unit }: { unit: Unit }) {
  const { id, consentState, consentRequestedAt } = unit;
  const { t } = useTranslation();
  const { formatInlineDayAndTime } = useFormatters();
  const { showToast } = useToast();
  const [requestConsent] = useRequestConsentMutation();
  const [resendRequest, isResending] = useAsyncAction(async () => {
    await requestConsent(id).unwrap();
    showToast(t('admin.units.consent.resent'));
  });

  if (consentState === null) {
    return null;
  }
  return (
    <RowGroup title={t('admin.units.consent.title')}>
      <Row
        icon={CONSENT_ICONS[consentState]}
        title={
          consentState === 'granted'
            ? t('admin.units.consent.granted')
            : t(`units.consent.${consentState}`)
        }
      />
      {consentState !== 'granted' && (
        <Row
          icon={Send}
          title={t('admin.units.consent.resend')}
          subtitle={
            consentRequestedAt
              ? t('admin.units.consent.askedAt', {
                  time: formatInlineDayAndTime(consentRequestedAt),
                })
              : t('admin.units.consent.notSent')
          }
          hasChevron={false}
          isLoading={isResending}
          onPress={resendRequest}
        />
      )}
    </RowGroup>
  );
}

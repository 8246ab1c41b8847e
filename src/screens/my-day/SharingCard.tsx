import { useGetOwnVehicleQuery } from '@crewlight/client-core/api/generated-api';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { useSession } from '@crewlight/client-core/session/session-context';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import Van from 'lucide-react-native/icons/van';
import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/display/Card';
import { CrewlightMark } from '../../components/display/CrewlightMark';
import { Divider } from '../../components/display/Divider';
import { Text } from '../../components/display/Text';
import { Switch } from '../../components/inputs/Switch';
import { useIosAnnouncement } from '../../hooks/use-ios-announcement';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { useIsShortWindow } from '../../hooks/use-is-short-window';
import { useRuntime } from '../../hooks/use-runtime';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { isSharingRequested } from '../../services/sharing/sharing-state';
import { createThemedStyles } from '../../themes/theme';
import { CardFootnote } from './CardFootnote';
import { OtherPhoneSection } from './OtherPhoneSection';
import type { SharingLimit } from './sharing-issues';
import { ShiftTimer } from './ShiftTimer';
import { UploadFootnote } from './UploadFootnote';
import { useOtherPhoneShift } from './use-other-phone-shift';
import { useShiftStart } from './use-shift-start';
import { LimitSection } from './WarningSection';

interface SharingCardProps {
  limit: SharingLimit | undefined;
  nowMs: number;
}

/** States whether location is shared at this moment. The mark is lit only when it is. */
export function SharingCard({ limit, nowMs }: SharingCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { company } = useSession();
  const { sharing } = useRuntime();
  const { state, signalState, shifts } = useSharingSnapshot();
  const isCompact = useIsShortWindow();
  const isNarrow = useIsNarrowWindow();
  const { requestStart } = useShiftStart();
  const otherPhoneShift = useOtherPhoneShift();
  const vehicleName = useGetOwnVehicleQuery().data?.assignment?.vehicleName;

  const shift = shifts.at(-1);
  const endedAt = shift?.endedAt;
  const isSharing = state === 'sharing';

  function getStatus() {
    if (otherPhoneShift) {
      return 'otherPhone';
    }
    if (endedAt && moment.tz(endedAt, company.timeZone).isSame(nowMs, 'day')) {
      return 'ended';
    }
    return isSharing && signalState !== 'receiving' ? 'searching' : state;
  }

  async function handleSwitchChange(shouldShare: boolean) {
    if (state === 'offShift') {
      await requestStart();
    } else {
      sharing.getSession().setPaused(!shouldShare);
    }
  }

  const status = getStatus();
  const title = t(`sharing.status.${status}.title`);
  useIosAnnouncement(title);
  const description = (
    <Text variant="label" color="textSecondary">
      {t(`sharing.status.${status}.description`, {
        time: formatTime(endedAt ?? nowMs),
      })}
    </Text>
  );

  return (
    <Card isCompact={isCompact}>
      <View>
        <View style={styles.statusRow}>
          <View style={[styles.mark, isSharing && styles.litMark]}>
            <CrewlightMark
              size={32}
              isLit={isSharing}
              color={isSharing ? 'onAccent' : 'textSecondary'}
            />
          </View>
          <View aria-live="polite" style={styles.texts}>
            <Text role="heading" isStrong>
              {title}
            </Text>
            {!isNarrow && description}
          </View>
          <Switch
            label={t('sharing.switchLabel')}
            value={isSharingRequested(state)}
            onValueChange={handleSwitchChange}
          />
        </View>
        {isNarrow && description}
      </View>
      {shift && state !== 'offShift' && <ShiftTimer shift={shift} />}
      {limit && <LimitSection limit={limit} />}
      {otherPhoneShift && <OtherPhoneSection shift={otherPhoneShift} />}
      {(shift || vehicleName) && (
        <>
          {!limit && !otherPhoneShift && !isCompact && <Divider />}
          <View style={styles.footnotes}>
            {shift && <UploadFootnote nowMs={nowMs} />}
            {vehicleName ? (
              <CardFootnote
                icon={Van}
                text={t('sharing.vehicleNotice', { vehicleName })}
              />
            ) : null}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  litMark: { backgroundColor: colors.accent },
  texts: { flex: 1 },
  footnotes: { gap: spacing.xs },
}));

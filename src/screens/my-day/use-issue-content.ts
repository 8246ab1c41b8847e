import type { LucideIcon } from 'lucide-react-native';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/toast-context';
import { useRuntime } from '../../hooks/use-runtime';
import type { SettingsPage } from '../../services/sharing/sharing-services';
import type { SharingIssue } from './sharing-issues';

const ICONS: Record<SharingIssue, LucideIcon> = {
  locationServicesOff: MapPinOff,
  locationDenied: MapPinOff,
  locationWithdrawn: MapPinOff,
  foregroundOnly: Smartphone,
  noticeHidden: BellOff,
  approximate: CircleDashed,
  noSignal: Satellite,
  interrupted: RouteOff,
  droppedFixes: CloudAlert,
  longShift: ClockAlert,
  alertsOff: BellOff,
  batteryOptimized: BatteryWarning,
  timeLimit: CircleStop,
  endedByServer: CircleStop,
  clockChanged: ClockAlert,
};

const SETTINGS_PAGES: Partial<Record<SharingIssue, SettingsPage>> = {
  locationServicesOff: 'locationServices',
  locationDenied: 'application',
  locationWithdrawn: 'application',
  foregroundOnly: 'application',
  approximate: 'application',
  noticeHidden: 'notifications',
  alertsOff: 'notifications',
  batteryOptimized: 'batteryOptimization',
};

export interface IssueContent {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function useIssueContent(
  issue: SharingIssue,
  settingsLabel: string,
): IssueContent {
  const { t } = useTranslation();
  const { services, sharing } = useRuntime();
  const { showErrorToast } = useToast();

  function openSettings(page: SettingsPage) {
    services.permissions
      .openSettings(page)
      .catch(() => showErrorToast(t('sharing.settingsUnavailable')));
  }

  function getAction(): IssueContent['action'] {
    const page = SETTINGS_PAGES[issue];
    if (page) {
      return {
        label: settingsLabel,
        onPress: () => openSettings(page),
      };
    }
    const label = t('sharing.dismiss');
    switch (issue) {
      case 'interrupted':
        return {
          label,
          onPress: () => sharing.getSession().dismissInterruption(),
        };
      case 'droppedFixes':
        return {
          label,
          onPress: () => sharing.getSession().dismissDroppedFixes(),
        };
      default:
        return undefined;
    }
  }

  return {
    icon: ICONS[issue],
    title: t(`sharing.issues.${issue}.title`),
    message: t(`sharing.issues.${issue}.description`),
    action: getAction(),
  };
}

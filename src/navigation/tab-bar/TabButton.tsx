import { spacing } from '@crewlight/client-core/theme/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { CountBadge } from '../../components/display/CountBadge';
import { Icon } from '../../components/display/Icon';
import type { TabParams } from '../route-params';
import { TAB_HEIGHT } from './tab-bar-metrics';
import { TabLabel } from './TabLabel';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Map: MapIcon,
  Units: Users,
  Tasks: ClipboardList,
  Chats: MessageCircle,
  MyDay: Sun,
  MyHistory: History,
  SettingsTab: Settings,
};

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabButton({
  name,
  isSelected,
  unreadCount,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`navigation.tab.${name}`);
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={
        unreadCount > 0
          ? t('navigation.tabWithUnread', { label, count: unreadCount })
          : label
      }
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      hasRipple={false}
      style={styles.tab}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} size={24} color={color} />
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <TabLabel color={color} isStrong={isSelected}>
        {label}
      </TabLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -8,
    left: 14,
    width: 44,
    alignItems: 'flex-start',
  },
});

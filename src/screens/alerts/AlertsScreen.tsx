import {
  ALERT_FILTERS,
  type AlertFilter,
} from '@crewlight/client-core/alerts/alert-pages-api';
import { useAlertInbox } from '@crewlight/client-core/alerts/use-alert-inbox';
import { useUnreadAlertCount } from '@crewlight/client-core/alerts/use-unread-alert-count';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAsyncAction } from '../../hooks/use-async-action';
import { AlertList } from './AlertList';

export function AlertsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<AlertFilter>('all');
  const inbox = useAlertInbox(filter);
  const unreadCount = useUnreadAlertCount();
  const [markAllRead] = useAsyncAction(inbox.markAllRead);

  return (
    <Screen>
      <ScreenHeader
        title={t('alerts.title')}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            label={t('alerts.settings.title')}
            onPress={() => navigation.navigate('AlertSettings')}
          />
        }
      />
      <View style={styles.toolbar}>
        {ALERT_FILTERS.map(name => (
          <Chip
            key={name}
            label={t(`alerts.filter.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
        {unreadCount > 0 && (
          <Button
            label={t('alerts.markAllRead')}
            variant="text"
            size="small"
            onPress={() => void markAllRead()}
            style={styles.markAllButton}
          />
        )}
      </View>
      <QueryContent query={inbox.query}>
        {() => <AlertList key={filter} inbox={inbox} filter={filter} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  markAllButton: { marginLeft: 'auto' },
});

import {
  ALERT_FILTERS,
  type AlertFilter,
} from '@crewlight/client-core/alerts/alert-pages-api';
import { useAlertInbox } from '@crewlight/client-core/alerts/use-alert-inbox';
import { useUnreadAlertCount } from '@crewlight/client-core/alerts/use-unread-alert-count';
import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { FilterChips } from '../../components/inputs/FilterChips';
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
          <>
            {unreadCount > 0 && (
              <IconButton
                icon={CheckCheck}
                label={t('alerts.markAllRead')}
                color="accentText"
                onPress={markAllRead}
              />
            )}
            <IconButton
              icon={SlidersHorizontal}
              label={t('alerts.settings.title')}
              onPress={() => navigation.navigate('AlertSettings')}
            />
          </>
        }
      />
      <FilterChips
        values={ALERT_FILTERS}
        selectedValue={filter}
        getLabel={name => t(`alerts.filter.${name}`)}
        onSelect={setFilter}
      />
      <QueryContent query={inbox.query}>
        {() => <AlertList key={filter} inbox={inbox} filter={filter} />}
      </QueryContent>
    </Screen>
  );
}

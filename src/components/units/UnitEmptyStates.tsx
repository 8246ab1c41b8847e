import { useSession } from '@crewlight/client-core/session/session-context';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';

export function NoUnitsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSession().user.role === 'admin';
  const addAction = {
    label: t('common.add'),
    icon: Plus,
    onPress: () => navigation.navigate('AddUnit'),
  };
  return (
    <EmptyState
      icon={Users}
      tone="accent"
      title={t('units.empty.title')}
      description={t(
        isAdmin ? 'units.empty.adminHint' : 'units.empty.managerHint',
      )}
      action={isAdmin ? addAction : undefined}
    />
  );
}

export function NoMatchesState({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('units.noMatches.title')}
      description={t('units.noMatches.description')}
      action={{
        label: t('units.noMatches.clear'),
        variant: 'neutral',
        onPress: onClear,
      }}
    />
  );
}

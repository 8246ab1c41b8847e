import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';

/** The empty state of a searchable list of people. */
export function NoMatches({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const query = searchText.trim();
  return query === '' ? (
    <EmptyState
      icon={Users}
      title={t('chat.noContacts')}
      description={t('chat.noContactsHint')}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('chat.noMatches', { query })}
      description={t('chat.noMatchesHint')}
    />
  );
}

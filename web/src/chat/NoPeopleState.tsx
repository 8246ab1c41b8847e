import { SearchX, UsersRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';

/** The empty state of a searchable list of people. */
export function NoPeopleState({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const query = searchText.trim();
  return query === '' ? (
    <EmptyState
      icon={UsersRound}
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

import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('admin.noMatches.title')}
      description={t('admin.noMatches.description')}
    />
  );
}

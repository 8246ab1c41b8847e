import {
  AUDIT_CATEGORIES,
  useListAuditPagesInfiniteQuery,
  type AuditCategory,
} from '@crewlight/client-core/privacy/audit-pages-api';
import { describeAuditEvent } from '@crewlight/client-core/privacy/audit-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { FilterChips } from '../../components/inputs/FilterChips';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { AuditEventList } from '../privacy/AuditEventList';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] =
    useState<AuditCategory>('all');
  const query = useListAuditPagesInfiniteQuery(selectedCategory, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen>
      <ScreenHeader title={t('admin.audit.title')} />
      <FilterChips
        values={AUDIT_CATEGORIES}
        selectedValue={selectedCategory}
        getLabel={category => t(`admin.audit.category.${category}`)}
        onSelect={setSelectedCategory}
      />
      <QueryContent
        key={selectedCategory}
        query={{ ...query, data: query.currentData }}
      >
        {({ pages }) => (
          <AuditEventList
            pages={pages}
            query={query}
            emptyState={
              <EmptyState
                icon={ScrollText}
                title={t('admin.audit.empty.title')}
                description={t('admin.audit.empty.description')}
              />
            }
            renderDescription={event => (
              <Text variant="label">{describeAuditEvent(t, event)}</Text>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

import {
  AUDIT_CATEGORIES,
  useListAuditPagesInfiniteQuery,
} from '@crewlight/client-core/privacy/audit-pages-api';
import { describeAuditEvent } from '@crewlight/client-core/privacy/audit-text';
import { SegmentedControl, Spoiler } from '@mantine/core';
import { ScrollText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { useUrlParams } from '../hooks/use-url-params';
import { AuditEventTable } from '../privacy/AuditEventTable';

/** Two lines. The event of one report or import can name hundreds of units. */
const COLLAPSED_EVENT_HEIGHT = 42;

export function AuditLogPage() {
  const { t } = useTranslation();
  const [params, updateParams] = useUrlParams();
  const category =
    AUDIT_CATEGORIES.find(name => name === params.get('category')) ?? 'all';
  const query = useListAuditPagesInfiniteQuery(category, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <>
      <SegmentedControl
        w="fit-content"
        aria-label={t('admin.filter')}
        data={AUDIT_CATEGORIES.map(value => ({
          value,
          label: t(`admin.audit.category.${value}`),
        }))}
        value={category}
        onChange={value => updateParams({ category: value })}
      />
      <AuditEventTable
        label={t('admin.audit.title')}
        query={query}
        renderEvent={event => (
          <Spoiler
            maxHeight={COLLAPSED_EVENT_HEIGHT}
            showLabel={t('common.showMore')}
            hideLabel={t('common.showLess')}
            styles={{ control: { font: 'inherit' } }}
          >
            {describeAuditEvent(t, event)}
          </Spoiler>
        )}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('admin.audit.empty.title')}
            description={t('admin.audit.empty.description')}
          />
        }
      />
    </>
  );
}

import {
  AUDIT_CATEGORIES,
  useListAuditPagesInfiniteQuery,
  type AuditCategory,
} from '@crewlight/client-core/privacy/audit-pages-api';
import { describeAuditEvent } from '@crewlight/client-core/privacy/audit-text';
import { spacing } from '@crewlight/client-core/theme/tokens';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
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
      <View style={styles.categories}>
        {AUDIT_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`admin.audit.category.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </View>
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

const styles = StyleSheet.create({
  categories: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

import {
  formatRetention,
  getRetentionOptions,
} from '@crewlight/client-core/admin/retention-periods';
import { useRetentionChange } from '@crewlight/client-core/admin/use-retention-change';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { spacing } from '@crewlight/client-core/theme/tokens';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/display/Row';
import { StatTile } from '../../../components/display/StatTile';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useAsyncAction } from '../../../hooks/use-async-action';

export function RetentionRow({
  retentionDays,
}: {
  retentionDays: number | null;
}) {
  const { t } = useTranslation();
  const { formatInteger, formatShortDate } = useFormatters();
  const [isSelecting, setIsSelecting] = useState(false);
  const { proposal, selectRetention, confirmProposal, clearProposal } =
    useRetentionChange();
  const [handleSelect, isLoading] = useAsyncAction(selectRetention);
  const period = formatRetention(t, proposal?.retentionDays ?? null);
  const date = proposal ? formatShortDate(proposal.cutoffAt) : '';
  return (
    <>
      <Row
        icon={CalendarClock}
        title={t('admin.company.retention.title')}
        value={formatRetention(t, retentionDays)}
        isLoading={isLoading}
        onPress={() => setIsSelecting(true)}
      />
      <OptionSheet
        isOpen={isSelecting}
        title={t('admin.company.retention.title')}
        subtitle={t('admin.company.retention.description')}
        options={getRetentionOptions(t, retentionDays)}
        value={retentionDays}
        onSelect={handleSelect}
        onClose={() => setIsSelecting(false)}
      />
      <ConfirmationSheet
        isOpen={proposal !== null}
        title={t('admin.company.retention.confirmTitle', { period })}
        description={t('admin.company.retention.confirmDescription', {
          period,
          date,
        })}
        confirmLabel={t('admin.company.retention.confirm')}
        isDestructive
        onConfirm={confirmProposal}
        onClose={clearProposal}
      >
        {proposal && (
          <View style={styles.totals}>
            <StatTile
              isRaised
              label={t('admin.company.retention.fixCount')}
              value={formatInteger(proposal.fixCount)}
            />
            <StatTile
              isRaised
              label={t('admin.company.retention.shiftCount')}
              value={formatInteger(proposal.shiftCount)}
            />
          </View>
        )}
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', gap: spacing.sm },
});

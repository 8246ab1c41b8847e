import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Divider } from '../../components/display/Divider';
import { IconCircle } from '../../components/display/IconCircle';
import { Text } from '../../components/display/Text';
import type { SharingLimit } from './sharing-issues';
import { useIssueContent, type IssueContent } from './use-issue-content';

interface WarningSectionProps extends IssueContent {
  isActionPending?: boolean;
}

/** A part of the sharing card that states a problem and offers its remedy. */
export function WarningSection({
  icon,
  title,
  message,
  action,
  isActionPending,
}: WarningSectionProps) {
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <IconCircle icon={icon} tone="warning" />
        <View aria-live="polite" style={styles.texts}>
          <Text color="warning" isStrong>
            {title}
          </Text>
          <Text variant="label" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          {...action}
          variant="inverse"
          size="small"
          isLoading={isActionPending}
        />
      )}
    </>
  );
}

export function LimitSection({ limit }: { limit: SharingLimit }) {
  const { t } = useTranslation();
  const content = useIssueContent(limit, t('sharing.openSettings'));
  return <WarningSection {...content} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});

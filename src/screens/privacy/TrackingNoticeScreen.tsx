import { useGetTrackingNoticeQuery } from '@crewlight/client-core/api/generated-api';
import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/display/Card';
import { CrewlightMark } from '../../components/display/CrewlightMark';
import { Text } from '../../components/display/Text';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';

export function TrackingNoticeScreen() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const query = useGetTrackingNoticeQuery();
  return (
    <Screen>
      <ScreenHeader title={t('privacy.notice.title')} />
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {({ text, version, isAcknowledged }) => (
          <ScrollContent contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <CrewlightMark size={56} />
              <View style={styles.headingTexts}>
                <Text isStrong>
                  {t('privacy.notice.heading', { company: company.name })}
                </Text>
                <Text variant="label" color="textSecondary">
                  {t('privacy.notice.version', { version })}
                </Text>
              </View>
            </View>
            {user.role === 'employee' &&
              (isAcknowledged ? (
                <Notice
                  icon={CircleCheck}
                  tone="accent"
                  message={t('privacy.notice.accepted')}
                />
              ) : (
                <Notice icon={Info} message={t('privacy.notice.notAccepted')} />
              ))}
            <Card>
              <Text selectable style={styles.noticeText}>
                {text ?? t('privacy.notice.standardText')}
              </Text>
            </Card>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingTexts: { flex: 1 },
  noticeText: { lineHeight: 24 },
});

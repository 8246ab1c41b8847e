import { useSession } from '@crewlight/client-core/session/session-context';
import { spacing } from '@crewlight/client-core/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/display/Card';
import { CrewlightMark } from '../../components/display/CrewlightMark';
import { IconCircle } from '../../components/display/IconCircle';
import { Text } from '../../components/display/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useSharingSnapshot } from '../../hooks/use-sharing-snapshot';
import { useShiftStart } from './use-shift-start';

const TOPICS = [
  { name: 'what', icon: MapPin },
  { name: 'when', icon: Play },
  { name: 'visibility', icon: Eye },
] as const;

/** Precedes the system's prompts, and the first shift after each change of the tracking notice. */
export function DisclosureScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useSession().company.name;
  const { permissions } = useSharingSnapshot();
  const { notice, hasNoticeChanged, isStarting, acceptAndStart } =
    useShiftStart();
  // Accepting resets hasNoticeChanged while the screen is still visible.
  const [isNoticeUpdate] = useState(hasNoticeChanged);

  const noticeCard = (
    <Card style={styles.notice}>
      <Text variant="label" isStrong>
        {t('sharing.disclosure.companyNotice', { company })}
      </Text>
      <Text variant="label" color="textSecondary">
        {notice?.text ?? t('privacy.notice.standardText')}
      </Text>
    </Card>
  );

  return (
    <Screen>
      <ScrollContent>
        <View style={styles.heading}>
          <CrewlightMark size={64} />
          <Text role="heading" variant="display">
            {t(
              isNoticeUpdate
                ? 'sharing.disclosure.changedTitle'
                : 'sharing.disclosure.title',
            )}
          </Text>
        </View>
        {isNoticeUpdate && noticeCard}
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <IconCircle icon={icon} tone="accent" />
            <View style={styles.topicTexts}>
              <Text isStrong>{t(`sharing.disclosure.${name}.title`)}</Text>
              <Text variant="label" color="textSecondary">
                {t(`sharing.disclosure.${name}.description`, { company })}
              </Text>
            </View>
          </View>
        ))}
        {!isNoticeUpdate && noticeCard}
      </ScrollContent>
      <ScreenFooter style={styles.footer}>
        {permissions?.location === 'undetermined' && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('sharing.disclosure.promptHint')}
          </Text>
        )}
        <Button
          label={t('sharing.disclosure.accept')}
          isLoading={isStarting}
          onPress={acceptAndStart}
        />
        <Button
          label={t('sharing.disclosure.decline')}
          variant="text"
          size="small"
          isDisabled={isStarting}
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingTop: spacing.lg },
  topic: { flexDirection: 'row', gap: spacing.lg },
  topicTexts: { flex: 1, gap: 2 },
  notice: { gap: spacing.xs },
  footer: { gap: spacing.sm },
});

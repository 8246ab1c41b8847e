import { useInvitationMessage } from '@crewlight/client-core/admin/use-invitation-message';
import { useFormatters } from '@crewlight/client-core/format/formatters';
import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconCircle } from '../../../components/display/IconCircle';
import { Row } from '../../../components/display/Row';
import { RowGroup } from '../../../components/display/RowGroup';
import { Text } from '../../../components/display/Text';
import { Screen } from '../../../components/layout/Screen';
import { ScreenFooter } from '../../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../hooks/use-runtime';
import type { StackScreenProps } from '../../../navigation/navigators';
import { createThemedStyles } from '../../../themes/theme';

/** Shows the code of an invitation or a password reset. The server cannot return it again. */
export function InvitationCodeScreen({
  navigation,
  route,
}: StackScreenProps<'InvitationCode'>) {
  const { user, activationCode, expiresAt } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useFormatters();
  const { externalApps } = useServices();
  const message = useInvitationMessage(route.params);
  const [shareCode] = useAsyncAction(() => externalApps.shareText(message));
  return (
    <Screen>
      <ScreenHeader title={t('admin.code.title')} />
      <ScrollContent>
        <View style={styles.introduction}>
          <IconCircle icon={Ticket} tone="accent" size={64} />
          <Text variant="title" align="center">
            {t('admin.code.heading', { name: user.displayName })}
          </Text>
          <Text variant="label" color="textSecondary" align="center">
            {t('admin.code.instructions')}
          </Text>
        </View>
        <View style={styles.codeBox}>
          <Text selectable variant="display" color="accentText" align="center">
            {activationCode}
          </Text>
          <Text variant="caption" align="center">
            {t('admin.code.warning')}
          </Text>
        </View>
        <RowGroup>
          <Row icon={AtSign} title={t('auth.login')} subtitle={user.login} />
          <Row
            icon={Clock}
            title={t('admin.code.validUntil')}
            subtitle={formatDayAndTime(expiresAt)}
          />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter style={styles.footer}>
        <Button
          label={t('admin.code.share')}
          icon={Share}
          onPress={shareCode}
        />
        <Button
          label={t('common.done')}
          variant="text"
          onPress={() => navigation.goBack()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  introduction: { alignItems: 'center', gap: spacing.sm },
  codeBox: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.accentSubtle,
  },
  footer: { gap: spacing.xs },
}));

import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { Button } from '@mantine/core';
import { LockKeyhole, LogOut, UserRound } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '../auth/SignOutDialog';
import { useSignOut } from '../auth/use-sign-out';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { useUrlDialog } from '../hooks/use-url-dialog';
import { AppearanceSection } from './AppearanceSection';
import { PasswordDialog } from './PasswordDialog';
import { RememberMeRow } from './RememberMeRow';

export function GeneralPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { dialogName, openDialog, closeDialog } = useUrlDialog<'password'>();
  const signOut = useSignOut();
  return (
    <>
      <SettingsSection title={t('settings.account')}>
        <SettingsRow
          icon={UserRound}
          title={user.displayName}
          description={joinDetails(user.login, t(`common.role.${user.role}`))}
        >
          <Button
            variant="default"
            leftSection={<LogOut size={16} />}
            onClick={signOut.requestSignOut}
          >
            {t('settings.signOut.action')}
          </Button>
        </SettingsRow>
        <RememberMeRow />
        <SettingsRow
          icon={LockKeyhole}
          title={t('auth.password')}
          description={t('settings.passwordHint')}
        >
          <Button variant="default" onClick={() => openDialog('password')}>
            {t('auth.passwordChange.title')}
          </Button>
        </SettingsRow>
      </SettingsSection>
      <AppearanceSection />
      {dialogName === 'password' && <PasswordDialog onClose={closeDialog} />}
      {signOut.isDialogOpen && <SignOutDialog onClose={signOut.closeDialog} />}
    </>
  );
}

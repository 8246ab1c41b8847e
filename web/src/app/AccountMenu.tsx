import { joinDetails } from '@crewlight/client-core/format/text';
import { useSession } from '@crewlight/client-core/session/session-context';
import { preferencesChanged } from '@crewlight/client-core/settings/preferences-slice';
import { ActionIcon, Box, Menu, Text } from '@mantine/core';
import { LogOut, Moon, Sun } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '../auth/SignOutDialog';
import { useSignOut } from '../auth/use-sign-out';
import { Avatar } from '../components/Avatar';
import { useConsoleDispatch } from '../store/hooks';
import { useColorScheme } from '../theme/use-color-scheme';

export function AccountMenu() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const dispatch = useConsoleDispatch();
  const signOut = useSignOut();
  const otherTheme = useColorScheme() === 'dark' ? 'light' : 'dark';
  const ThemeIcon = otherTheme === 'dark' ? Moon : Sun;

  return (
    <Menu position="right-end" width={260} offset={12}>
      <Menu.Target>
        <ActionIcon
          size={36}
          mt="xs"
          aria-label={t('webConsole.account.label', { name: user.displayName })}
        >
          <Avatar name={user.displayName} size={36} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        <Box px="md" py="sm">
          <Text size="sm" fw={600} truncate>
            {user.displayName}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {joinDetails(t(`common.role.${user.role}`), company.name)}
          </Text>
        </Box>
        <Menu.Divider />
        <Menu.Item
          leftSection={<ThemeIcon size={16} />}
          onClick={() => dispatch(preferencesChanged({ theme: otherTheme }))}
        >
          {t(`webConsole.account.switchTheme.${otherTheme}`)}
        </Menu.Item>
        <Menu.Item
          leftSection={<LogOut size={16} />}
          onClick={signOut.requestSignOut}
        >
          {t('settings.signOut.action')}
        </Menu.Item>
      </Menu.Dropdown>
      {signOut.isDialogOpen && <SignOutDialog onClose={signOut.closeDialog} />}
    </Menu>
  );
}

import { useSession } from '@crewlight/client-core/session/session-context';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/display/Row';
import { RowGroup } from '../../components/display/RowGroup';
import { Switch } from '../../components/inputs/Switch';
import { useRuntime } from '../../hooks/use-runtime';
import { selectIsRememberEnabled } from '../../redux/session-slice';
import { useAppSelector } from '../../redux/store';

export function AccountGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { sessionService } = useRuntime();
  const isRememberEnabled = useAppSelector(selectIsRememberEnabled);
  return (
    <RowGroup title={t('settings.account')}>
      <Row icon={User} title={t('auth.login')} subtitle={user.login} />
      <Row
        icon={KeyRound}
        title={t('auth.rememberMe')}
        subtitle={t('settings.rememberMeHint')}
        trailing={
          <Switch
            label={t('auth.rememberMe')}
            value={isRememberEnabled}
            onValueChange={sessionService.setRememberEnabled}
          />
        }
      />
      <Row
        icon={LockKeyhole}
        title={t('auth.passwordChange.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </RowGroup>
  );
}

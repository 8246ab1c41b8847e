import { useRenameForm } from '@crewlight/client-core/admin/use-rename-form';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/inputs/FormTextField';
import { FormScreen } from '../../components/layout/FormScreen';
import type { StackScreenProps } from '../../navigation/navigators';

export function RenameScreen({
  navigation,
  route,
}: StackScreenProps<'Rename'>) {
  const { t } = useTranslation();
  const { form, rules, submit } = useRenameForm(route.params, () =>
    navigation.goBack(),
  );
  return (
    <FormScreen
      title={t('admin.rename')}
      control={form.control}
      submitLabel={t('common.save')}
      onSubmit={submit}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={rules.name}
        label={t('admin.name')}
        icon={Pencil}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </FormScreen>
  );
}

import { useDeviceForm } from '@crewlight/client-core/admin/use-device-form';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { FormOptionField } from '../../../components/inputs/FormOptionField';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useToast } from '../../../components/overlays/toast-context';
import type { StackScreenProps } from '../../../navigation/navigators';

export function AddDeviceScreen({
  navigation,
  route,
}: StackScreenProps<'AddDevice'>) {
  const { source } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { form, rules, identifierName, kindOptions, submit } = useDeviceForm(
    source,
    unit => {
      showToast(t('admin.units.added', { name: unit.name }));
      navigation.replace('ManageUnit', { unitId: unit.id });
    },
  );
  return (
    <FormScreen
      title={t(`admin.add.${source}.title`)}
      control={form.control}
      submitLabel={t(`admin.units.${source}.submit`)}
      onSubmit={submit}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={rules.name}
        label={t('admin.name')}
        icon={Tag}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(identifierName)}
      />
      <FormTextField
        control={form.control}
        name={identifierName}
        rules={rules.identifier}
        label={t(`admin.units.${source}.identifier`)}
        hint={t(`admin.units.${source}.identifierHint`)}
        icon={source === 'tracker' ? Hash : Phone}
        keyboardType={source === 'tracker' ? 'ascii-capable' : 'phone-pad'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormOptionField
        control={form.control}
        name="kind"
        label={t('admin.units.kind')}
        options={kindOptions}
      />
      <Notice icon={Info} message={t(`admin.units.${source}.disclosure`)} />
    </FormScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Groups skeletons into one element that screen readers announce as loading. */
export function LoadingRegion(props: Pick<ViewProps, 'style' | 'children'>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...props}
    />
  );
}

import type { ColorName } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../themes/theme';

export function Spinner({ color = 'textSecondary' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
}

import { spacing } from '@crewlight/client-core/theme/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from './Skeleton';

/** The placeholder of a screen with a heading above cards. */
export function CardSkeleton() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.content}
    >
      <Skeleton width="60%" height={24} />
      <Skeleton height={168} />
      <Skeleton height={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
});

import { spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet } from 'react-native';
import { LoadingRegion } from './LoadingRegion';
import { Skeleton } from './Skeleton';

/** The placeholder of a screen with a heading above cards. */
export function CardSkeleton() {
  return (
    <LoadingRegion style={styles.content}>
      <Skeleton width="60%" height={24} />
      <Skeleton height={168} />
      <Skeleton height={112} />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
});

import { spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet } from 'react-native';
import { LoadingRegion } from './LoadingRegion';
import { Skeleton } from './Skeleton';
import { TextCardSkeleton } from './TextCardSkeleton';

/** The placeholder of a screen with a heading above cards. */
export function CardSkeleton() {
  return (
    <LoadingRegion style={styles.content}>
      <Skeleton width="60%" height={24} />
      <TextCardSkeleton height={168} />
      <TextCardSkeleton height={112} lineCount={2} />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.lg },
});

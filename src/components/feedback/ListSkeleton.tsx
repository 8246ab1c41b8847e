import { radii, spacing } from '@crewlight/client-core/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { LoadingRegion } from './LoadingRegion';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <LoadingRegion>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.full} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '52%' : '40%'} height={14} />
            <Skeleton width={index % 2 === 0 ? '72%' : '84%'} height={10} />
          </View>
        </View>
      ))}
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});

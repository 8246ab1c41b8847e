import { StyleSheet } from 'react-native';
import { Card } from '../display/Card';
import { Skeleton } from './Skeleton';

const LINE_WIDTHS = ['78%', '64%', '36%'] as const;

interface TextCardSkeletonProps {
  height: number;
  /** The lines below the title, at most 3. */
  lineCount?: number;
}

/** The placeholder of one card with a title above lines of text. */
export function TextCardSkeleton({
  height,
  lineCount = LINE_WIDTHS.length,
}: TextCardSkeletonProps) {
  return (
    <Card style={[styles.card, { height }]}>
      <Skeleton width="52%" height={16} />
      {LINE_WIDTHS.slice(0, lineCount).map(width => (
        <Skeleton key={width} width={width} height={10} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-around' },
});

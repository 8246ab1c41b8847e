import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../themes/theme';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  /** The indicator shows until the returned promise settles. */
  onRefresh: () => unknown;
}

/** The `refreshControl` of a list. Background refetches do not show its indicator. */
export function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surfaceRaised}
      // On Android the scroll view passes itself and its style through these props.
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
    />
  );
}

import { api } from '@crewlight/client-core/api/generated-api';
import { useSharedDispatch } from '@crewlight/client-core/store/shared-store';
import { useEffect, useRef, useState } from 'react';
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
  const dispatch = useSharedDispatch();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      // RTK Query ignores a refetch while the query runs, and throws on one after an unmount.
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
      if (isMountedRef.current) {
        await onRefresh();
      }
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

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/use-runtime';

/** No provider reports failed tiles, so a map that has not loaded by then counts as failed. */
const MAP_LOAD_TIMEOUT_MS = 20_000;

export function useMapLoadState() {
  const { connectivity } = useServices();
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  // A map behind another screen draws nothing, so its timeout must not run.
  const isFocused = useIsFocused();
  const handleLoad = useCallback(() => setLoadState('loaded'), []);
  const handleFailure = useCallback(() => setLoadState('failed'), []);
  const retryLoad = useCallback(() => setLoadState('loading'), []);

  useEffect(() => {
    if (loadState !== 'loading' || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(handleFailure, MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadState, isFocused, handleFailure]);

  useEffect(() => {
    if (loadState !== 'failed') {
      return undefined;
    }
    return connectivity.addListener(isOnline => isOnline && retryLoad());
  }, [loadState, connectivity, retryLoad]);

  return {
    hasFailed: loadState === 'failed',
    handleLoad,
    handleFailure,
    retryLoad,
  };
}

import { createContext, useContext } from 'react';
import type { AppRuntime } from '../services/app-runtime';
import type { AppServices } from '../services/app-services';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

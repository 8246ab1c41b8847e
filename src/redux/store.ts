import { api } from '@crewlight/client-core/api/generated-api';
import type { ServerConnection } from '@crewlight/client-core/store/server-connection';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { AppServices } from '../services/app-services';
import type { ApiCache } from './api-cache-storage';
import { createRootReducer, type RootState } from './root-reducer';

export function createAppStore(
  services: AppServices,
  connection: ServerConnection,
  savedApiCache: ApiCache | null,
) {
  return configureStore({
    reducer: createRootReducer(services, savedApiCache),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: connection },
        // Both checks traverse every cached unit on each live update.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

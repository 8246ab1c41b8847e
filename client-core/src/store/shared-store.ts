import type {
  StateFromReducersMapObject,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { ServerConnection } from './server-connection';
import type { sharedReducers } from './shared-reducers';

export type SharedState = StateFromReducersMapObject<typeof sharedReducers>;

type SharedDispatch = ThunkDispatch<
  SharedState,
  ServerConnection,
  UnknownAction
>;

export type SharedThunk<Result> = ThunkAction<
  Result,
  SharedState,
  ServerConnection,
  UnknownAction
>;

export const useSharedDispatch = useDispatch.withTypes<SharedDispatch>();
export const useSharedSelector = useSelector.withTypes<SharedState>();

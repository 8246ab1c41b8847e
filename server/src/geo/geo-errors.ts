import { ApiError } from '../http/api-error.ts';

export function createMapNotLoadedError(): ApiError {
  return new ApiError(
    409,
    'mapNotLoaded',
    'No map is loaded. The operator loads one with "operator import-map FILE".',
  );
}

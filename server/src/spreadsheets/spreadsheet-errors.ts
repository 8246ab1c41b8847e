import { ApiError } from '../http/api-error.ts';

export function createUnsupportedTypeError(): ApiError {
  return new ApiError(
    415,
    'spreadsheetTypeUnsupported',
    'The file is neither CSV nor XLSX',
  );
}

export function createContentSizeError(limit: string): ApiError {
  return new ApiError(
    413,
    'spreadsheetContentTooLarge',
    `The file's content exceeds the limit of ${limit}`,
  );
}

import { ApiError } from '../http/api-error.ts';
import type { Company } from './company-schemas.ts';

export function assertServiceActive({
  serviceStatus,
}: Pick<Company, 'serviceStatus'>): void {
  if (serviceStatus !== 'active') {
    throw new ApiError(
      403,
      'companySuspended',
      'Service is not active for your company.',
    );
  }
}

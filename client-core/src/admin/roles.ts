import type { TFunction } from 'i18next';
import type { Role } from '../api/generated-api';

const ROLES: Role[] = ['employee', 'manager', 'admin'];

export function getRoleOptions(t: TFunction) {
  return ROLES.map(role => ({
    value: role,
    label: t(`common.role.${role}`),
    description: t(`admin.roleDescription.${role}`),
  }));
}

import type { ArchivedUnit } from '@crewlight/client-core/api/generated-api';
import { DAY_MS } from '@crewlight/client-core/format/durations';
import { buildDeletionRequest, buildUnit, buildUser } from '../factories';
import { getById, type Handlers } from '../handler';
import type { StandInData } from '../stand-in-data';

export const ACTIVATION_CODE = 'K7QM-2XWD-9HTB';

export function createAdminHandlers(data: StandInData): Handlers {
  const listUsers = () => data.accounts.map(({ user }) => user);
  const archivedUnits: ArchivedUnit[] = [];
  const code = {
    activationCode: ACTIVATION_CODE,
    expiresAt: new Date(Date.now() + 7 * DAY_MS).toISOString(),
  };

  return {
    listUsers,

    inviteUser(input) {
      const user = buildUser({ ...input, state: 'invited' });
      data.accounts.push({
        user,
        password: null,
        activationCode: ACTIVATION_CODE,
      });
      return { user, ...code };
    },

    resetPassword: userId => ({ user: getById(listUsers(), userId), ...code }),

    updateUser({ id, userChanges: { isActive, ...changes } }) {
      const user = Object.assign(getById(listUsers(), id), changes);
      if (isActive !== undefined) {
        user.state = isActive ? 'active' : 'deactivated';
      }
      return user;
    },

    addUnit(input) {
      const unit = buildUnit({
        ...input,
        consentState: input.source === 'network' ? 'pending' : null,
      });
      data.units.push(unit);
      return unit;
    },

    renameUnit({ id, unitChanges }) {
      const unit = getById(data.units, id);
      return Object.assign(unit, unitChanges, { version: unit.version + 1 });
    },

    listArchivedUnits: () => archivedUnits,

    removeUnit(unitId) {
      archivedUnits.unshift({
        ...getById(data.units, unitId),
        archivedAt: new Date().toISOString(),
      });
      data.units = data.units.filter(({ id }) => id !== unitId);
    },

    getCompanySettings: () => data.settings,

    updateCompanySettings: changes => Object.assign(data.settings, changes),

    listDeletionRequests: () => data.deletionRequests,

    requestDeletion({ userId }, getCaller) {
      const user = userId ? getById(listUsers(), userId) : getCaller();
      const request = buildDeletionRequest({
        userId: user.id,
        subjectName: user.displayName,
      });
      data.deletionRequests.push(request);
      return request;
    },

    resolveDeletionRequest: ({ id, deletionDecisionInput }) =>
      Object.assign(getById(data.deletionRequests, id), deletionDecisionInput, {
        resolvedAt: new Date().toISOString(),
      }),
  };
}

import { randomUUID } from 'node:crypto';
import { StandInError, type Handlers } from '../handler';
import type { StandInData } from '../stand-in-data';

export function assertCompanyActive({ company }: StandInData): void {
  if (company.serviceStatus === 'suspended') {
    throw new StandInError(403, 'companySuspended');
  }
}

export function createAuthHandlers(data: StandInData): Handlers {
  return {
    getServerTime: () => ({ now: new Date().toISOString() }),

    getSession: (_input, getCaller) => ({
      user: getCaller(),
      company: data.company,
    }),

    signIn(input) {
      const account = data.accounts.find(
        ({ user }) => user.login === input.login,
      );
      if (account?.password !== input.password) {
        throw new StandInError(401, 'invalidCredentials');
      }
      assertCompanyActive(data);
      const token = randomUUID();
      data.usersByToken.set(token, account.user);
      return { token, user: account.user, company: data.company };
    },

    signOut: () => undefined,

    activateAccount(input) {
      const account = data.accounts.find(
        ({ activationCode }) => activationCode === input.activationCode,
      );
      if (!account) {
        throw new StandInError(400, 'invalidActivationCode', {
          field: 'activationCode',
        });
      }
      account.password = input.password;
      account.activationCode = null;
      account.user.state = 'active';
      return { user: account.user, company: data.company };
    },

    changePassword(input, getCaller) {
      const account = data.accounts.find(({ user }) => user === getCaller());
      if (account?.password !== input.currentPassword) {
        throw new StandInError(400, 'wrongPassword', {
          field: 'currentPassword',
        });
      }
      account.password = input.newPassword;
    },
  };
}

import type { Pool } from 'pg';
import { DAY_MS, HOUR_MS, type Clock } from '../clock.ts';
import { assertServiceActive } from '../companies/service-status.ts';
import { createBatchLoader } from '../database/batch-loader.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import type { Caller } from './caller.ts';
import { hashToken, isSameToken } from './secrets.ts';
import { findSessions, updateSessionLastUse } from './session-repository.ts';

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** Limits `lastUsedAt` to one write per interval instead of one per request. */
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

export interface Authenticator {
  authenticateUser(token: string | undefined): Promise<Caller>;
  authenticateGateway(token: string | undefined): void;
}

interface AuthenticatorOptions {
  database: Database;
  pool: Pool;
  clock: Clock;
  gatewayToken: string;
}

function createInvalidTokenError(): ApiError {
  return new ApiError(
    401,
    'invalidToken',
    'The bearer token is missing, expired or revoked',
  );
}

/** Omits the token hash and the other columns of a stored session. */
function toCaller(session: Caller): Caller {
  const { sessionId, companyId, userId, role, unitId, unitVersion, timeZone } =
    session;
  return { sessionId, companyId, userId, role, unitId, unitVersion, timeZone };
}

export function assertToken(
  token: string | undefined,
  expectedToken: string,
): void {
  if (!token || !isSameToken(token, expectedToken)) {
    throw createInvalidTokenError();
  }
}

export function createAuthenticator({
  database,
  pool,
  clock,
  gatewayToken,
}: AuthenticatorOptions): Authenticator {
  // Concurrent lookups share one query. Nothing is cached, so revocation is immediate.
  const loadSessions = createBatchLoader(async (tokenHashes: string[]) => {
    const sessions = await findSessions({ database, pool }, tokenHashes);
    const sessionsByHash = new Map(
      sessions.map(session => [session.tokenHash, session]),
    );
    return tokenHashes.map(tokenHash => sessionsByHash.get(tokenHash));
  });

  return {
    async authenticateUser(token) {
      const [session] = token ? await loadSessions([hashToken(token)]) : [];
      if (!session) {
        throw createInvalidTokenError();
      }
      const now = clock.now();
      const idleTimeMs = now.getTime() - session.lastUsedMs;
      if (idleTimeMs > SESSION_IDLE_TIMEOUT_MS) {
        throw createInvalidTokenError();
      }
      assertServiceActive(session);
      if (idleTimeMs > SESSION_RENEWAL_INTERVAL_MS) {
        const { companyId, sessionId } = session;
        await updateSessionLastUse(database, companyId, sessionId, now);
      }
      return toCaller(session);
    },

    authenticateGateway: token => assertToken(token, gatewayToken),
  };
}

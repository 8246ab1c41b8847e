// A device cookie proves that a client has signed in to a login before. Its failed
// attempts are counted apart from its network's, so a stranger there cannot lock it out.
import { createHmac } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { parse as parseCookies } from 'cookie';
import type { Response } from 'express';
import { DAY_MS } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { findActiveLogin } from './credential-repository.ts';
import { generateToken, isSameToken } from './secrets.ts';

const DEVICE_COOKIE_NAME = 'crewlight_device';
const DEVICE_COOKIE_LIFETIME_MS = 365 * DAY_MS;

/** The key is the salted password hash, so a password change or reset invalidates the signature. */
async function signDeviceId(
  database: Database,
  login: string,
  deviceId: string,
): Promise<string | undefined> {
  const account = await findActiveLogin(database, login);
  return account?.passwordHash
    ? createHmac('sha256', account.passwordHash)
        .update(`${deviceId}.${login}`)
        .digest('base64url')
    : undefined;
}

/** Returns the id in the request's device cookie, if the cookie was issued for `login`. */
export async function findKnownDeviceId(
  database: Database,
  { headers }: IncomingMessage,
  login: string,
): Promise<string | undefined> {
  const cookie = parseCookies(headers.cookie ?? '')[DEVICE_COOKIE_NAME] ?? '';
  const [deviceId, signature] = cookie.split('.');
  if (!deviceId || !signature) {
    return undefined;
  }
  const expectedSignature = await signDeviceId(database, login, deviceId);
  return expectedSignature && isSameToken(signature, expectedSignature)
    ? deviceId
    : undefined;
}

export async function setDeviceCookie(
  database: Database,
  response: Response,
  login: string,
): Promise<void> {
  const deviceId = generateToken();
  const signature = await signDeviceId(database, login, deviceId);
  if (signature) {
    response.cookie(DEVICE_COOKIE_NAME, `${deviceId}.${signature}`, {
      httpOnly: true,
      secure: true,
      sameSite: 'strict',
      path: '/auth',
      maxAge: DEVICE_COOKIE_LIFETIME_MS,
    });
  }
}

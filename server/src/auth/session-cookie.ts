import type { IncomingMessage } from 'node:http';
import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Response } from 'express';
import { DAY_MS } from '../clock.ts';
import { ApiError, createForbiddenError } from '../http/api-error.ts';

export const SESSION_COOKIE_NAME = 'crewlight_session';

/** Browsers do not send a cookie's expiry, so this cookie records whether the session cookie has one. */
const REMEMBER_COOKIE_NAME = 'crewlight_remember';

/** Longer than the session's idle timeout, which the server enforces. */
const REMEMBERED_COOKIE_LIFETIME_MS = 365 * DAY_MS;

const COOKIE_OPTIONS: CookieOptions = {
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
};

/** Browsers send Origin on every request except a same-origin GET or HEAD. */
export function assertSameOrigin({ method, headers }: IncomingMessage): void {
  const { origin, host } = headers;
  if (origin === undefined && (method === 'GET' || method === 'HEAD')) {
    return;
  }
  if (origin !== `https://${host}` && origin !== `http://${host}`) {
    throw new ApiError(
      403,
      'crossOriginRequest',
      `Origin ${origin} does not match Host ${host}`,
    );
  }
}

/** Returns the console's token. Throws when the cookie arrives from another origin. */
export function readSessionCookie(
  request: IncomingMessage,
): string | undefined {
  const token = parseCookies(request.headers.cookie ?? '')[SESSION_COOKIE_NAME];
  if (token !== undefined) {
    assertSameOrigin(request);
  }
  return token;
}

export function isSessionRemembered({ headers }: IncomingMessage): boolean {
  return parseCookies(headers.cookie ?? '')[REMEMBER_COOKIE_NAME] === 'true';
}

export function setSessionCookie(
  response: Response,
  token: string,
  isRemembered: boolean,
): void {
  const options = {
    ...COOKIE_OPTIONS,
    maxAge: isRemembered ? REMEMBERED_COOKIE_LIFETIME_MS : undefined,
  };
  response.cookie(SESSION_COOKIE_NAME, token, options);
  response.cookie(REMEMBER_COOKIE_NAME, String(isRemembered), options);
}

/** Sets the request's own session cookie again, with the lifetime that `isRemembered` selects. */
export function renewSessionCookie(
  request: IncomingMessage,
  response: Response,
  isRemembered: boolean,
): void {
  const token = readSessionCookie(request);
  if (token === undefined) {
    throw createForbiddenError(
      `The request has no ${SESSION_COOKIE_NAME} cookie`,
    );
  }
  setSessionCookie(response, token, isRemembered);
}

export function clearSessionCookie(response: Response): void {
  response.clearCookie(SESSION_COOKIE_NAME, COOKIE_OPTIONS);
  response.clearCookie(REMEMBER_COOKIE_NAME, COOKIE_OPTIONS);
}

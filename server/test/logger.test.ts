import { describe, expect, it } from 'vitest';
import { createLogger } from '../src/logger.ts';

function getLoggedError(error) {
  const lines = [];
  const logger = createLogger('warn', { write: line => lines.push(line) });
  logger.warn({ err: error }, 'request failed');
  return JSON.parse(lines[0]).err;
}

describe("a logged error's cause", () => {
  const cause = Object.assign(new Error('certificate has expired'), {
    code: 'CERT_HAS_EXPIRED',
    detail: 'request data',
  });
  const error = new TypeError('fetch failed', { cause });

  it('has its code and message', () => {
    expect(getLoggedError(error).cause).toMatchObject({
      code: 'CERT_HAS_EXPIRED',
      message: 'certificate has expired',
    });
  });

  it('has no other property', () => {
    expect(getLoggedError(error).cause).not.toHaveProperty('detail');
  });
});

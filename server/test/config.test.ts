import { describe, expect, it } from 'vitest';
import { readServerConfig } from '../src/config.ts';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/crewlight',
  GATEWAY_TOKEN: 'a-token-of-sufficient-length',
  TRUST_PROXY: 'loopback',
};

describe('readServerConfig', () => {
  it.each([
    [{ DATABASE_URL: undefined }, 'DATABASE_URL must be set'],
    [{ GATEWAY_TOKEN: '' }, 'GATEWAY_TOKEN must be set'],
    [{ GATEWAY_TOKEN: 'short' }, 'GATEWAY_TOKEN must have at least 16'],
    [{ METRICS_TOKEN: 'short' }, 'METRICS_TOKEN must have at least 16'],
    [{ DATABASE_POOL_SIZE: '1' }, 'DATABASE_POOL_SIZE must be at least 4'],
    [{ GATEWAY_URL: 'http://gateway.example' }, 'must be an https URL'],
    [{ TRUST_PROXY: undefined }, 'TLS is required'],
    [{ TRUST_PROXY: 'false' }, 'TLS is required'],
    [{ TLS_CERT_PATH: 'cert.pem' }, 'must be set together'],
  ])('rejects %o', (overrides, expectedMessage) => {
    const environment = { ...VALID_ENVIRONMENT, ...overrides };

    expect(() => readServerConfig(environment)).toThrow(expectedMessage);
  });

  it('listens on loopback by default', () => {
    expect(readServerConfig(VALID_ENVIRONMENT).HOST).toBe('127.0.0.1');
  });

  it('reads a numeric TRUST_PROXY as a hop count', () => {
    const environment = { ...VALID_ENVIRONMENT, TRUST_PROXY: '2' };

    expect(readServerConfig(environment).TRUST_PROXY).toBe(2);
  });
});

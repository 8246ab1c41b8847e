import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import {
  encodeFloatArray,
  generateUuidArray,
} from '../../src/database/binary-arrays.ts';
import { startTestServer } from '../support/test-server.ts';

const { context } = await startTestServer();

it.each([
  ['no values', []],
  ['nulls between numbers', [null, 1.5, null]],
  ['numbers that need all their digits', [0.1 + 0.2, -1799999999999.999]],
])('PostgreSQL reads %s unchanged', async (_description, values) => {
  const { rows } = await context.pool.query('SELECT $1::float8[] AS values', [
    encodeFloatArray(values),
  ]);

  expect(rows).toEqual([{ values }]);
});

describe('generateUuidArray', () => {
  async function selectUuids(uuidCount) {
    const { rows } = await context.pool.query('SELECT $1::uuid[] AS uuids', [
      generateUuidArray(uuidCount),
    ]);
    return rows[0].uuids;
  }

  it.each([0, 1_000])('gives PostgreSQL %i distinct UUIDs', async uuidCount => {
    expect(new Set(await selectUuids(uuidCount)).size).toBe(uuidCount);
  });

  it('generates version 4 UUIDs', async () => {
    expect(await selectUuids(100)).toEqual(
      expect.schemaMatching(z.array(z.uuidv4())),
    );
  });
});

import { expect, it } from 'vitest';
import { encodeFloatArray } from '../../src/database/float-array.ts';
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

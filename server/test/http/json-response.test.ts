import express from 'express';
import request from 'supertest';
import { expect, it } from 'vitest';
import { sendJson } from '../../src/http/json-response.ts';

function requestItems(generateItems) {
  const app = express().get('/', (_request, response) =>
    sendJson(response, generateItems()),
  );
  return request(app).get('/');
}

it.each([0, 1, 10_000])(
  'sends an async iterable of %i items as an array',
  async itemCount => {
    const items = Array.from({ length: itemCount }, (_, index) => ({
      name: `Фургон ${index}`,
    }));

    const { body } = await requestItems(async function* () {
      yield* items;
    });

    expect(body).toEqual(items);
  },
);

it('sends an error status when the iterable fails after its first item', async () => {
  const { status } = await requestItems(async function* () {
    yield 'x'.repeat(100_000);
    throw new Error('connection lost');
  });

  expect(status).toBe(500);
});

import type { Response } from 'express';

const MIN_CHUNK_LENGTH = 64 * 1024;

function isAsyncIterable(value: unknown): value is AsyncIterable<unknown> {
  return (
    typeof value === 'object' && value !== null && Symbol.asyncIterator in value
  );
}

/** Keeps only the encoded items, so a long list neither grows the heap nor stalls the event loop. */
async function encodeArray(items: AsyncIterable<unknown>): Promise<Buffer[]> {
  const chunks: Buffer[] = [];
  let pendingText = '[';
  let separator = '';
  for await (const item of items) {
    pendingText += separator + JSON.stringify(item);
    separator = ',';
    if (pendingText.length >= MIN_CHUNK_LENGTH) {
      chunks.push(Buffer.from(pendingText));
      pendingText = '';
    }
  }
  return [...chunks, Buffer.from(`${pendingText}]`)];
}

/**
 * Sends an async iterable as an array. It is read to its end first, so that a failure
 * still gets an error response and a slow client holds no database connection.
 */
export async function sendJson(
  response: Response,
  body: unknown,
): Promise<void> {
  // response.json would look up and parse this type for every response.
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (!isAsyncIterable(body)) {
    response.end(JSON.stringify(body));
    return;
  }
  const chunks = await encodeArray(body);
  chunks.forEach(chunk => response.write(chunk));
  response.end();
}

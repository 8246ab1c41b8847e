import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { sendStream } from '../../src/http/stream-response.ts';

/** Each chunk is larger than a stream's buffer. */
function createChunkSource() {
  const source = { readCount: 0, chunks: generateChunks() };
  async function* generateChunks() {
    while (source.readCount < 100) {
      source.readCount += 1;
      yield 'x'.repeat(100_000);
    }
  }
  return source;
}

it('reads no further chunk until the client has received the first', async () => {
  const source = createChunkSource();

  sendStream(new PassThrough(), source.chunks);
  await setImmediate();

  expect(source.readCount).toBe(1);
});

it('resolves when the client disconnects', async () => {
  const response = new PassThrough();
  const result = sendStream(response, createChunkSource().chunks);
  await setImmediate();

  response.destroy();

  await expect(result).resolves.toBeUndefined();
});

it('rejects when reading a chunk fails', async () => {
  async function* generateChunks() {
    yield 'first';
    throw new Error('read failed');
  }

  await expect(sendStream(new PassThrough(), generateChunks())).rejects.toThrow(
    'read failed',
  );
});

import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

/** Reads `chunks` only as fast as the client receives them, and stops when the client disconnects. */
export async function sendStream(
  response: Response,
  chunks: AsyncIterable<string>,
): Promise<void> {
  try {
    await pipeline(chunks, response);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}

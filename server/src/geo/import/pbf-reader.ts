import { open, type FileHandle } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmBounds, OsmEntity } from './osm-entities.ts';

const HEADER_BLOCK_TYPE = 'OSMHeader';
const SIGNATURE_SIZE_BYTES = 32;
const NANODEGREES_PER_DEGREE = 1e9;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

interface PbfHeader {
  bbox: Record<'left' | 'bottom' | 'right' | 'top', number> | null;
  required_features: string[];
}

/** OSMTransform throws from its stream callbacks, which would terminate the process. */
class PbfParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    callback: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      const message =
        'a block is damaged or not compressed with zlib ("osmium cat" converts other compressions)';
      callback(new Error(message, { cause }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('the file is truncated', { cause }));
    }
  }
}

async function assertPbfSignature(file: FileHandle): Promise<void> {
  const { buffer } = await file.read({
    buffer: Buffer.alloc(SIGNATURE_SIZE_BYTES),
    position: 0,
  });
  if (!buffer.includes(HEADER_BLOCK_TYPE)) {
    throw new Error('the file is not in the OpenStreetMap PBF format');
  }
}

function* readHeader(header: PbfHeader): Generator<OsmBounds> {
  const unsupportedFeature = header.required_features.find(
    feature => !SUPPORTED_FEATURES.includes(feature),
  );
  if (unsupportedFeature) {
    throw new Error(`the PBF feature ${unsupportedFeature} is not supported`);
  }
  if (header.bbox) {
    yield {
      type: 'bounds',
      west: header.bbox.left / NANODEGREES_PER_DEGREE,
      south: header.bbox.bottom / NANODEGREES_PER_DEGREE,
      east: header.bbox.right / NANODEGREES_PER_DEGREE,
      north: header.bbox.top / NANODEGREES_PER_DEGREE,
    };
  }
}

/** Streams the bounds and entities of a PBF file. `onProgress` receives the fraction of the file that is read. */
export async function* readPbfFile(
  filePath: string,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<OsmEntity | OsmBounds> {
  let file: FileHandle | undefined;
  try {
    file = await open(filePath);
    await assertPbfSignature(file);
    const { size } = await file.stat();
    const input = file.createReadStream({ start: 0 });
    // pipeline destroys the parser with any error, so the loop below throws it.
    const blocks: AsyncIterable<(OsmEntity | PbfHeader)[]> = pipeline(
      input,
      new PbfParser({}, { readableHighWaterMark: 1 }),
      () => undefined,
    );
    for await (const block of blocks) {
      for (const item of block) {
        if ('type' in item) {
          yield item;
        } else {
          yield* readHeader(item);
        }
      }
      onProgress?.(input.bytesRead / size);
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const reason = code === 'ENOENT' ? 'the file does not exist' : message;
    throw new Error(`Cannot read ${filePath}: ${reason}`, { cause: error });
  } finally {
    await file?.close();
  }
}

import { Readable } from 'node:stream';
import { describe, expect, it, vi } from 'vitest';
import { readPbfFile } from '../../src/geo/import/pbf-reader.ts';
import { createMinimalMap } from './support/osm-builder.ts';
import { encodePbf, writeTemporaryFile } from './support/pbf-writer.ts';

const { entities } = createMinimalMap();

async function readContent(content, onProgress?) {
  const filePath = await writeTemporaryFile(content);
  return Readable.from(readPbfFile(filePath, onProgress)).toArray();
}

describe('readPbfFile', () => {
  it('yields the entities of the file', async () => {
    expect(await readContent(encodePbf(entities))).toMatchObject([
      { type: 'node', id: 1, lat: 60, lon: 10 },
      { type: 'node', id: 2 },
      { type: 'way', refs: [1, 2], tags: { name: 'Mill Lane' } },
    ]);
  });

  it('reports a progress of 1 at the end of the file', async () => {
    const onProgress = vi.fn();

    await readContent(encodePbf(entities), onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('names a missing file', async () => {
    await expect(readPbfFile('missing.osm.pbf').next()).rejects.toThrow(
      'Cannot read missing.osm.pbf: the file does not exist',
    );
  });

  it.each([
    ['an empty file', ''],
    ['an XML file', '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ])('rejects %s', async (_, content) => {
    await expect(readContent(content)).rejects.toThrow(
      'not in the OpenStreetMap PBF format',
    );
  });

  it('rejects a truncated file', async () => {
    const content = encodePbf(entities).subarray(0, -10);

    await expect(readContent(content)).rejects.toThrow('the file is truncated');
  });

  it('rejects a damaged block', async () => {
    const content = encodePbf(entities);
    content.fill(0, content.length - 20);

    await expect(readContent(content)).rejects.toThrow('a block is damaged');
  });

  it('rejects LZ4 compression', async () => {
    const content = encodePbf(entities, { compression: 'lz4' });

    await expect(readContent(content)).rejects.toThrow(
      'not compressed with zlib',
    );
  });

  it('rejects a history file', async () => {
    const content = encodePbf(entities, {
      requiredFeature: 'HistoricalInformation',
    });

    await expect(readContent(content)).rejects.toThrow(
      'HistoricalInformation is not supported',
    );
  });
});

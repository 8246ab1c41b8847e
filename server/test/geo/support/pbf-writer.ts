import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { onTestFinished } from 'vitest';

// The field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const BLOB_FIELDS_BY_COMPRESSION = { zlib: 3, lz4: 6 };
const COORDINATE_UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields) {
  const writer = new PbfWriter();
  writeFields(writer);
  return Buffer.from(writer.finish());
}

/** `compression` sets only the label of the data, which is always deflated. */
function encodeBlock(type, data, compression) {
  const blob = encodeMessage(writer =>
    writer.writeBytesField(
      BLOB_FIELDS_BY_COMPRESSION[compression],
      deflateSync(data),
    ),
  );
  const header = encodeMessage(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeEntity(entity, strings) {
  const getIndex = text => strings.indexOf(text);
  return encodeMessage(writer => {
    writer.writePackedVarint(2, Object.keys(entity.tags).map(getIndex));
    writer.writePackedVarint(3, Object.values(entity.tags).map(getIndex));
    if (entity.type === 'node') {
      writer.writeSVarintField(1, entity.id);
      writer.writeSVarintField(
        8,
        Math.round(entity.lat * COORDINATE_UNITS_PER_DEGREE),
      );
      writer.writeSVarintField(
        9,
        Math.round(entity.lon * COORDINATE_UNITS_PER_DEGREE),
      );
    } else {
      const { id, refs } = entity;
      const deltas = refs.map((ref, index) => ref - (refs[index - 1] ?? 0));
      writer.writeVarintField(1, id);
      writer.writePackedSVarint(8, deltas);
    }
  });
}

/** Encodes nodes and ways as a PBF file with one data block. */
export function encodePbf(
  entities,
  { compression = 'zlib', requiredFeature = 'OsmSchema-V0.6' } = {},
) {
  const strings = [
    '',
    ...entities.flatMap(({ tags }) => Object.entries(tags).flat()),
  ];
  const stringTable = encodeMessage(writer =>
    strings.forEach(text => writer.writeStringField(1, text)),
  );
  const group = encodeMessage(writer => {
    for (const entity of entities) {
      const field = entity.type === 'node' ? 1 : 3;
      writer.writeBytesField(field, encodeEntity(entity, strings));
    }
  });
  const header = encodeMessage(writer =>
    writer.writeStringField(4, requiredFeature),
  );
  const data = encodeMessage(writer => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
  return Buffer.concat([
    encodeBlock('OSMHeader', header, 'zlib'),
    encodeBlock('OSMData', data, compression),
  ]);
}

/** Returns the path of a file that is deleted when the test ends. */
export async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'crewlight-map-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'map.osm.pbf');
  await writeFile(filePath, content);
  return filePath;
}

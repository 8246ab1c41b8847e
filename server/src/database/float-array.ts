import pg from 'pg';

const HEADER_SIZE_BYTES = 20;
const LENGTH_SIZE_BYTES = 4;
const FLOAT_SIZE_BYTES = 8;
const NULL_LENGTH = -1;

/**
 * Encodes a `float8[]` parameter in PostgreSQL's binary format, which pg uses for a Buffer.
 * It saves printing each number here and parsing it there.
 */
export function encodeFloatArray(values: (number | null)[]): Buffer {
  const buffer = Buffer.allocUnsafe(
    HEADER_SIZE_BYTES + values.length * (LENGTH_SIZE_BYTES + FLOAT_SIZE_BYTES),
  );
  const header = {
    dimensionCount: 1,
    hasNulls: Number(values.includes(null)),
    elementType: pg.types.builtins.FLOAT8,
    elementCount: values.length,
    lowerBound: 1,
  };
  let offset = 0;
  for (const field of Object.values(header)) {
    offset = buffer.writeInt32BE(field, offset);
  }
  for (const value of values) {
    if (value === null) {
      offset = buffer.writeInt32BE(NULL_LENGTH, offset);
    } else {
      offset = buffer.writeInt32BE(FLOAT_SIZE_BYTES, offset);
      offset = buffer.writeDoubleBE(value, offset);
    }
  }
  return buffer.subarray(0, offset);
}

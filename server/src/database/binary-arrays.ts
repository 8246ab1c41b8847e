import { randomFillSync } from 'node:crypto';
import pg from 'pg';

// Array parameters in PostgreSQL's binary format, which pg uses for a Buffer.
// It saves printing each element here and parsing it there.

const HEADER_SIZE_BYTES = 20;
const LENGTH_SIZE_BYTES = 4;
const FLOAT_SIZE_BYTES = 8;
const UUID_SIZE_BYTES = 16;
const NULL_LENGTH = -1;

interface ArrayLayout {
  elementType: number;
  elementSizeBytes: number;
  elementCount: number;
  hasNulls: boolean;
}

/** Writes the header only. Returns a DataView, because V8 inlines its methods, unlike Buffer's. */
function allocateArray(layout: ArrayLayout): DataView {
  const { buffer, byteOffset, length } = Buffer.allocUnsafe(
    HEADER_SIZE_BYTES +
      layout.elementCount * (LENGTH_SIZE_BYTES + layout.elementSizeBytes),
  );
  const view = new DataView(buffer, byteOffset, length);
  const header = {
    dimensionCount: 1,
    hasNulls: Number(layout.hasNulls),
    elementType: layout.elementType,
    elementCount: layout.elementCount,
    lowerBound: 1,
  };
  Object.values(header).forEach((field, index) =>
    view.setInt32(index * Int32Array.BYTES_PER_ELEMENT, field),
  );
  return view;
}

/** Returns a `float8[]` parameter. */
export function encodeFloatArray(values: (number | null)[]): Buffer {
  const view = allocateArray({
    elementType: pg.types.builtins.FLOAT8,
    elementSizeBytes: FLOAT_SIZE_BYTES,
    elementCount: values.length,
    hasNulls: values.includes(null),
  });
  let offset = HEADER_SIZE_BYTES;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index] ?? null;
    view.setInt32(offset, value === null ? NULL_LENGTH : FLOAT_SIZE_BYTES);
    offset += LENGTH_SIZE_BYTES;
    if (value !== null) {
      view.setFloat64(offset, value);
      offset += FLOAT_SIZE_BYTES;
    }
  }
  return Buffer.from(view.buffer, view.byteOffset, offset);
}

/** Returns a `uuid[]` parameter of version 4 UUIDs. */
export function generateUuidArray(uuidCount: number): Buffer {
  const view = allocateArray({
    elementType: pg.types.builtins.UUID,
    elementSizeBytes: UUID_SIZE_BYTES,
    elementCount: uuidCount,
    hasNulls: false,
  });
  let offset = HEADER_SIZE_BYTES;
  randomFillSync(view, offset);
  while (offset < view.byteLength) {
    view.setInt32(offset, UUID_SIZE_BYTES);
    offset += LENGTH_SIZE_BYTES;
    // The version and variant bits of RFC 9562.
    view.setUint8(offset + 6, (view.getUint8(offset + 6) & 0x0f) | 0x40);
    view.setUint8(offset + 8, (view.getUint8(offset + 8) & 0x3f) | 0x80);
    offset += UUID_SIZE_BYTES;
  }
  return Buffer.from(view.buffer, view.byteOffset, offset);
}

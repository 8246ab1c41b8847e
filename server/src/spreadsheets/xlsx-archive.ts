import { Unzip, UnzipInflate, zipSync } from 'fflate';
import {
  createContentSizeError,
  createUnsupportedTypeError,
} from './spreadsheet-errors.ts';

const MAX_XML_SIZE_MB = 32;
/** Deflate expands about 1,000 times at most, so one chunk passes the limit by at most 4 MB. */
const CHUNK_SIZE_BYTES = 4 * 1024;
/** read-excel-file allocates every cell between A1 and a sheet's last row and column. */
const MAX_GRID_CELL_COUNT = 20_000_000;

/** The `r` attribute of a row or a cell, such as `12` or `C12`. */
const REFERENCE_PATTERN = /\sr\s*=\s*["']([A-Z]*)([^"']*)/g;

/** Counts the bytes that it inflates, because an archive can declare false sizes. */
function inflateXmlFiles(archive: Buffer): Map<string, Buffer> {
  const files = new Map<string, Buffer>();
  let sizeBytes = 0;
  const unzip = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_XML_SIZE_MB * 1024 * 1024) {
        throw createContentSizeError(`${MAX_XML_SIZE_MB} MB uncompressed`);
      }
      chunks.push(chunk);
      if (isFinal) {
        files.set(file.name, Buffer.concat(chunks));
      }
    };
    if (/\.(xml|rels)$/.test(file.name)) {
      file.start();
    }
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_SIZE_BYTES) {
    const endOffset = offset + CHUNK_SIZE_BYTES;
    unzip.push(
      archive.subarray(offset, endOffset),
      endOffset >= archive.length,
    );
  }
  return files;
}

/** Returns 1 for `A`, 27 for `AA` and 0 for no letters. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) =>
      number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

function countGridCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits = ''] of sheetXml.matchAll(
    REFERENCE_PATTERN,
  )) {
    if (!/^\d+$/.test(digits)) {
      throw new SyntaxError('A row or cell reference is not in A1 notation');
    }
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return rowCount * columnCount;
}

/**
 * Applies the memory limits that read-excel-file lacks. Returns an uncompressed
 * archive, so that the library parses exactly the bytes that were checked.
 */
export function toBoundedArchive(archive: Buffer): Buffer {
  const files = inflateXmlFiles(archive);
  if (!files.has('xl/workbook.xml')) {
    throw createUnsupportedTypeError();
  }
  const gridCellCount = [...files.values()]
    .filter(xml => xml.includes('sheetData'))
    .reduce((total, xml) => total + countGridCells(xml.toString()), 0);
  if (gridCellCount > MAX_GRID_CELL_COUNT) {
    throw createContentSizeError(
      `${MAX_GRID_CELL_COUNT} cells, including empty ones`,
    );
  }
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

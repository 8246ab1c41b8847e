import { strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

/** `content` is a Buffer, or the lines of a CSV file. */
export const postFile = (client, path, content) =>
  client
    .post(path)
    .type('application/octet-stream')
    .send(Array.isArray(content) ? Buffer.from(content.join('\n')) : content);

export const previewFile = async (client, content, query = {}) =>
  (await postFile(client, '/import-previews', content).query(query).expect(200))
    .body;

export const importFile = async (client, content) =>
  (await postFile(client, '/imports', content).expect(201)).body;

export const downloadFile = async request =>
  (await request.responseType('blob').expect(200)).body;

export const buildXlsx = rows => writeXlsxFile(rows).toBuffer();

export const buildZip = files => Buffer.from(zipSync(files, { level: 1 }));

export function replaceInSheetXml(xlsxContent, pattern, replacement) {
  const files = unzipSync(xlsxContent);
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const xml = Buffer.from(files[sheetPath]).toString();
  return buildZip({
    ...files,
    [sheetPath]: strToU8(xml.replace(pattern, replacement)),
  });
}

import { writeFile } from 'node:fs/promises';
import { serverModules } from '../src/modules.ts';
import { createOpenApiDocument } from './openapi-document.ts';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(serverModules), null, 2)}\n`,
);

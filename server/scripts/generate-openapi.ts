import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi-document.ts';
import { serverModules } from '../src/modules.ts';

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(createOpenApiDocument(serverModules), null, 2)}\n`,
);

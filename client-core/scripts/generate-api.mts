import { readFile, writeFile } from 'node:fs/promises';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import generateTypes, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const OPENAPI_PATH = '../server/openapi.json';
const HEADER = '// Generated from server/openapi.json by "npm run generate".\n';
const CONSTRAINT_KEYWORDS = [
  'minLength',
  'maxLength',
  'pattern',
  'minimum',
  'maximum',
  'maxItems',
];

type PropertySchema = Record<string, unknown> & { anyOf?: PropertySchema[] };

interface ObjectSchema {
  properties?: Record<string, PropertySchema>;
}

async function writeSource(filePath: string, source: string): Promise<void> {
  const options = { ...(await resolveConfig(filePath)), filepath: filePath };
  await writeFile(filePath, await format(HEADER + source, options));
}

/** A nullable property lists its constraints in the first member of `anyOf`. */
function getConstraints(property: PropertySchema) {
  const schema = property.anyOf?.[0] ?? property;
  return Object.entries(schema).filter(
    ([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword) && !schema.format,
  );
}

function getPropertyConstraints({ properties = {} }: ObjectSchema) {
  return Object.fromEntries(
    Object.entries(properties)
      .filter(([, property]) => getConstraints(property).length > 0)
      .map(([name, property]) => [
        name,
        Object.fromEntries(getConstraints(property)),
      ]),
  );
}

const document = JSON.parse(await readFile(OPENAPI_PATH, 'utf8')) as OpenAPI3;

const endpointSource = await generateEndpoints({
  schemaFile: OPENAPI_PATH,
  apiFile: './base-api',
  apiImport: 'baseApi',
  exportName: 'api',
  hooks: true,
  tag: true,
  flattenArg: true,
  encodePathParams: true,
  useUnknown: true,
});
await writeSource('src/api/generated-api.ts', endpointSource ?? '');

// The endpoint generator omits schemas that no route uses, such as the socket events.
await writeSource(
  'src/api/generated-schemas.ts',
  astToString(
    await generateTypes(
      { ...document, paths: {} },
      { defaultNonNullable: false },
    ),
  ),
);

// The requests, and UnitPosition, whose largest accuracy radius is the limit for drawing a fix.
const constraintEntries = Object.entries(document.components?.schemas ?? {})
  .filter(([name]) => /(Input|Changes|Credentials|UnitPosition)$/.test(name))
  .map(([name, schema]) => [
    name,
    getPropertyConstraints(schema as ObjectSchema),
  ]);
await writeSource(
  'src/api/generated-constraints.ts',
  `export const constraints = ${JSON.stringify(Object.fromEntries(constraintEntries))} as const;`,
);

// Writes the server's OpenAPI file and what the app derives from it. `--check` fails if any is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'];

const mapNonEmptyValues = (object, convertValue) =>
  Object.fromEntries(
    Object.entries(object)
      .map(([name, value]) => [name, convertValue(value)])
      .filter(([, value]) => Object.keys(value).length > 0),
  );

/** Returns `{Schema: {field: {maxLength, …}}}`, so that forms validate by the server's own limits. */
function extractFieldLimits({ schemas }) {
  function extractLimits(property) {
    const variant = property.anyOf?.[0] ?? property;
    const definition = variant.$ref ? schemas[variant.$ref.split('/').at(-1)] : variant;
    return Object.fromEntries(
      Object.entries(definition).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
    );
  }
  return mapNonEmptyValues(schemas, schema =>
    mapNonEmptyValues(schema.properties ?? {}, extractLimits),
  );
}

const openApiText = execFileSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-m', 'hovtakt.openapi'],
  {
    encoding: 'utf8',
    maxBuffer: Infinity,
  },
);
const openApi = JSON.parse(openApiText);
const contentsByPath = {
  'server/openapi.json': openApiText,
  'src/data/fieldLimits.json': `${JSON.stringify(extractFieldLimits(openApi.components), null, 2)}\n`,
  'src/data/schema.d.ts':
    COMMENT_HEADER +
    astToString(
      await generateTypes(openApi, {
        rootTypes: true,
        rootTypesNoSchemaPrefix: true,
        defaultNonNullable: false,
      }),
    ),
};

for (const [path, contents] of Object.entries(contentsByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, contents);
  } else if (readFileSync(path, 'utf8') !== contents) {
    console.error(`${path} is stale: run npm run generate:api`);
    process.exitCode = 1;
  }
}

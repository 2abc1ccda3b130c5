import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import openApi from '../../server/openapi.json';

const SOURCE_DIRECTORY = join(__dirname, '..');
const CALL_PATTERN = /\b(?:api|publicApi)\s*\.(get|post|put|patch|delete)\(\s*(?:['`]([^'`]+))?/g;

const describeRoute = (method, path) =>
  `${method.toUpperCase()} ${path.replace(/\$?\{[^}]+\}/g, '{}')}`;

const serverRoutes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map(method => describeRoute(method, path)),
);

const appCalls = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(file => /(?<!\.test)\.jsx?$/.test(file))
  .flatMap(file =>
    [...readFileSync(join(SOURCE_DIRECTORY, file), 'utf8').matchAll(CALL_PATTERN)].map(
      ([, method, path = '(not a literal)']) => ({ file, route: describeRoute(method, path) }),
    ),
  );

test.each(appCalls)('the server has $route', ({ route }) => {
  expect(serverRoutes).toContain(route);
});

test('only endpoint modules call the API client', () => {
  expect(appCalls.filter(({ file }) => !file.endsWith('endpoints.js'))).toEqual([]);
});

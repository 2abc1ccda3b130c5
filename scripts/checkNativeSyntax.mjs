// Parses the Swift and Kotlin sources with tree-sitter. It finds syntax errors, not type errors.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

const require = createRequire(import.meta.url);

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const GENERATED_DIRECTORIES = new Set(['.cxx', '.gradle', 'build', 'Pods']);
const SOURCE_SETS = [
  {
    directory: 'android',
    extension: '.kt',
    grammarPath: require.resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'),
  },
  {
    directory: 'ios',
    extension: '.swift',
    grammarPath: require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
  },
];

function listSourceFiles(directory, extension) {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORIES.has(entry.name) ? [] : listSourceFiles(entryPath, extension);
    }
    return entry.name.endsWith(extension) ? [entryPath] : [];
  });
}

function findInnermostError(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findInnermostError(child) : node;
}

await Parser.init();
const parser = new Parser();

for (const { directory, extension, grammarPath } of SOURCE_SETS) {
  parser.setLanguage(await Language.load(grammarPath));
  const filePaths = listSourceFiles(path.join(ROOT_DIRECTORY, directory), extension);
  for (const filePath of filePaths) {
    const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
    if (rootNode.hasError) {
      const { row, column } = findInnermostError(rootNode).startPosition;
      console.error(`${filePath}:${row + 1}:${column + 1}: syntax error`);
      process.exitCode = 1;
    }
  }
  console.log(`Parsed ${filePaths.length} ${extension} files`);
}

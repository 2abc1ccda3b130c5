import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { transformAsync } from '@babel/core';

const { version } = createRequire(import.meta.url)('react-native-worklets/package.json');
const CACHE_DIRECTORY = join(import.meta.dirname, '../node_modules/.cache', `worklets-${version}`);

async function compileWorklets(source, filename) {
  const cachePath = join(CACHE_DIRECTORY, createHash('sha256').update(source).digest('hex'));
  if (!existsSync(cachePath)) {
    const { code } = await transformAsync(source, {
      filename,
      configFile: false,
      babelrc: false,
      retainLines: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cachePath, code);
  }
  return { code: readFileSync(cachePath, 'utf8'), map: null };
}

/** Reanimated, and the libraries built on it, need Babel. Uncached, that is most of a build's time. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.jsx?$/, exclude: /\.vite\/deps/ },
      code: /'worklet'|react-native-reanimated/,
    },
    handler: compileWorklets,
  },
};

import { readFile, stat } from 'node:fs/promises';
import { extname, resolve } from 'node:path';

import { importGpxFile } from '../src/gpx/importGpx';
import { measureFixSegments } from '../src/recording/measurement';
import { parseFixLog } from './replayFixLog';

async function measureFile(path) {
  const readText = () => readFile(path, 'utf8');
  if (extname(path).toLowerCase() !== '.gpx') {
    return measureFixSegments(parseFixLog(await readText()));
  }
  const { size: sizeBytes } = await stat(path);
  return importGpxFile({ sizeBytes, readText }, { userId: 'replay', nowMs: Date.now() });
}

async function replayFile(paths) {
  if (paths.length !== 1) {
    throw new Error('usage: npm run -s replay -- FILE (a .gpx file or a CSV fix log)');
  }
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const { result, untimedPointCount } = await measureFile(
    resolve(process.env.INIT_CWD ?? '', paths[0]),
  );
  const { distanceM, durationS, sections } = result;
  if (untimedPointCount > 0) {
    console.warn(`replay: ${untimedPointCount} points without a usable time were left out`);
  }
  console.log(JSON.stringify({ distanceM, durationS, untimedPointCount, sections }, null, 2));
}

replayFile(process.argv.slice(2)).catch(error => {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
});

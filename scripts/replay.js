import { readFile, stat } from 'node:fs/promises';
import { extname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { importGpxFile } from '../src/gpx/importGpx';
import { measureFixSegments } from '../src/recording/measurement';
import { countLaps } from './countLaps';
import { parseFixLog } from './replayFixLog';

async function measureFile(path, { oval }) {
  const readText = () => readFile(path, 'utf8');
  if (extname(path).toLowerCase() !== '.gpx') {
    const fixSegments = parseFixLog(await readText());
    const laps = oval === undefined ? undefined : countLaps(fixSegments, Number(oval));
    return { ...measureFixSegments(fixSegments), laps };
  }
  if (oval !== undefined) {
    throw new Error(`--oval requires a CSV fix log, got ${path}`);
  }
  const { size: sizeBytes } = await stat(path);
  return importGpxFile({ sizeBytes, readText }, { userId: 'replay', nowMs: Date.now() });
}

async function replayFile(args) {
  const { positionals: paths, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { oval: { type: 'string' } },
  });
  if (paths.length !== 1) {
    throw new Error(
      'usage: npm run -s replay -- [--oval METRES] FILE (a .gpx file or a CSV fix log)',
    );
  }
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const { result, untimedPointCount, laps } = await measureFile(
    resolve(process.env.INIT_CWD ?? '', paths[0]),
    values,
  );
  const { distanceM, durationS, sections } = result;
  if (untimedPointCount > 0) {
    console.warn(`replay: ${untimedPointCount} points without a usable time were left out`);
  }
  console.log(JSON.stringify({ distanceM, durationS, untimedPointCount, laps, sections }, null, 2));
}

replayFile(process.argv.slice(2)).catch(error => {
  console.error(`replay: ${error.message}`);
  process.exitCode = 1;
});

import { readFileSync } from 'node:fs';

import { measureFixSegments } from '../src/recording/measurement';
import { parseFixLog } from './replayFixLog';

const { distanceM, durationS, sections } = measureFixSegments(
  parseFixLog(readFileSync(process.argv[2], 'utf8')),
).result;
console.log(JSON.stringify({ distanceM, durationS, sections }, null, 2));

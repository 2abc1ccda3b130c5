import { runCueTrials, summarizeCueErrors } from './cueTrial';

// The tests, and the choice of the lap counter's constants, use seeds below firstSeed.
const TRIALS = { seedCount: 50, firstSeed: 20_001 };

function formatRow(labels, cues) {
  const summary = Object.entries(summarizeCueErrors(cues));
  return {
    ...labels,
    ...Object.fromEntries(summary.map(([name, value]) => [name, Number(value.toFixed(3))])),
  };
}

console.table(
  [200, 250].flatMap(ovalLengthM =>
    [undefined, 0, 1.5].map(wideM =>
      formatRow(
        { ovalLengthM, wideM: wideM ?? '0-1.5' },
        runCueTrials({ ...TRIALS, ovalLengthM, wideM }),
      ),
    ),
  ),
);

const cues = [200, 250].flatMap(ovalLengthM => runCueTrials({ ...TRIALS, ovalLengthM }));
console.table(
  [1, 2, 3, 4, 5].map(phaseIndex =>
    formatRow(
      { phaseIndex },
      cues.filter(cue => cue.phaseIndex === phaseIndex),
    ),
  ),
);

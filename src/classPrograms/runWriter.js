import fieldLimits from '../data/fieldLimits.json';

const MAX_RUN_COUNT = fieldLimits.SessionCreate.programRuns.maxItems;
// An app kill loses at most this much of the open phase's measurements.
const WRITE_INTERVAL_MS = 15_000;

/** Mirrors `run` into the ride: its result in `setup.programRuns`, its phase as the gait override. */
export function createRunWriter({ recorder, run }) {
  const earlierRunCount = recorder.store.getState().setup.programRuns?.length ?? 0;
  const runIndex = Math.min(earlierRunCount, MAX_RUN_COUNT - 1);
  let writtenStage = run.getStage();
  let writtenAtMs = 0;

  function writeResult() {
    writtenAtMs = recorder.getRidingTimeMs();
    const result = run.getResult(writtenAtMs);
    if (result.phases.length > 0) {
      recorder.setProgramRun(runIndex, result);
    }
  }

  return {
    writeResult,

    writeChanges() {
      const stage = run.getStage();
      const phase = stage.type === 'phase' ? run.program.phases[stage.phaseIndex] : null;
      if (stage !== writtenStage) {
        writtenStage = stage;
        recorder.setGaitOverride(phase?.hasMixedGaits ? null : phase);
        writeResult();
      } else if (phase && recorder.getRidingTimeMs() - writtenAtMs >= WRITE_INTERVAL_MS) {
        writeResult();
      }
    },
  };
}

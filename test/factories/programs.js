/** A completed T1 in the first 260 s of a ride. */
export function buildProgramRun({ fastSpeedMs = 7, ...overrides } = {}) {
  return {
    classProgramId: 'T1',
    cueMode: 'track',
    isCompleted: true,
    phases: [
      { phaseId: 'slowTolt', startS: 20, endS: 103, avgSpeedMs: 3, speedStdDev: 0.3 },
      { phaseId: 'speedChanges', startS: 170, endS: 224, avgSpeedMs: 4.6, speedStdDev: 1.2 },
      { phaseId: 'fastTolt', startS: 224, endS: 260, avgSpeedMs: fastSpeedMs, speedStdDev: 0.6 },
    ],
    ...overrides,
  };
}

import { createRunnerHarness } from '../../test/classPrograms/createRunnerHarness';

const SLOW = ['Nästa: arbetstempo tölt.', 'Arbetstempo tölt.'];
const ANY_SPEED = ['Nästa: valfritt tempo tölt.', 'Valfritt tempo tölt.'];
const FAST = ['Nästa: ökad tölt.', 'Ökad tölt.'];
const LOOSE_REINS = [
  'Nästa: tölt med lösa tyglar.',
  'Arbets- till mellantempo tölt med lösa tyglar.',
];
const SLOW_TO_MEDIUM = ['Nästa: arbets- till mellantempo tölt.', 'Arbets- till mellantempo tölt.'];
const MEDIUM_TO_FAST = ['Nästa: mellan- till ökat tempo tölt.', 'Mellan- till ökat tempo tölt.'];
const TRANSITIONS = ['Nästa: övergångar.', 'Övergångar: skritt, tölt, skritt.'];
const TROT = ['Nästa: trav.', 'Arbets- till mellantempo trav.'];
const WALK = ['Nästa: mellanskritt.', 'Mellanskritt.'];
const CANTER = ['Nästa: galopp.', 'Arbets- till mellantempo galopp.'];
const SIDES = ['Långsida, öka.', 'Kortsida, sakta av.'];

describe.each([
  { cueMode: 'track', approach: 'Skritta till mitten av kortsidan.', sides: [SIDES, SIDES] },
  { cueMode: 'timetable', approach: 'Gör dig redo.', sides: [] },
])('in $cueMode mode', ({ cueMode, approach, sides }) => {
  const hold = ['Sakta av till skritt och byt varv.', approach];
  const speedChanges = ['Nästa: tempoväxlingar.', 'Tölt med tempoväxlingar.', sides];

  test.each([
    ['T1', [SLOW, hold, speedChanges, FAST]],
    ['T2', [ANY_SPEED, SLOW, hold, LOOSE_REINS]],
    ['T3', [SLOW, hold, speedChanges, FAST]],
    ['T4', [ANY_SPEED, SLOW, hold, LOOSE_REINS]],
    ['T5', [SLOW, hold, speedChanges]],
    ['T6', [ANY_SPEED, hold, LOOSE_REINS]],
    ['T7', [SLOW, hold, ANY_SPEED]],
    ['T8', [ANY_SPEED, hold, ANY_SPEED]],
    ['V1', [SLOW, TROT, WALK, CANTER, FAST]],
    ['V2', [SLOW, TROT, WALK, CANTER, FAST]],
    ['V3', [SLOW_TO_MEDIUM, TROT, WALK, CANTER, MEDIUM_TO_FAST]],
    ['V4', [WALK, ANY_SPEED, TRANSITIONS, hold, TROT, CANTER]],
    ['V5', [ANY_SPEED, TROT, WALK, CANTER]],
  ])('%s speaks its cues in order', async (classProgramId, expectedTexts) => {
    const hasSignal = cueMode === 'track';
    const harness = await createRunnerHarness({ classProgramId, cueMode, hasSignal });

    harness.rideProgram();

    expect(harness.spokenTexts.join(' ')).toBe(
      [
        'Programmet börjar om 15 sekunder.',
        ...expectedTexts.flat(Infinity),
        'Programmet är slut. Sakta av till skritt.',
      ].join(' '),
    );
  });
});

test('V1 follows the order that the rider chose', async () => {
  const phaseIds = ['walk', 'trot', 'slowTolt', 'fastTolt', 'canter'];
  const harness = await createRunnerHarness({ classProgramId: 'V1', phaseIds });

  harness.rideProgram();

  expect(harness.getRuns()[0].phases.map(phase => phase.phaseId)).toEqual(phaseIds);
});

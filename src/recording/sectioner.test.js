import fc from 'fast-check';

import { buildGaitRuns } from './gaitRuns';
import { DEFAULT_GAIT_PROFILE, GAITS } from './gaits';
import { createSectioner } from './sectioner';

/** Each leg is `{durationS, speedMs, override}`. One without `speedMs` has no fixes. */
function sectionLegs(legs) {
  const sectioner = createSectioner(DEFAULT_GAIT_PROFILE);
  let timeS = 0;
  for (const { durationS, speedMs, override = null } of legs) {
    sectioner.setOverride(timeS * 1000, override);
    for (let second = 0; second < durationS; second += 1) {
      timeS += 1;
      if (speedMs !== undefined) {
        sectioner.addSpeed(timeS * 1000, speedMs);
      }
    }
  }
  return { sections: sectioner.getSections(timeS), gaitRuns: sectioner.getGaitRuns() };
}

const listLabels = ({ sections }) => sections.map(({ gait, tempo }) => `${tempo} ${gait}`);

test('starts a section where the smoothed speed enters another gait', () => {
  const { sections } = sectionLegs([
    { speedMs: 1.5, durationS: 60 },
    { speedMs: 4.2, durationS: 40 },
  ]);

  expect(sections).toEqual([
    {
      idx: 0,
      startS: 0,
      endS: 60,
      gait: 'walk',
      tempo: 'working',
      avgSpeedMs: 1.5,
      guessedGait: 'walk',
      userCorrected: false,
    },
    {
      idx: 1,
      startS: 60,
      endS: 100,
      gait: 'tolt',
      tempo: 'fast',
      avgSpeedMs: 4.2,
      guessedGait: 'tolt',
      userCorrected: false,
    },
  ]);
});

test('merges a gait that lasts under 10 s into the section around it', () => {
  const ride = sectionLegs([
    { speedMs: 3, durationS: 60 },
    { speedMs: 6, durationS: 8 },
    { speedMs: 3, durationS: 60 },
  ]);

  expect(listLabels(ride)).toEqual(['working tolt']);
});

test('makes no section of the tölt speeds between walk and canter', () => {
  const ride = sectionLegs([
    { speedMs: 1.5, durationS: 60 },
    { speedMs: 6, durationS: 30 },
  ]);

  expect(listLabels(ride)).toEqual(['working walk', 'working canter']);
});

test('gives a ride of under 10 s one section', () => {
  expect(listLabels(sectionLegs([{ speedMs: 3, durationS: 4 }]))).toEqual(['working tolt']);
});

test('takes gait and tempo from an override instead of the speed', () => {
  const ride = sectionLegs([
    { speedMs: 6, durationS: 30, override: { gait: 'tolt', tempo: 'slow' } },
    { speedMs: 6, durationS: 30, override: { gait: 'tolt', tempo: 'fast' } },
    { speedMs: 6, durationS: 30 },
  ]);

  expect(listLabels(ride)).toEqual(['slow tolt', 'fast tolt', 'working canter']);
});

test('takes the tempo from the speed when the override has none', () => {
  const ride = sectionLegs([{ speedMs: 4.2, durationS: 30, override: { gait: 'trot' } }]);

  expect(listLabels(ride)).toEqual(['fast trot']);
});

describe('for arbitrary rides', () => {
  const legLists = fc.array(
    fc.record({
      durationS: fc.integer({ min: 1, max: 30 }),
      speedMs: fc.integer({ min: 0, max: 12 }),
      override: fc.option(fc.record({ gait: fc.constantFrom(...GAITS) }), { freq: 2 }),
    }),
    { minLength: 10 },
  );

  function assertForRides(assertion) {
    fc.assert(
      fc.property(legLists, legs => assertion(sectionLegs(legs), legs)),
      { seed: 1 },
    );
  }

  test('sections cover the riding time without gaps', () => {
    assertForRides(({ sections }, legs) => {
      const durationS = legs.reduce((sum, leg) => sum + leg.durationS, 0);
      expect([...sections.map(({ startS }) => startS), durationS]).toEqual([
        0,
        ...sections.map(({ endS }) => endS),
      ]);
    });
  });

  test('no section is shorter than 10 s', () => {
    assertForRides(({ sections }) =>
      expect(Math.min(...sections.map(({ startS, endS }) => endS - startS))).toBeGreaterThanOrEqual(
        10,
      ),
    );
  });

  test('the live gait runs equal those of the final sections', () => {
    assertForRides(({ sections, gaitRuns }) => expect(gaitRuns).toEqual(buildGaitRuns(sections)));
  });
});

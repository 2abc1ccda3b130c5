import fc from 'fast-check';

import { planCues } from './cuePlan';
import { createCueScheduler } from './cueScheduler';
import { buildProgram, CLASS_PROGRAMS } from './programs';
import { DEFAULT_PROGRAM_SETTINGS } from './programSettings';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

const programArbitrary = fc
  .record({
    id: fc.constantFrom(...Object.keys(CLASS_PROGRAMS)),
    cueMode: fc.constantFrom('track', 'timetable'),
    ovalLengthM: fc.integer({ min: 150, max: 500 }),
  })
  .map(({ id, cueMode, ovalLengthM }) =>
    buildProgram(id, { ovalLengthM, optionsByClass: { [id]: { cueMode } } }),
  );

/** A number moves the position: backwards for a lap correction, and far for a stall. */
const commandsArbitrary = fc.array(
  fc.oneof(
    { weight: 8, arbitrary: fc.integer({ min: -10, max: 40 }) },
    { weight: 1, arbitrary: fc.integer({ min: 100, max: 900 }) },
    { weight: 2, arbitrary: fc.constantFrom('skip', 'continue') },
  ),
  { maxLength: 120, size: 'max' },
);

function runCommands(program, commands) {
  const scheduler = createCueScheduler(program);
  let position = 0;
  return commands.map(command => {
    const stageBefore = scheduler.getStage();
    let cues = [];
    if (typeof command === 'number') {
      position += command;
      cues = scheduler.advanceTo(position);
    } else if (command === 'skip' && stageBefore.type === 'phase') {
      cues = scheduler.skipPhase(position);
    } else if (command === 'continue' && stageBefore.type === 'hold') {
      cues = scheduler.releaseHold({ position, start: position + 10 });
    }
    return { command, cues, position, stageBefore, stage: scheduler.getStage() };
  });
}

function assertProperty(checkSteps, finalCommands = []) {
  fc.assert(
    fc.property(programArbitrary, commandsArbitrary, (program, commands) => {
      checkSteps(runCommands(program, [...commands, ...finalCommands]));
    }),
    PROPERTY_OPTIONS,
  );
}

describe('for any program and commands', () => {
  test('no cue is announced twice', () => {
    assertProperty(steps => {
      const cues = steps.flatMap(step => step.cues).map(cue => JSON.stringify(cue));
      expect([...new Set(cues)]).toEqual(cues);
    });
  });

  test('no cue is announced before its position', () => {
    assertProperty(steps => {
      expect(steps.filter(step => step.cues.some(cue => cue.position > step.position))).toEqual([]);
    });
  });

  test('cues never return to an earlier phase', () => {
    assertProperty(steps => {
      const indexes = steps.flatMap(step => step.cues).map(cue => cue.phaseIndex);
      expect(indexes).toEqual([...indexes].sort());
    });
  });

  test('a change of stage announces the new stage and nothing else', () => {
    assertProperty(steps => {
      const changes = steps.filter(step => step.stage !== step.stageBefore);
      expect(changes.map(step => step.cues)).toEqual(changes.map(step => [step.stage]));
    });
  });

  test('only continue ends a hold', () => {
    assertProperty(steps => {
      const holds = steps.filter(
        step => step.stageBefore.type === 'hold' && step.command !== 'continue',
      );
      expect(holds.filter(step => step.stage.type !== 'hold')).toEqual([]);
    });
  });

  test('riding on reaches the finish', () => {
    assertProperty(
      steps => expect(steps.at(-1).stage.type).toBe('finish'),
      [9000, 'continue', 9000],
    );
  });
});

test('the long sides of a 250 m oval run from 27 to 98 m and from 152 to 223 m', () => {
  const cues = planCues(buildProgram('T1', DEFAULT_PROGRAM_SETTINGS), { phaseIndex: 1, start: 0 });

  const sideCues = cues.filter(cue => cue.type.endsWith('Side'));

  expect(sideCues.map(cue => Math.round(cue.position))).toEqual([27, 98, 152, 223]);
});

test('a phase that starts with a skip ends at the middle of a short side', () => {
  const scheduler = createCueScheduler(buildProgram('V1', DEFAULT_PROGRAM_SETTINGS));
  scheduler.advanceTo(0);

  scheduler.skipPhase(100);

  expect(scheduler.getStageEnd()).toBe(375);
});

test('a stall does not pass a hold', () => {
  const scheduler = createCueScheduler(buildProgram('T3', DEFAULT_PROGRAM_SETTINGS));

  expect(scheduler.advanceTo(9000)).toEqual([{ type: 'hold', phaseIndex: 1, position: 130 }]);
});

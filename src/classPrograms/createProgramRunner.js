import { createStore } from 'zustand/vanilla';

import { isolateListener } from '../runtime/isolateListener';
import { createAnnouncer } from './announcer';
import { createHoldNotification } from './holdNotification';
import { createProgramRun } from './programRun';
import { buildProgram } from './programs';
import { buildRunnerState } from './runnerState';
import { createRunWriter } from './runWriter';

const TICK_INTERVAL_MS = 250;
// Older fixes are a backlog after a stall, and must not replay the cues that were missed.
const MAX_LIVE_FIX_AGE_MS = 2000;
const ACTIVE_STAGES = ['countdown', 'approach', 'phase', 'hold'];

/**
 * Coaches the class in the recorder's `setup.classProgramId`, with or without a mounted screen.
 * A command that does not apply to the current stage does nothing. See `docs/class-programs.md`.
 */
export function createProgramRunner({ services, i18n, recorder, programSettings }) {
  const { clock } = services;
  const announcer = createAnnouncer({ services, i18n });
  const notification = createHoldNotification({ services, i18n, onContinue: continueProgram });
  const store = createStore(() => ({ isVoiceAvailable: true, isLockScreenActionAvailable: true }));
  let run = null;
  let runWriter = null;
  let lastFix = null;
  let intervalId = null;
  /** The class that was chosen after the ride began, if any. */
  let chosenClassId = null;

  const isRecording = () => recorder.store.getState().status === 'recording';
  const getStageType = () => run?.getStage().type ?? 'warmUp';
  const isRunActive = () => ACTIVE_STAGES.includes(getStageType());

  function buildSelectedProgram() {
    const classProgramId = chosenClassId ?? recorder.store.getState().setup?.classProgramId;
    return classProgramId ? buildProgram(classProgramId, programSettings.store.getState()) : null;
  }

  function setTicking(isTicking) {
    if (isTicking) {
      intervalId ??= clock.setInterval(
        isolateListener(() => advanceRun()),
        TICK_INTERVAL_MS,
      );
    } else if (intervalId !== null) {
      clock.clearInterval(intervalId);
      intervalId = null;
    }
  }

  function publishState() {
    setTicking(isRecording() && isRunActive());
    notification.setVisible(isRecording() && getStageType() === 'hold');
    const program = run?.program ?? buildSelectedProgram();
    const progress = run?.getProgress(recorder.getRidingTimeMs());
    store.setState(buildRunnerState({ t: i18n.t, program, progress }));
  }

  function advanceRun(commandCues = []) {
    const dueCues = isRunActive() ? run.advanceTo(recorder.getRidingTimeMs()) : [];
    announcer.announceCues(run.program, [...commandCues, ...dueCues]);
    runWriter.writeChanges();
    publishState();
  }

  function continueProgram() {
    if (isRecording() && getStageType() === 'hold') {
      advanceRun(run.releaseHold(recorder.getRidingTimeMs()));
    }
  }

  async function checkVoice() {
    store.setState({ isVoiceAvailable: await announcer.prepareVoice() });
  }

  /** Runs when the ride begins, as a program may be started from the watch with the phone locked. */
  async function prepareOutputs() {
    const { program } = store.getState();
    if (program) {
      checkVoice();
    }
    if (program?.hasHold) {
      const isPermitted = await notification.requestPermission();
      store.setState({ isLockScreenActionAvailable: Boolean(isPermitted) });
    }
  }

  function handleFix(fix) {
    lastFix = fix;
    if (isRunActive() && !fix.isPaused) {
      run.addFix(fix);
      if (recorder.getRidingTimeMs() - fix.ridingTimeMs <= MAX_LIVE_FIX_AGE_MS) {
        advanceRun();
      }
    }
  }

  function suspendRun() {
    if (isRunActive()) {
      announcer.stopSpeech();
      run.beginPause();
      runWriter.writeResult();
    }
  }

  function handleRecorderChange(ride, previous) {
    if (ride.status === previous.status) {
      return;
    }
    if (previous.status === 'recording') {
      suspendRun();
    }
    if (ride.status === 'idle') {
      run = null;
      lastFix = null;
      chosenClassId = null;
    }
    publishState();
    if (['idle', 'ended'].includes(previous.status) && ride.status !== 'ended') {
      prepareOutputs();
    }
  }

  function handleLanguageChange() {
    publishState();
    if (store.getState().program) {
      checkVoice();
    }
  }

  /** Between two runs, the ride follows the class that is chosen in the picker. */
  function handleSettingsChange({ classProgramId }) {
    if (store.getState().program && !isRunActive()) {
      run = null;
      chosenClassId = classProgramId;
      // A session is named after the class that was last ridden, not one that was only chosen.
      if (!recorder.store.getState().setup.programRuns?.length) {
        recorder.updateSetup({ classProgramId });
      }
      publishState();
      prepareOutputs();
    }
  }

  const subscriptions = [
    recorder.onFix(handleFix),
    recorder.store.subscribe(handleRecorderChange),
    programSettings.store.subscribe(handleSettingsChange),
  ];
  i18n.on('languageChanged', handleLanguageChange);
  publishState();

  return {
    store,
    checkVoice,
    continueProgram,

    startProgram() {
      const program = buildSelectedProgram();
      if (program && isRecording() && !isRunActive()) {
        const startMs = recorder.getRidingTimeMs();
        run = createProgramRun({ program, startMs, initialFix: lastFix });
        runWriter = createRunWriter({ recorder, run });
        advanceRun([run.getStage()]);
      }
    },

    repeatCue() {
      if (run && getStageType() !== 'countdown') {
        announcer.announceCues(run.program, [run.getStage()]);
      }
    },

    skipPhase() {
      if (isRecording() && getStageType() === 'phase') {
        advanceRun(run.skipPhase(recorder.getRidingTimeMs()));
      }
    },

    /** Returns to the warm-up. The phases ridden so far are kept as an incomplete run. */
    stopProgram() {
      if (isRunActive()) {
        suspendRun();
        run = null;
        recorder.setGaitOverride(null);
        publishState();
      }
    },

    async playTestCue() {
      await checkVoice();
      announcer.playTestCue();
    },

    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      i18n.off('languageChanged', handleLanguageChange);
      suspendRun();
      setTicking(false);
      notification.dispose();
    },
  };
}

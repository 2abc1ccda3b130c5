import './WatchControls.css';

import { useEffect, useState, useSyncExternalStore } from 'react';

import { createFormatters } from '../../src/i18n/createFormatters';

const STATUS_MESSAGES = {
  unavailable: 'Open Hovtakt on your phone',
  ready: 'Ready to ride',
  ended: 'Save the ride on your phone',
};
const PROGRAM_COMMANDS = {
  ready: { startProgram: 'Start program' },
  holding: { continueProgram: 'Lap changed – continue' },
  finished: { startProgram: 'Ride it again' },
};

/** Returns the button labels by command type, as docs/watch.md lists them. */
function getCommandLabels({ status, durationS, programStatus }) {
  const labelsByStatus = {
    ready: { start: 'Start' },
    recording: { ...PROGRAM_COMMANDS[programStatus], pause: 'Pause' },
    paused: { resume: durationS === 0 ? 'Start' : 'Resume', end: 'End' },
  };
  return labelsByStatus[status] ?? {};
}

function RideValues({ clock, state }) {
  const { formatElapsedTime, formatKilometres } = createFormatters({ language: 'en', clock });
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), 250);
    return () => clearInterval(timer);
  }, [clock]);
  const isPaused = state.status === 'paused';
  const stateAgeS = isPaused ? 0 : Math.max(0, nowMs - state.sentAtMs) / 1000;
  return (
    <>
      <strong>{formatElapsedTime(state.durationS + stateAgeS)}</strong>
      <p>{formatKilometres(state.distanceM, 2)} km</p>
      <p>{isPaused ? 'Paused' : `${state.gaitLabel} ${state.tempoLabel}`}</p>
      <p>{state.phaseLabel}</p>
    </>
  );
}

/** A stand-in for both watch apps, which speaks their protocol. */
export function WatchControls({ services: { clock, watchConnectivity } }) {
  const lastState = useSyncExternalStore(watchConnectivity.onState, watchConnectivity.getLastState);
  const state = lastState ?? { status: 'unavailable' };
  const message = STATUS_MESSAGES[state.status];
  const sendCommand = type =>
    watchConnectivity.emitCommand({ commandId: crypto.randomUUID(), type, sentAtMs: clock.now() });
  return (
    <fieldset>
      <legend>Watch</legend>
      <div className="watch">
        {message ? <p>{message}</p> : <RideValues clock={clock} state={state} />}
        {Object.entries(getCommandLabels(state)).map(([type, label]) => (
          <button key={type} type="button" onClick={() => sendCommand(type)}>
            {label}
          </button>
        ))}
      </div>
    </fieldset>
  );
}

import { useEffect, useReducer } from 'react';

const REFRESH_INTERVAL_MS = 250;
const VISIBLE_CUE_COUNT = 5;

/** Shows what the rider would hear and feel, and the lock screen's notification actions. */
export function ProgramControls({
  services: { localNotifications, textToSpeech, vibration },
  simulation: { settings },
}) {
  const [, refreshPanel] = useReducer(count => count + 1, 0);
  const lastPattern = vibration.playedCues.at(-1);
  const actions = localNotifications.getShown().flatMap(notification => notification.actions ?? []);

  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <fieldset>
      <legend>Class program</legend>
      <label>
        Rider follows the cues on an oval
        <input
          type="checkbox"
          defaultChecked={settings.isFollowingProgram}
          onChange={event => (settings.isFollowingProgram = event.target.checked)}
        />
      </label>
      <label>
        Voice installed
        <input
          type="checkbox"
          defaultChecked
          onChange={event => textToSpeech.setVoiceAvailable(event.target.checked)}
        />
      </label>
      <ul aria-label="Spoken cues">
        {textToSpeech.spokenTexts.slice(-VISIBLE_CUE_COUNT).map((text, index) => (
          <li key={index}>“{text}”</li>
        ))}
      </ul>
      <p>
        {lastPattern
          ? `Last vibration: ${lastPattern.pulseCount} × ${lastPattern.pulseMs} ms`
          : 'No cues yet.'}
      </p>
      {actions.map(({ id, title }) => (
        <button key={id} onClick={() => localNotifications.emitAction({ actionId: id })}>
          Lock screen: {title}
        </button>
      ))}
    </fieldset>
  );
}

import { getLanguageTag } from '../i18n/createFormatters';
import { getCueText } from './cueTexts';

const ACKNOWLEDGEMENT_PATTERN = { pulseCount: 1, pulseMs: 120, gapMs: 0 };
// iOS ignores pulseMs, so the riding cues differ in pulseCount or gapMs.
const VIBRATION_PATTERNS = {
  countdown: ACKNOWLEDGEMENT_PATTERN,
  approach: ACKNOWLEDGEMENT_PATTERN,
  gpsRestored: ACKNOWLEDGEMENT_PATTERN,
  advance: { pulseCount: 1, pulseMs: 400, gapMs: 0 },
  phase: { pulseCount: 2, pulseMs: 700, gapMs: 500 },
  longSide: { pulseCount: 3, pulseMs: 150, gapMs: 100 },
  shortSide: { pulseCount: 2, pulseMs: 150, gapMs: 100 },
  hold: { pulseCount: 4, pulseMs: 700, gapMs: 500 },
  finish: { pulseCount: 3, pulseMs: 700, gapMs: 500 },
  gpsLost: { pulseCount: 6, pulseMs: 150, gapMs: 100 },
};

/** Delivers cues by voice and vibration. Without a voice in the app's language it only vibrates. */
export function createAnnouncer({ services: { textToSpeech, vibration }, i18n }) {
  let isVoiceAvailable = true;

  function playCue(text, type) {
    vibration.playCue(VIBRATION_PATTERNS[type]);
    if (isVoiceAvailable) {
      textToSpeech.speak(text);
    }
  }

  return {
    stopSpeech: () => textToSpeech.stop(),
    playTestCue: () => playCue(i18n.t('programs.cues.test'), 'phase'),

    /** Resolves to whether the phone has a voice for the app's language. */
    async prepareVoice() {
      ({ isVoiceAvailable } = await textToSpeech.prepare(getLanguageTag(i18n.language)));
      return isVoiceAvailable;
    },

    /** Simultaneous cues become one utterance, because speech interrupts earlier speech. */
    announceCues(program, cues) {
      if (cues.length > 0) {
        playCue(cues.map(cue => getCueText(i18n.t, program, cue)).join(' '), cues.at(-1).type);
      }
    },
  };
}

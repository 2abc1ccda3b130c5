import Tts from 'react-native-tts';

// The native method takes a boolean, which the library leaves undefined by default.
const STOP_AT_WORD_BOUNDARY = false;

/** Speech fails during a phone call or without an engine. The cue's vibration still plays. */
function logSpeechError(error) {
  console.warn(`Text-to-speech failed: ${error.message}`);
}

function stop() {
  Tts.stop(STOP_AT_WORD_BOUNDARY).catch(logSpeechError);
}

export const textToSpeech = {
  stop,

  async prepare(languageTag) {
    try {
      await Tts.getInitStatus();
      await Tts.setIgnoreSilentSwitch('ignore');
      await Tts.setDucking(true);
      await Tts.setDefaultLanguage(languageTag);
      return { isVoiceAvailable: true };
    } catch (error) {
      logSpeechError(error);
      return { isVoiceAvailable: false };
    }
  },

  speak(text) {
    // Utterances queue otherwise. Calls to one native module run in order.
    stop();
    Tts.speak(text).catch(logSpeechError);
  },
};

export function createFakeTextToSpeech() {
  const spokenTexts = [];
  let isVoiceAvailable = true;
  return {
    prepare: async () => ({ isVoiceAvailable }),
    speak(text) {
      spokenTexts.push(text);
    },
    stop() {},

    spokenTexts,
    setVoiceAvailable(isAvailable) {
      isVoiceAvailable = isAvailable;
    },
  };
}

export function createFakeVibration() {
  const playedCues = [];
  const playedHaptics = [];
  return {
    playCue(pattern) {
      playedCues.push(pattern);
    },
    playHaptic(kind) {
      playedHaptics.push(kind);
    },

    playedCues,
    playedHaptics,
  };
}

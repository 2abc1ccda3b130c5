export function getCueModeLabel(t, { cueMode, ovalLengthM }) {
  return cueMode === 'track'
    ? t('programs.oval', { ovalLengthM })
    : t('programs.cueModes.timetable');
}

export const getLapLabel = (t, { lapCount }) =>
  t(lapCount === 1 ? 'programs.fullLap' : 'programs.halfLap');

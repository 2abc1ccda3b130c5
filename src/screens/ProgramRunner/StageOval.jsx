import { useTranslation } from 'react-i18next';

import { useRunnerState } from '../../components/programs/useRunnerState';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { OvalProgress } from './OvalProgress';

// Further from the short side than this, the lap counter does not know the distance to it.
const MAX_KNOWN_APPROACH_M = 50;

function RidingTimeOval({ isFinished }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatElapsedTime } = useFormatters();
  const durationS = useRecorderState(state => state.durationS);
  return (
    <OvalProgress
      endLap={isFinished ? 1 : 0}
      color={colors.success}
      value={formatElapsedTime(durationS)}
      caption={t('programs.runner.ridingTime')}
    />
  );
}

export function StageOval({ program, stage, phaseIndex, rein }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatElapsedTime } = useFormatters();
  const remaining = useRunnerState(state => state.remaining);
  const fraction = useRunnerState(state => state.fraction);

  if (stage === 'warmUp' || stage === 'finish') {
    return <RidingTimeOval isFinished={stage === 'finish'} />;
  }

  const phase = program.phases[phaseIndex];
  const appearance = {
    color: stage === 'phase' ? colors.gait[phase.gait] : colors.secondaryText,
    caption: t(`programs.runner.captions.${stage}`, { context: program.cueMode }),
  };
  const distanceLabel = t('programs.runner.remainingDistance', { distanceM: remaining });

  if (stage === 'countdown' || program.cueMode === 'timetable') {
    const value = stage === 'phase' ? formatElapsedTime(remaining) : String(remaining);
    return <OvalProgress {...appearance} endLap={fraction} value={value} />;
  }
  if (stage === 'approach') {
    const value = remaining > MAX_KNOWN_APPROACH_M ? t('programs.runner.walkOn') : distanceLabel;
    return <OvalProgress {...appearance} value={value} />;
  }
  const startLap = program.phases
    .slice(0, phaseIndex)
    .reduce((sum, { lapCount }) => sum + lapCount, 0);
  const endLap = startLap + (rein === 'right' ? -1 : 1) * fraction * phase.lapCount;
  return <OvalProgress {...appearance} startLap={startLap} endLap={endLap} value={distanceLabel} />;
}

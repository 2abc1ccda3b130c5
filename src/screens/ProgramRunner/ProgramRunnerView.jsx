import playIcon from '@iconify-icons/mdi/play';
import replayIcon from '@iconify-icons/mdi/replay';
import tuneIcon from '@iconify-icons/mdi/tune-variant';
import volumeIcon from '@iconify-icons/mdi/volume-high';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { getProgramTitle } from '../../classPrograms/cueTexts';
import { Button } from '../../components/Button';
import { getCueModeLabel } from '../../components/programs/programLabels';
import { useRunnerState } from '../../components/programs/useRunnerState';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useUserRuntime } from '../../runtime/contexts';
import { HoldButton } from './HoldButton';
import { PhaseChecklist } from './PhaseChecklist';
import { RunActions } from './RunActions';
import { RunnerNotices } from './RunnerNotices';
import { StageOval } from './StageOval';
import { StageTitle } from './StageTitle';

const selectProgress = ({ program, stage, phaseIndex, rein }) => ({
  program,
  stage,
  phaseIndex,
  rein,
});

/** The whole screen of a ride with a class program. The ride's own parts are passed in. */
export function ProgramRunnerView({ notices, controls, headerAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programRunner } = useUserRuntime();
  const isCompact = useIsCompact();
  const progress = useRunnerState(useShallow(selectProgress));
  const isPaused = useRecorderState(state => state.status !== 'recording');
  const { program, stage, phaseIndex, rein } = progress;
  const isBetweenRuns = stage === 'warmUp' || stage === 'finish';

  if (!program) {
    return null;
  }

  const overlineParts = [
    getCueModeLabel(t, program),
    rein && !isCompact && t(`programs.reins.${rein}`),
  ];
  const header = (
    <ScreenHeader
      dismissal="none"
      title={getProgramTitle(t, program.id)}
      overline={overlineParts.filter(Boolean).join(' · ')}
    >
      {headerAction}
      <RoundIconButton
        size="saddle"
        icon={isBetweenRuns ? tuneIcon : volumeIcon}
        label={t(isBetweenRuns ? 'programs.runner.change' : 'programs.runner.repeat')}
        onPress={
          isBetweenRuns ? () => navigation.navigate('ProgramPicker') : programRunner.repeatCue
        }
      />
    </ScreenHeader>
  );
  const runActions = isBetweenRuns ? null : (
    <RunActions isSkipDisabled={isPaused || stage !== 'phase'} />
  );
  const footer = (
    <Column gap="md">
      {isBetweenRuns && !isPaused ? (
        <Button
          size="saddle"
          icon={stage === 'finish' ? replayIcon : playIcon}
          label={t(stage === 'finish' ? 'programs.runner.restart' : 'programs.runner.start')}
          onPress={programRunner.startProgram}
        />
      ) : null}
      {controls}
    </Column>
  );

  return (
    <Screen header={header} footer={footer}>
      {notices}
      <RunnerNotices program={program} stage={stage} isPaused={isPaused} />
      {stage === 'hold' ? (
        <HoldButton nextPhaseId={program.phases[phaseIndex].id} isPaused={isPaused} />
      ) : (
        <>
          <StageOval {...progress} />
          <StageTitle {...progress} />
          {/* On a small phone, the actions would otherwise take scrolling from the saddle. */}
          {isCompact ? runActions : null}
          <PhaseChecklist program={program} phaseIndex={phaseIndex} />
          {isCompact ? null : runActions}
        </>
      )}
    </Screen>
  );
}

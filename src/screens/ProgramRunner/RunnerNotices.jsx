import bellOffIcon from '@iconify-icons/mdi/bell-off-outline';
import gpsOffIcon from '@iconify-icons/mdi/crosshairs-off';
import pauseIcon from '@iconify-icons/mdi/pause';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { MissingVoiceBanner } from '../../components/programs/MissingVoiceBanner';
import { useRunnerState } from '../../components/programs/useRunnerState';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { useServices } from '../../runtime/contexts';

function WarmUpNotices({ program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deepLinks } = useServices();
  const hasNoSignal = useRecorderState(state => state.gpsQuality === 'lost');
  const isActionAvailable = useRunnerState(state => state.isLockScreenActionAvailable);
  return (
    <>
      {hasNoSignal && program.cueMode === 'track' ? (
        <Banner
          icon={gpsOffIcon}
          message={t('programs.runner.gpsMissing')}
          onPress={() => navigation.navigate('ProgramPicker')}
        />
      ) : null}
      <MissingVoiceBanner />
      {program.hasHold && !isActionAvailable ? (
        <Banner
          tone="accent"
          icon={bellOffIcon}
          message={t('programs.runner.notificationsOff')}
          onPress={() => deepLinks.openSystemSettings()}
        />
      ) : null}
    </>
  );
}

export function RunnerNotices({ program, stage, isPaused }) {
  const { t } = useTranslation();
  const isGpsLost = useRunnerState(state => state.isGpsLost);

  if (stage === 'warmUp') {
    return <WarmUpNotices program={program} />;
  }
  if (stage === 'finish') {
    return null;
  }
  if (isPaused) {
    return <Banner tone="accent" icon={pauseIcon} message={t('programs.runner.paused')} />;
  }
  return isGpsLost ? <Banner icon={gpsOffIcon} message={t('programs.runner.gpsLost')} /> : null;
}

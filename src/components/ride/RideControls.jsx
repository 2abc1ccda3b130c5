import pauseIcon from '@iconify-icons/mdi/pause';
import playIcon from '@iconify-icons/mdi/play';
import stopIcon from '@iconify-icons/mdi/stop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { getRideStage } from '../../recording/recorderState';
import { useUserRuntime } from '../../runtime/contexts';
import { Button } from '../Button';
import { Row } from '../Stack';
import { useRecorderState } from './useRecorderState';

/** Pause or Resume, and End. A ride that is still waiting has nothing to save, so it is cancelled. */
export function RideControls() {
  const { t } = useTranslation();
  const { recorder, services } = useUserRuntime();
  const isCompact = useIsCompact();
  const stage = useRecorderState(getRideStage);

  const endControl = {
    variant: 'light',
    icon: stopIcon,
    label: t('record.end'),
    command: recorder.end,
  };
  const resumeControl = { variant: 'primary', icon: playIcon, command: recorder.resume };
  const controls = {
    waiting: [
      { ...resumeControl, label: t('record.start') },
      { variant: 'muted', label: t('common.cancel'), command: recorder.clear },
    ],
    recording: [
      { variant: 'muted', icon: pauseIcon, label: t('record.pause'), command: recorder.pause },
      endControl,
    ],
    paused: [{ ...resumeControl, label: t('common.continue') }, endControl],
  }[stage];

  return (
    <Row gap="md">
      {controls?.map(({ command, icon, ...props }, index) => (
        <Button
          key={index}
          size="saddle"
          icon={isCompact ? undefined : icon}
          style={styles.button}
          onPress={() => {
            command();
            services.vibration.playHaptic('selection');
          }}
          {...props}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

import pauseIcon from '@iconify-icons/mdi/pause-circle';
import watchIcon from '@iconify-icons/mdi/watch-variant';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { GaitBar, GaitDot } from '../../components/GaitBar';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { RideDistanceMetric } from '../../components/ride/RideDistanceMetric';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { useRideHorseName } from '../../components/ride/useRideHorseName';
import { Column, Row } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatters } from '../../i18n/useFormatters';
import { getRideStage } from '../../recording/recorderState';

function MotionLabel() {
  const { t } = useTranslation();
  const variant = useIsCompact() ? 'heading' : 'title';
  const stage = useRecorderState(getRideStage);
  const gait = useRecorderState(state => state.gait);
  const tempo = useRecorderState(state => state.tempo);

  if (stage === 'paused' || stage === 'waiting') {
    const color = stage === 'paused' ? 'warningText' : 'accentText';
    return (
      <Row gap="sm">
        <Icon icon={stage === 'paused' ? pauseIcon : watchIcon} color={color} />
        <AppText role="heading" variant={variant} color={color}>
          {t(`record.motion.${stage}`)}
        </AppText>
      </Row>
    );
  }
  return (
    <Row gap="sm" style={styles.shrinking}>
      {gait ? <GaitDot gait={gait} size={14} /> : null}
      <AppText role="heading" variant={variant}>
        {gait ? t(`common.gaits.${gait}`) : t('record.motion.unknown')}
      </AppText>
      {tempo ? (
        <AppText variant="lead" color="secondaryText" numberOfLines={1} style={styles.shrinking}>
          {t(`common.tempos.${tempo}`)}
        </AppText>
      ) : null}
    </Row>
  );
}

function RideTimer() {
  const { formatElapsedTime } = useFormatters();
  const isCompact = useIsCompact();
  const durationS = useRecorderState(state => state.durationS);
  const isRecording = useRecorderState(state => state.status === 'recording');
  return (
    <AppText
      role="timer"
      variant="timer"
      color={isRecording ? 'text' : 'secondaryText'}
      allowFontScaling={false}
      style={isCompact ? styles.compactTimer : null}
    >
      {formatElapsedTime(durationS)}
    </AppText>
  );
}

function RideMetrics() {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const speedMs = useRecorderState(state => (state.status === 'recording' ? state.speedMs : 0));
  const isSpeedUnknown = useRecorderState(state => state.gpsQuality === 'lost');
  return (
    <Row gap="md">
      <RideDistanceMetric style={styles.flexible} />
      <Metric
        size="hero"
        label={t('record.speed')}
        value={isSpeedUnknown ? '–' : formatSpeed(speedMs)}
        unit={t('common.units.kmh')}
        style={styles.flexible}
      />
    </Row>
  );
}

function RideGaitBar() {
  return <GaitBar gaitRuns={useRecorderState(state => state.gaitRuns)} />;
}

/** Each part subscribes to its own values, so a fix renders only the parts that changed. */
export function RideReadout() {
  const horseName = useRideHorseName();
  const isCompact = useIsCompact();
  return (
    <Column gap={isCompact ? 'sm' : 'lg'}>
      <Column gap="xs">
        <Row gap="md">
          <MotionLabel />
          <AppText
            variant="control"
            color="secondaryText"
            align="right"
            numberOfLines={1}
            style={styles.flexible}
          >
            {isCompact ? null : horseName}
          </AppText>
        </Row>
        <RideTimer />
        <RideMetrics />
      </Column>
      <RideGaitBar />
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinking: { flexShrink: 1 },
  compactTimer: { fontSize: 64, lineHeight: 70, letterSpacing: -2 },
});

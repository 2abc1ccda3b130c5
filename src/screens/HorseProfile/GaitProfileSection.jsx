import resetIcon from '@iconify-icons/mdi/restore';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useToast } from '../../components/overlays/Toast';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SectionTitle } from '../../components/SectionTitle';
import { Column, Row } from '../../components/Stack';
import { useGaitProfile, useResetGaitCalibration } from '../../data/gaitCalibration/hooks';
import { getShortHorseName } from '../../data/horses/horseNames';
import { hasPermission } from '../../data/horses/permissions';
import { useFormatters } from '../../i18n/useFormatters';
import { GAITS } from '../../recording/gaits';
import { createThemedStyles, useTheme } from '../../theme';

// The slowest and the fastest gait have no outer boundary.
const RANGE_KINDS = { walk: 'below', pace: 'above' };

function SpeedRangeRow({ gait, speedRanges }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatSpeed } = useFormatters();
  const { minSpeedMs, maxSpeedMs } = speedRanges[gait];
  const scaleMinSpeedMs = speedRanges.walk.minSpeedMs;
  const toPercent = speedMs =>
    `${(100 * speedMs) / (speedRanges.pace.maxSpeedMs - scaleMinSpeedMs)}%`;
  const name = t(`common.gaits.${gait}`);
  const range = t(`progress.calibration.ranges.${RANGE_KINDS[gait] ?? 'between'}`, {
    min: formatSpeed(minSpeedMs),
    max: formatSpeed(maxSpeedMs),
  });
  const barStyle = {
    left: toPercent(minSpeedMs - scaleMinSpeedMs),
    width: toPercent(maxSpeedMs - minSpeedMs),
    backgroundColor: colors.gait[gait],
  };
  return (
    <Column accessible role="group" aria-label={`${name} ${range}`} gap="xs">
      <Row justify="space-between" gap="sm" isWrapping>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="control" color="secondaryText">
          {range}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, barStyle]} />
      </View>
    </Column>
  );
}

function ResetButton({ horse }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const resetCalibration = useResetGaitCalibration(horse.id);

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: t('progress.calibration.reset.title', { horse: getShortHorseName(horse.name) }),
      message: t('progress.calibration.reset.message'),
      confirmLabel: t('progress.calibration.reset.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      resetCalibration.mutate(undefined, { onError: showErrorToast });
    }
  }

  return (
    <Button
      variant="muted"
      size="small"
      icon={resetIcon}
      label={t('progress.calibration.reset.action')}
      isBusy={resetCalibration.isPending}
      onPress={handlePress}
    />
  );
}

function GaitProfileCard({
  horse,
  profile: { correctedRideCount, intermediateGait, speedRanges },
}) {
  const { t } = useTranslation();
  const canReset = correctedRideCount > 0 && hasPermission(horse, 'edit');
  const textValues = { count: correctedRideCount, horse: getShortHorseName(horse.name) };
  return (
    <Card>
      <Column>
        <AppText variant="subheading">{t('progress.calibration.source', textValues)}</AppText>
        <AppText variant="secondary">{t('progress.calibration.hint', textValues)}</AppText>
      </Column>
      {GAITS.map(gait => (
        <SpeedRangeRow key={gait} gait={gait} speedRanges={speedRanges} />
      ))}
      <AppText variant="secondary">{t(`progress.calibration.guess.${intermediateGait}`)}</AppText>
      {canReset ? <ResetButton horse={horse} /> : null}
    </Card>
  );
}

/** The speed ranges by which new rides of an own horse are labelled. */
export function GaitProfileSection({ horse }) {
  const { t } = useTranslation();
  const skeleton = (
    <LoadingSkeleton>
      <SkeletonBlock height={360} />
    </LoadingSkeleton>
  );
  return (
    <>
      <SectionTitle title={t('progress.calibration.title')} />
      <QueryBoundary query={useGaitProfile(horse.id)} skeleton={skeleton}>
        {profile => <GaitProfileCard horse={horse} profile={profile} />}
      </QueryBoundary>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.mutedSurface },
  bar: { height: 8, borderRadius: radii.pill },
}));

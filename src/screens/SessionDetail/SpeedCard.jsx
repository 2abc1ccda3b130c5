import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { Metric } from '../../components/Metric';
import { getQueryError } from '../../components/QueryBoundary';
import { SectionTitle } from '../../components/SectionTitle';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { SpeedChart } from './SpeedChart';
import { buildSpeedSeries, calculateTopSpeedMs } from './speedSeries';

function SpeedAnalysis({ session: { distanceM, durationS, gaitRuns }, pointLists }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const series = useMemo(() => buildSpeedSeries(pointLists, durationS), [pointLists, durationS]);
  const topSpeedMs = useMemo(() => calculateTopSpeedMs(pointLists), [pointLists]);
  const unit = t('common.units.kmh');
  return (
    <>
      <Row gap="xxl" isWrapping>
        <Metric
          label={t('sessions.speed.mean')}
          value={formatSpeed(distanceM / durationS)}
          unit={unit}
        />
        <Metric label={t('sessions.speed.top')} value={formatSpeed(topSpeedMs)} unit={unit} />
      </Row>
      <SpeedChart series={series} gaitRuns={gaitRuns} durationS={durationS} />
    </>
  );
}

function MissingTrack({ trackQuery }) {
  const { t } = useTranslation();
  if (!getQueryError(trackQuery)) {
    return (
      <LoadingSkeleton>
        <SkeletonBlock width="60%" height={48} radius="sm" />
        <SkeletonBlock height={164} radius="sm" />
      </LoadingSkeleton>
    );
  }
  return (
    <>
      <AppText color="secondaryText">{t('sessions.speed.unavailable')}</AppText>
      <Button
        variant="muted"
        size="small"
        label={t('common.retry')}
        onPress={() => {
          trackQuery.refetch();
        }}
      />
    </>
  );
}

export function SpeedCard({ session, trackQuery, pointLists }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('sessions.speed.title')} />
      <Card>
        {trackQuery.data ? (
          <SpeedAnalysis session={session} pointLists={pointLists} />
        ) : (
          <MissingTrack trackQuery={trackQuery} />
        )}
      </Card>
    </>
  );
}

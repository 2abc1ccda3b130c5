import chartIcon from '@iconify-icons/mdi/chart-line';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getShortHorseName } from '../../data/horses/horseNames';
import { hasPermission } from '../../data/horses/permissions';
import { useHorseProgress } from '../../data/progress/hooks';
import { useToday } from '../../hooks/useClockValue';
import { CalendarCard } from './CalendarCard';
import { DistanceCard } from './DistanceCard';
import { GaitTimeCard } from './GaitTimeCard';
import { PeriodPicker } from './PeriodPicker';
import { containsDate, getPeriod } from './periods';
import { PeriodTotalsCard } from './PeriodTotalsCard';
import { sumPeriod } from './progressTotals';
import { ToltSpeedCard } from './ToltSpeedCard';
import { WeekComparisonCard } from './WeekComparisonCard';

const SKELETON = (
  <LoadingSkeleton>
    <SkeletonBlock height={150} />
    <SkeletonBlock height={180} />
    <SkeletonBlock height={180} />
  </LoadingSkeleton>
);

function EmptyProgress({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canImport = hasPermission(horse, 'log_session');
  const action = {
    label: t('gpx.importAction'),
    onPress: () => navigation.navigate('GpxImport', { horseId: horse.id }),
  };
  return (
    <EmptyState
      icon={chartIcon}
      title={t('progress.empty.title')}
      message={t(canImport ? 'progress.empty.message' : 'horses.diary.nothingShared', {
        horse: getShortHorseName(horse.name),
      })}
      action={canImport ? action : null}
    />
  );
}

function PeriodCards({ horse, progress, period, today }) {
  const { t } = useTranslation();
  const totals = sumPeriod(progress.days, period);
  const isCurrentWeek = period.unit === 'week' && containsDate(period, today);
  return (
    <>
      <PeriodTotalsCard totals={totals} />
      {isCurrentWeek ? <WeekComparisonCard horseId={horse.id} /> : null}
      {totals.distanceM > 0 ? <DistanceCard days={progress.days} period={period} /> : null}
      <CalendarCard progress={progress} period={period} today={today} />
      <GaitTimeCard gaitShares={totals.gaitShares} />
      {totals.toltSpeedMs === null ? null : (
        <ToltSpeedCard days={progress.days} period={period} meanSpeedMs={totals.toltSpeedMs} />
      )}
      {horse.role ? null : (
        <AppText variant="secondary" align="center">
          {t('progress.sharedOnly')}
        </AppText>
      )}
    </>
  );
}

export function ProgressTab({ horse }) {
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('week', today));
  const query = useHorseProgress(horse.id, period);

  if (query.data?.firstSessionDate === null && query.data.days.length === 0) {
    return <EmptyProgress horse={horse} />;
  }
  return (
    <>
      <PeriodPicker
        period={period}
        minDate={query.data?.firstSessionDate === null ? today : query.data?.firstSessionDate}
        maxDate={today}
        onChange={setPeriod}
      />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {progress => (
          <PeriodCards horse={horse} progress={progress} period={period} today={today} />
        )}
      </QueryBoundary>
    </>
  );
}

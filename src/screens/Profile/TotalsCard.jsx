import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { GaitBar } from '../../components/GaitBar';
import { Metric } from '../../components/Metric';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { GaitLegend } from '../../components/sessions/GaitLegend';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';

const PERIODS = ['month', 'year', 'allTime'];
const WHOLE_NUMBER_THRESHOLD = 100;

function buildCumulativeRuns(gaitTotals) {
  let endS = 0;
  return gaitTotals.map(({ gait, durationS }) => {
    endS += durationS;
    return { gait, endS };
  });
}

export function TotalsCard({ totals }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [period, setPeriod] = useState('allTime');
  const { sessionCount, distanceM, durationS, gaits } = totals[period];
  const gaitRuns = buildCumulativeRuns(gaits);
  const formatTotal = value =>
    formatNumber(value, value > 0 && value < WHOLE_NUMBER_THRESHOLD ? 1 : 0);

  return (
    <Card>
      <SegmentedPicker
        label={t('people.totals.period')}
        options={PERIODS.map(value => ({ value, label: t(`people.totals.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Row gap="md" isWrapping>
        <Metric
          label={t('people.totals.sessions')}
          value={formatNumber(sessionCount)}
          style={styles.metric}
        />
        <Metric
          label={t('people.totals.distance')}
          value={formatTotal(distanceM / 1000)}
          unit={t('common.units.km')}
          style={styles.metric}
        />
        <Metric
          label={t('people.totals.time')}
          value={formatTotal(durationS / 3600)}
          unit={t('common.units.h')}
          style={styles.metric}
        />
      </Row>
      {gaitRuns.length > 0 ? (
        <>
          <GaitBar gaitRuns={gaitRuns} />
          <GaitLegend gaitRuns={gaitRuns} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ metric: { flexGrow: 1 } });

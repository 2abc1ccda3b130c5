import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { GaitBar, GaitDot } from '../../components/GaitBar';
import { formatShare } from '../../components/sessions/GaitLegend';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartCard } from './ChartCard';

function toGaitRuns(gaitShares) {
  let endS = 0;
  return gaitShares.map(({ gait, durationS }) => {
    endS += durationS;
    return { gait, endS };
  });
}

export function GaitTimeCard({ gaitShares }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <ChartCard title={t('progress.gaits.title')}>
      {gaitShares.length === 0 ? (
        <AppText color="secondaryText">{t('progress.gaits.empty')}</AppText>
      ) : (
        <GaitBar gaitRuns={toGaitRuns(gaitShares)} height={20} />
      )}
      {gaitShares.map(({ gait, durationS, share }) => (
        <Row key={gait} accessible gap="sm">
          <GaitDot gait={gait} size={10} />
          <AppText variant="bodyStrong" style={styles.name}>
            {t(`common.gaits.${gait}`)}
          </AppText>
          <AppText variant="secondary">{formatDuration(durationS)}</AppText>
          <AppText variant="rowNumber" align="right" style={styles.share}>
            {formatShare(t, share)}
          </AppText>
        </Row>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, share: { minWidth: 48 } });

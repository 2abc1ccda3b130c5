import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Metric } from '../../components/Metric';
import { RideDistanceMetric } from '../../components/ride/RideDistanceMetric';
import { RideMap } from '../../components/ride/RideMap';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { GaitLegend } from '../../components/sessions/GaitLegend';
import { Column, Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const MAP_PADDING = { top: 16, right: 24, bottom: 16, left: 24 };

function RideTotals() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatElapsedTime } = useFormatters();
  const durationS = useRecorderState(state => state.durationS);
  const gaitRuns = useRecorderState(state => state.gaitRuns);
  return (
    <Column gap="sm" style={styles.totals}>
      <Row gap="md">
        <RideDistanceMetric style={styles.metric} />
        <Metric
          size="hero"
          label={t('record.time')}
          value={formatElapsedTime(durationS)}
          style={styles.metric}
        />
      </Row>
      <GaitLegend gaitRuns={gaitRuns} />
    </Column>
  );
}

export function CurrentRideCard() {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <RideMap padding={MAP_PADDING} />
      </View>
      <RideTotals />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexGrow: 1,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  map: { flexGrow: 1, minHeight: 80 },
  totals: { paddingHorizontal: spacing.xxl, paddingTop: spacing.md, paddingBottom: spacing.xl },
  metric: { flex: 1 },
}));

import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Metric } from '../../components/Metric';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

export function PeriodTotalsCard({ totals: { distanceM, durationS, sessionCount } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatKilometres } = useFormatters();
  return (
    <Card variant="accent" style={styles.card}>
      <View style={styles.watermark}>
        <Icon icon={horseshoeIcon} size={190} color="onFill" />
      </View>
      <Metric
        isOnFill
        size="hero"
        label={t('progress.measures.distanceM')}
        value={formatKilometres(distanceM)}
        unit={t('common.units.km')}
      />
      <Row gap="xxl" isWrapping>
        <Metric isOnFill label={t('progress.measures.sessionCount')} value={sessionCount} />
        <Metric
          isOnFill
          label={t('progress.measures.durationS')}
          value={formatDuration(durationS)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xl, overflow: 'hidden' },
  watermark: {
    position: 'absolute',
    top: -24,
    right: -36,
    opacity: 0.1,
    transform: [{ rotate: '18deg' }],
  },
}));

import { useTranslation } from 'react-i18next';

import { calculateGaitShares } from '../../recording/gaitRuns';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { GaitDot } from '../GaitBar';
import { Row } from '../Stack';

export function formatShare(t, share) {
  const percent = Math.round(share * 100);
  return percent === 0 ? t('sessions.shareBelowOnePercent') : t('sessions.share', { percent });
}

/** Names the colours of a `GaitBar` or a route, with each gait's share of the time. */
export function GaitLegend({ gaitRuns }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.legend}>
      {calculateGaitShares(gaitRuns).map(({ gait, share }) => (
        <Row key={gait} gap="xs" accessible>
          <GaitDot gait={gait} />
          <AppText variant="caption" color="text">
            {t(`common.gaits.${gait}`)}
          </AppText>
          <AppText variant="caption" color="text" style={styles.share}>
            {formatShare(t, share)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  share: { fontWeight: '700' },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPhaseName } from '../../classPrograms/cueTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Metric } from '../Metric';
import { Column, Row } from '../Stack';
import { formatChange } from './formatChange';

function ComparedMetric({ label, value, change }) {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <Metric size="row" label={label} value={value} />
      {change ? (
        <AppText
          variant="caption"
          color="accentText"
          aria-label={t('programs.review.changeLabel', { change })}
        >
          {change}
        </AppText>
      ) : null}
    </Column>
  );
}

/** One phase's measurements, under a bar that shows its speed relative to `maxSpeedMs`. */
export function PhaseReviewRow({ phase, maxSpeedMs }) {
  const { t } = useTranslation();
  const { formatElapsedTime, formatSpeed } = useFormatters();
  const styles = useStyles();
  const { colors } = useTheme();
  const hasSpeed = phase.avgSpeedMs !== null;
  const fill = {
    width: `${maxSpeedMs > 0 ? (100 * phase.avgSpeedMs) / maxSpeedMs : 0}%`,
    backgroundColor: colors.gait[phase.gait] ?? colors.secondaryText,
  };
  const formatSeconds = change => t('programs.review.durationChange', { change });

  return (
    <Column gap="sm" style={styles.row}>
      <AppText variant="bodyStrong">{getPhaseName(t, phase.phaseId)}</AppText>
      {hasSpeed ? (
        <View aria-hidden style={styles.bar}>
          <View style={[styles.bar, fill]} />
        </View>
      ) : null}
      <Row gap="sm" align="flex-start">
        <ComparedMetric
          label={t('programs.review.time')}
          value={formatElapsedTime(phase.durationS)}
          change={formatChange(phase.durationChangeS, formatSeconds)}
        />
        {hasSpeed ? (
          <>
            <ComparedMetric
              label={t('programs.review.speed')}
              value={formatSpeed(phase.avgSpeedMs)}
              change={formatChange(phase.speedChangeMs, formatSpeed)}
            />
            <ComparedMetric
              label={t('programs.review.variation')}
              value={t('programs.review.variationValue', { speed: formatSpeed(phase.speedStdDev) })}
              change={formatChange(phase.speedStdDevChange, formatSpeed)}
            />
          </>
        ) : null}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.mutedSurface },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPhaseName } from '../../classPrograms/cueTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Metric } from '../Metric';
import { Column, Row } from '../Stack';
import { formatChange } from './formatChange';

function ComparedMetric({ label, value, change, ...props }) {
  const { t } = useTranslation();
  return (
    <Column {...props}>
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
  const fill = {
    width: `${maxSpeedMs > 0 ? (100 * phase.avgSpeedMs) / maxSpeedMs : 0}%`,
    backgroundColor: colors.gait[phase.gait] ?? colors.secondaryText,
  };
  const formatSeconds = change => t('programs.review.durationChange', { change });
  const name = <AppText variant="bodyStrong">{getPhaseName(t, phase.phaseId)}</AppText>;
  const duration = {
    value: formatElapsedTime(phase.durationS),
    change: formatChange(phase.durationChangeS, formatSeconds),
  };

  if (phase.avgSpeedMs === null) {
    return (
      <Row gap="md" style={styles.row}>
        <Column isFlexible>{name}</Column>
        <ComparedMetric align="flex-end" {...duration} />
      </Row>
    );
  }
  return (
    <Column gap="sm" style={styles.row}>
      {name}
      <View aria-hidden style={styles.bar}>
        <View style={[styles.bar, fill]} />
      </View>
      <Row gap="sm" align="flex-start">
        <ComparedMetric isFlexible label={t('programs.review.time')} {...duration} />
        <ComparedMetric
          isFlexible
          label={t('programs.review.speed')}
          value={formatSpeed(phase.avgSpeedMs)}
          change={formatChange(phase.speedChangeMs, formatSpeed)}
        />
        <ComparedMetric
          isFlexible
          label={t('programs.review.variation')}
          value={t('programs.review.variationValue', { speed: formatSpeed(phase.speedStdDev) })}
          change={formatChange(phase.speedStdDevChange, formatSpeed)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.mutedSurface },
}));

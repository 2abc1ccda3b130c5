import checkIcon from '@iconify-icons/mdi/check-circle';
import { useTranslation } from 'react-i18next';

import { getProgramTitle } from '../../classPrograms/cueTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Metric } from '../Metric';
import { Column, Row } from '../Stack';
import { formatChange } from './formatChange';
import { PhaseReviewRow } from './PhaseReviewRow';

export function RunReviewCard({ review, runNumber, comparisonStatus }) {
  const { t } = useTranslation();
  const { formatShortDate, formatSpeed } = useFormatters();
  const styles = useStyles();
  const { classProgramId, cueMode, isCompleted, phases, previous, toltRangeMs } = review;
  const maxSpeedMs = Math.max(...phases.map(phase => phase.avgSpeedMs ?? 0));
  const hasSpeeds = phases.some(phase => phase.avgSpeedMs !== null);
  const rangeChange = formatChange(review.toltRangeChangeMs, formatSpeed);
  const subtitleParts = [
    runNumber && t('programs.review.runNumber', { number: runNumber }),
    t(`programs.cueModes.${cueMode}`),
  ];

  function getComparisonNote() {
    if (previous?.localDate) {
      const date = formatShortDate(previous.localDate);
      return t('programs.review.comparedWithDate', { classProgramId, date });
    }
    if (previous) {
      return t('programs.review.comparedWithRun');
    }
    return {
      loaded: t('programs.review.noComparison', { classProgramId }),
      unavailable: t('programs.review.comparisonUnavailable'),
    }[comparisonStatus];
  }

  const notes = [
    getComparisonNote(),
    t(hasSpeeds ? 'programs.review.disclaimer' : 'programs.review.noSpeeds'),
  ];

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <AppText variant="heading">{getProgramTitle(t, classProgramId)}</AppText>
          <AppText variant="secondary">{subtitleParts.filter(Boolean).join(' · ')}</AppText>
        </Column>
        <Row gap="xs" style={styles.pill}>
          {isCompleted ? <Icon icon={checkIcon} size={16} color="success" /> : null}
          <AppText variant="control" color={isCompleted ? 'success' : 'secondaryText'}>
            {t(isCompleted ? 'programs.review.completed' : 'programs.review.incomplete')}
          </AppText>
        </Row>
      </Row>
      {toltRangeMs === null ? null : (
        <Column style={styles.range}>
          <Metric
            size="hero"
            label={t('programs.review.toltRange')}
            value={formatSpeed(toltRangeMs)}
            unit={t('common.units.kmh')}
          />
          {rangeChange ? (
            <AppText variant="control" color="accentText">
              {t('programs.review.rangeChange', { change: rangeChange })}
            </AppText>
          ) : null}
        </Column>
      )}
      {phases.map((phase, index) => (
        <PhaseReviewRow key={index} phase={phase} maxSpeedMs={maxSpeedMs} />
      ))}
      <AppText variant="secondary">{notes.filter(Boolean).join(' ')}</AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.mutedSurface,
  },
  range: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.accentTint },
}));

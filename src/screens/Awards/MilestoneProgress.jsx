import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { toDisplayValue } from '../../components/awards/awardMetrics';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';

/** How far the rider has come toward a `LockedMilestone`. */
export function MilestoneProgress({ label, milestone: { metric, progress, threshold } }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="secondary">{label}</AppText>
        </Column>
        <AppText variant="control">
          {t('awards.progress', {
            context: metric,
            value: toDisplayValue(metric, progress),
            threshold: toDisplayValue(metric, threshold),
          })}
        </AppText>
      </Row>
      <ProgressBar fraction={progress / threshold} label={label} />
    </Column>
  );
}

import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { useTranslation } from 'react-i18next';

import { TRAIT_GROUPS } from '../../data/merits/traits';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Metric } from '../Metric';
import { Column, Row } from '../Stack';

const MISSING_TOTAL = '–';

/** The three totals of an assessment, each of which can be missing. */
export function AssessmentTotalsCard({ assessment, onPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatShortDate } = useFormatters();
  const formatTotal = total => (total ? formatNumber(total, 2) : MISSING_TOTAL);
  return (
    <Card variant="inverse" onPress={onPress}>
      <Row>
        <Column isFlexible>
          <AppText variant="label" color="onFillSecondary">
            {[assessment.event, formatShortDate(assessment.date)].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        {onPress ? <Icon icon={chevronRightIcon} size={20} color="onFillSecondary" /> : null}
      </Row>
      <Row align="flex-end" justify="space-between" gap="md" isWrapping>
        <Metric
          isOnFill
          size="hero"
          label={t('merits.total')}
          value={formatTotal(assessment.total)}
        />
        {TRAIT_GROUPS.map(({ name, totalField }) => (
          <Metric
            key={name}
            isOnFill
            label={t(`merits.groups.${name}`)}
            value={formatTotal(assessment[totalField])}
          />
        ))}
      </Row>
    </Card>
  );
}

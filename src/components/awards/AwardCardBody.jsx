import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { formatAwardDescription, formatAwardTitle } from './awardMetrics';
import { Medal } from './Medal';

/** An `AwardSummary` on a dark panel, under its tier or another `overline`. */
export function AwardCardBody({ award, overline, onPress }) {
  const { t } = useTranslation();
  return (
    <Card variant="inverse" {...(onPress && { onPress })}>
      <Row gap="lg">
        <Medal milestone={award} size={72} />
        <Column isFlexible>
          <AppText variant="label" color="onFillSecondary">
            {overline ?? t(`awards.tiers.${award.tier}`)}
          </AppText>
          <AppText variant="heading" color="onFill">
            {formatAwardTitle(t, award)}
          </AppText>
          <AppText variant="secondary" color="onFillSecondary">
            {formatAwardDescription(t, award)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

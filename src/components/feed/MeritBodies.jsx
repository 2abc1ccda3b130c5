import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { AssessmentTotalsCard } from '../horses/AssessmentTotalsCard';
import { Metric } from '../Metric';
import { Column, Row } from '../Stack';

export function ResultBody({ item: { horse, result } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { discipline, event, round, score } = result;
  return (
    <Card
      variant="inverse"
      onPress={() => navigation.push('ResultHistory', { horseId: horse.id, discipline })}
    >
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="label" color="onFillSecondary">
            {[discipline, t(`merits.rounds.${round}`)].join(' · ')}
          </AppText>
          <AppText variant="subheading" color="onFill">
            {event}
          </AppText>
        </Column>
        <Metric isOnFill size="hero" value={formatNumber(score, 2)} />
      </Row>
    </Card>
  );
}

export function AssessmentBody({ item: { horse, assessment } }) {
  const navigation = useNavigation();
  const params = { horseId: horse.id, assessmentId: assessment.id };
  return (
    <AssessmentTotalsCard
      assessment={assessment}
      onPress={() => navigation.push('AssessmentDetail', params)}
    />
  );
}

import trendDownIcon from '@iconify-icons/mdi/trending-down';
import trendFlatIcon from '@iconify-icons/mdi/trending-neutral';
import trendUpIcon from '@iconify-icons/mdi/trending-up';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LineChart } from '../charts/LineChart';
import { Icon } from '../Icon';
import { Metric } from '../Metric';
import { Column, Row } from '../Stack';

const TRENDS_BY_SIGN = {
  1: { name: 'up', icon: trendUpIcon, color: 'success' },
  0: { name: 'flat', icon: trendFlatIcon, color: 'secondaryText' },
  [-1]: { name: 'down', icon: trendDownIcon, color: 'secondaryText' },
};

function ScoreTrend({ scoreChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { name, icon, color } = TRENDS_BY_SIGN[Math.sign(scoreChange)];
  return (
    <Row gap="sm">
      <Icon icon={icon} size={20} color={color} />
      <Column isFlexible>
        <AppText variant="control" color={color}>
          {t(`merits.trends.${name}`, { change: formatNumber(Math.abs(scoreChange), 2) })}
        </AppText>
      </Column>
    </Row>
  );
}

/** The best score and the trend of one entry of `summarizeDisciplines`. */
export function DisciplineCard({ summary, chartHeight, onPress }) {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate } = useFormatters();
  const { discipline, results, scores, bestScore, scoreChange } = summary;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {discipline}
          </AppText>
          <AppText variant="secondary">
            {t('merits.startSummary', {
              count: results.length,
              date: formatRelativeDate(results[0].date),
            })}
          </AppText>
        </Column>
        <Metric label={t('merits.bestScore')} value={formatNumber(bestScore, 2)} />
      </Row>
      {scoreChange === null ? null : (
        <>
          <LineChart label={t('merits.scoreChart')} values={scores} height={chartHeight} />
          <ScoreTrend scoreChange={scoreChange} />
        </>
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Metric } from '../Metric';
import { useRecorderState } from './useRecorderState';

export function RideDistanceMetric({ style }) {
  const { t } = useTranslation();
  const { formatKilometres } = useFormatters();
  const distanceM = useRecorderState(state => state.distanceM);
  return (
    <Metric
      size="hero"
      label={t('record.distance')}
      value={formatKilometres(distanceM, 2)}
      unit={t('common.units.km')}
      style={style}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/charts/BarChart';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartCard } from './ChartCard';
import { splitPeriod } from './periods';
import { sumPeriod } from './progressTotals';
import { usePeriodLabels } from './usePeriodLabels';

const BAR_UNITS = { week: 'day', month: 'week', year: 'month' };

/** Requires a distance above zero in `period`. */
export function DistanceCard({ days, period }) {
  const { t } = useTranslation();
  const { formatKilometres } = useFormatters();
  const { formatAxisLabel, formatPeriod } = usePeriodLabels();
  const [selectedKey, setSelectedKey] = useState(null);
  const title = t('progress.measures.distanceM');

  const bars = splitPeriod(period, BAR_UNITS[period.unit]).map(part => {
    const { distanceM } = sumPeriod(days, part);
    return {
      key: part.firstDate,
      value: distanceM,
      label: formatAxisLabel(part),
      description: `${formatPeriod(part)} · ${formatKilometres(distanceM)} ${t('common.units.km')}`,
    };
  });
  const selectedBar =
    bars.find(bar => bar.key === selectedKey) ?? bars.filter(bar => bar.value > 0).at(-1);

  return (
    <ChartCard title={title} detail={selectedBar.description}>
      <BarChart label={title} bars={bars} selectedKey={selectedBar.key} onSelect={setSelectedKey} />
    </ChartCard>
  );
}

import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { Metric } from '../Metric';
import { Row } from '../Stack';
import { formatDurationMetric } from './formatDurationMetric';

/** Distance, time and mean speed as `{label, value}`. A session without distance has only its time. */
export function useSessionFigures({ distanceM, durationS, source }) {
  const { t } = useTranslation();
  const { formatElapsedTime, formatKilometres, formatSpeed } = useFormatters();
  const { value, unit } = formatDurationMetric(durationS);
  const timeFigure =
    source === 'manual'
      ? { label: t('sessions.figures.duration', { unit: t(`common.units.${unit}`) }), value }
      : { label: t('sessions.figures.time'), value: formatElapsedTime(durationS) };
  if (distanceM === 0) {
    return [timeFigure];
  }
  return [
    {
      label: t('sessions.figures.distance'),
      value: formatKilometres(distanceM, distanceM < 1000 ? 2 : 1),
    },
    timeFigure,
    { label: t('sessions.figures.meanSpeed'), value: formatSpeed(distanceM / durationS) },
  ];
}

export function SessionFigures({ session, size = 'card' }) {
  const styles = useStyles();
  const figures = useSessionFigures(session);
  return (
    <Row isWrapping align="flex-end" style={styles.row}>
      {figures.map(({ label, value }) => (
        <Metric key={label} size={size} label={label} value={value} style={styles.figure} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { columnGap: spacing.sm, rowGap: spacing.xs },
  figure: { flexGrow: 1 },
}));

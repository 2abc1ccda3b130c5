import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { Metric } from '../Metric';
import { Row } from '../Stack';

/** Distance, time and mean speed as `{label, value}`. A session without distance has only its time. */
export function useSessionFigures({ distanceM, durationS, source }) {
  const { t } = useTranslation();
  const { formatElapsedTime, formatKilometres, formatSpeed } = useFormatters();
  const isManual = source === 'manual';
  const hasDistance = distanceM > 0;
  const figures = [
    hasDistance && ['distance', formatKilometres(distanceM, distanceM < 1000 ? 2 : 1)],
    isManual ? ['minutes', Math.round(durationS / 60)] : ['time', formatElapsedTime(durationS)],
    hasDistance && ['meanSpeed', formatSpeed(distanceM / durationS)],
  ].filter(Boolean);
  return figures.map(([name, value]) => ({ label: t(`sessions.figures.${name}`), value }));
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

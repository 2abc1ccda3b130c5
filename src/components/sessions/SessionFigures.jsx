import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { Metric } from '../Metric';
import { Row } from '../Stack';

/** Distance, time and mean speed. A session without distance shows only its time. */
export function SessionFigures({ session: { distanceM, durationS, source }, size = 'card' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatElapsedTime, formatKilometres, formatSpeed } = useFormatters();
  const isManual = source === 'manual';
  const hasDistance = distanceM > 0;
  const figures = [
    hasDistance && ['distance', formatKilometres(distanceM, distanceM < 1000 ? 2 : 1)],
    isManual ? ['minutes', Math.round(durationS / 60)] : ['time', formatElapsedTime(durationS)],
    hasDistance && ['meanSpeed', formatSpeed(distanceM / durationS)],
  ].filter(Boolean);
  return (
    <Row isWrapping align="flex-end" style={styles.row}>
      {figures.map(([name, value]) => (
        <Metric
          key={name}
          size={size}
          label={t(`sessions.figures.${name}`)}
          value={value}
          style={styles.figure}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { columnGap: spacing.sm, rowGap: spacing.xs },
  figure: { flexGrow: 1 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { TickButton } from './TickButton';
import { useStartActions } from './useStartActions';

/** The figures of the session that completed the item, or else what is planned. */
function formatItemDetails({ session, type, durationMin, assigneeName }, { t, formatters }) {
  const typeName = t(`common.sessionTypes.${type}`);
  if (session) {
    const distance = `${formatters.formatKilometres(session.distanceM)} ${t('common.units.km')}`;
    const duration = formatters.formatDuration(session.durationS);
    return `${session.distanceM > 0 ? distance : typeName} · ${duration}`;
  }
  const firstName = assigneeName?.split(' ')[0];
  return [typeName, t('plan.minutes', { durationMin }), firstName].filter(Boolean).join(' · ');
}

/**
 * A planned session with its tick. On its day it has the button that starts it.
 * `Handle` wraps only the title, so that a long press on a button never starts a drag.
 */
export function PlanItemCard({ item, today, canTick, Handle = View, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const [startAction] = useStartActions(item, today);
  const details = formatItemDetails(item, { t, formatters });
  const Summary = onPress ? Touchable : View;
  return (
    <Card
      variant={item.isDone ? 'muted' : 'surface'}
      style={[styles.card, item.isDone && styles.doneCard]}
    >
      <Row align="stretch">
        <Handle style={styles.handle}>
          <Summary
            accessible
            aria-label={`${item.title}, ${formatters.formatLongDate(item.date)}, ${details}`}
            {...(onPress && { onPress })}
            style={styles.summary}
          >
            <View style={[styles.marker, item.isDone && styles.doneMarker]} />
            <Column isFlexible>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {item.title}
              </AppText>
              <AppText variant="secondary">{details}</AppText>
            </Column>
          </Summary>
        </Handle>
        <TickButton item={item} canTick={canTick} />
      </Row>
      {startAction && item.date === today ? <Button {...startAction} style={styles.start} /> : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, scheme, spacing }) => ({
  card: { gap: 0, padding: 0, borderRadius: radii.md, borderWidth: 1, borderColor: colors.border },
  // The dark theme's muted surface is lighter than its surface, and would draw the eye.
  doneCard: { backgroundColor: scheme === 'dark' ? colors.background : colors.mutedSurface },
  handle: { flex: 1 },
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  marker: { width: 5, borderRadius: radii.pill, backgroundColor: colors.accentText },
  doneMarker: { backgroundColor: colors.sectionTitle, opacity: 0.4 },
  start: { marginHorizontal: 14, marginBottom: 14 },
}));

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatters } from '../../i18n/useFormatters';
import { calculateGaitShares } from '../../recording/gaitRuns';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { GaitBar } from '../GaitBar';
import { Icon } from '../Icon';
import { Metric } from '../Metric';
import { PickedPhoto } from '../photos/PickedPhoto';
import { formatDurationMetric } from '../sessions/formatDurationMetric';
import { GaitLegend } from '../sessions/GaitLegend';
import { hasRoutePreview, RoutePreview } from '../sessions/RoutePreview';
import { SESSION_TYPE_ICONS } from '../sessions/sessionIcons';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const MAX_THUMBNAIL_COUNT = 3;

function useMetrics({ distanceM, durationS, gaitRuns, source }) {
  const { t } = useTranslation();
  const { formatKilometres, formatSpeed } = useFormatters();
  const duration = formatDurationMetric(durationS);
  const toltShare = calculateGaitShares(gaitRuns).find(({ gait }) => gait === 'tolt')?.share;
  const rideMetric = toltShare
    ? ['common.gaits.tolt', Math.round(toltShare * 100), 'percent']
    : ['feed.metrics.meanSpeed', formatSpeed(distanceM / durationS), 'kmh'];
  return [
    distanceM > 0 && ['feed.metrics.distance', formatKilometres(distanceM), 'km'],
    ['feed.metrics.time', duration.value, duration.unit],
    distanceM > 0 && source === 'gps' && rideMetric,
  ]
    .filter(Boolean)
    .map(([labelKey, value, unit]) => ({
      label: t(labelKey),
      value,
      unit: t(`common.units.${unit}`),
    }));
}

/** Without a route above them, the metrics stand on a tinted panel with the session's icon. */
function SessionMetrics({ session, isOnPanel }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const metrics = useMetrics(session);
  const hasIcon = isOnPanel && !(isCompact && metrics.length > 2);
  return (
    <Row gap="sm" isWrapping style={isOnPanel ? styles.panel : null}>
      {metrics.map(metric => (
        <Metric key={metric.label} {...metric} style={styles.metric} />
      ))}
      {hasIcon ? (
        <Icon icon={SESSION_TYPE_ICONS[session.type]} size={40} color="accentText" />
      ) : null}
    </Row>
  );
}

function PhotoStrip({ photos }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;
  return (
    <Row gap="xs" align="stretch" style={styles.photoStrip}>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map(photo => (
        <View key={photo.id} style={styles.thumbnail}>
          <PickedPhoto photo={photo} isThumbnail style={StyleSheet.absoluteFill} />
        </View>
      ))}
      {hiddenCount > 0 ? (
        <View style={styles.photoCount}>
          <AppText variant="control" color="onFill">
            {t('feed.morePhotos', { count: hiddenCount })}
          </AppText>
        </View>
      ) : null}
    </Row>
  );
}

/** A ride or a logged session. All of it is one button, which opens the session. */
export function SessionBody({ session }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasRoute = hasRoutePreview(session);
  return (
    <Touchable
      onPress={() => navigation.push('SessionDetail', { sessionId: session.id })}
      style={styles.body}
    >
      {hasRoute ? <RoutePreview session={session} style={styles.route} /> : null}
      <View style={styles.details}>
        <SessionMetrics session={session} isOnPanel={!hasRoute} />
        {session.gaitRuns.length > 0 ? (
          <View style={styles.gaits}>
            <GaitBar gaitRuns={session.gaitRuns} />
            <GaitLegend gaitRuns={session.gaitRuns} />
          </View>
        ) : null}
        {session.notes ? <AppText numberOfLines={3}>{session.notes}</AppText> : null}
        {session.photos.length > 0 ? <PhotoStrip photos={session.photos} /> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // The route reaches the card's edges.
  body: { gap: spacing.md, marginHorizontal: -spacing.lg },
  route: { aspectRatio: 1.8 },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg },
  panel: { padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors.accentTint },
  metric: { flexGrow: 1 },
  gaits: { gap: spacing.sm },
  photoStrip: { aspectRatio: 3, borderRadius: radii.md, overflow: 'hidden' },
  thumbnail: { flex: 1, backgroundColor: colors.mutedSurface },
  photoCount: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.pictureShade,
  },
}));

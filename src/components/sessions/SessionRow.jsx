import photoIcon from '@iconify-icons/mdi/image-outline';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { capitalizeText } from '../../i18n/createFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { LoadingSkeleton, SkeletonBlock } from '../LoadingSkeleton';
import { Metric } from '../Metric';
import { Column, Row } from '../Stack';
import { formatDurationMetric } from './formatDurationMetric';
import { formatSessionTitle } from './formatSessionTitle';
import { hasRoutePreview, RoutePreview } from './RoutePreview';
import { SESSION_TYPE_ICONS, VISIBILITY_ICONS } from './sessionIcons';
import { SyncMark } from './SyncMark';

const THUMBNAIL_SIZE = 72;

function Thumbnail({ session }) {
  const styles = useStyles();
  if (hasRoutePreview(session)) {
    return <RoutePreview session={session} isThumbnail style={styles.thumbnail} />;
  }
  return (
    <View style={[styles.thumbnail, styles.iconTile]}>
      <Icon icon={SESSION_TYPE_ICONS[session.type]} size={34} color="accentText" />
    </View>
  );
}

/**
 * A diary entry that opens its session. With `isRiderShown`, for a horse's diary, it names the
 * rider instead of the horse.
 */
export const SessionRow = memo(function SessionRowView({
  session,
  isRiderShown = false,
  isNoteShown = false,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatKilometres, formatRelativeDate } = useFormatters();
  const duration = formatDurationMetric(session.durationS);
  const subtitle = [
    capitalizeText(formatRelativeDate(session.localDate)),
    isRiderShown && session.rider.displayName,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.push('SessionDetail', { sessionId: session.id })}
    >
      <Thumbnail session={session} />
      <Column isFlexible style={styles.details}>
        <Row gap="xs">
          <AppText variant="secondary" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
          {session.photos.length > 0 ? (
            <Icon icon={photoIcon} size={16} color="secondaryText" />
          ) : null}
          {session.visibility === 'private' ? (
            <Icon icon={VISIBILITY_ICONS.private} size={16} color="secondaryText" />
          ) : null}
        </Row>
        <AppText variant="subheading" numberOfLines={2}>
          {formatSessionTitle(t, isRiderShown ? { ...session, horse: null } : session)}
        </AppText>
        <Row gap="lg" isWrapping>
          {session.distanceM > 0 ? (
            <Metric
              size="row"
              value={formatKilometres(session.distanceM)}
              unit={t('common.units.km')}
            />
          ) : null}
          <Metric size="row" value={duration.value} unit={t(`common.units.${duration.unit}`)} />
        </Row>
        {isNoteShown && session.notes ? (
          <AppText variant="secondary" numberOfLines={3}>
            {session.notes}
          </AppText>
        ) : null}
        <SyncMark status={session.syncStatus} />
      </Column>
    </Card>
  );
});

export function SessionRowsSkeleton({ rowCount = 4 }) {
  return (
    <LoadingSkeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonBlock key={index} height={98} />
      ))}
    </LoadingSkeleton>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
  iconTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
  details: { gap: 2, paddingRight: spacing.xs },
  subtitle: { flex: 1 },
}));

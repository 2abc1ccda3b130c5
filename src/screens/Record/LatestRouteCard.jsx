import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import routeIcon from '@iconify-icons/mdi/map-marker-path';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ContourBackground } from '../../components/ContourBackground';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { hasRoutePreview, RoutePreview } from '../../components/sessions/RoutePreview';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useHorseSessions } from '../../data/sessions/hooks';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

/** The horse's latest recorded route, or bare contours. It never reads the phone's location. */
export function LatestRouteCard({ horseId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDuration, formatKilometres, formatRelativeDate } = useFormatters();
  const sessionsQuery = useHorseSessions(horseId);
  const session = sessionsQuery.data?.find(hasRoutePreview);

  if (!session) {
    return (
      <View style={[styles.card, styles.emptyCard]}>
        <ContourBackground />
        {sessionsQuery.isLoading ? null : (
          <Column gap="xs" align="center">
            <IconBadge icon={routeIcon} />
            <AppText variant="heading" align="center">
              {t('record.setup.firstRideTitle')}
            </AppText>
            <AppText variant="secondary" align="center">
              {t('record.setup.firstRideMessage')}
            </AppText>
          </Column>
        )}
      </View>
    );
  }
  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <RoutePreview session={session} style={styles.route} />
      <Row gap="sm" style={styles.caption}>
        <Column isFlexible>
          <AppText variant="caption">
            {t('record.setup.lastRide', { date: formatRelativeDate(session.startedAt) })}
          </AppText>
          <AppText variant="rowNumber">
            {t('record.totals', {
              time: formatDuration(session.durationS),
              distance: formatKilometres(session.distanceM),
            })}
          </AppText>
        </Column>
        <Icon icon={chevronRightIcon} size={20} color="secondaryText" />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexGrow: 1,
    minHeight: 150,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  emptyCard: { justifyContent: 'center', padding: spacing.lg },
  route: { flexGrow: 1, minHeight: 110 },
  caption: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
}));

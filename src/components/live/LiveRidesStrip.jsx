import liveIcon from '@iconify-icons/mdi/access-point';
import liveOffIcon from '@iconify-icons/mdi/access-point-off';
import alertIcon from '@iconify-icons/mdi/alert';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLiveShares } from '../../data/liveShares/hooks';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { UserAvatar } from '../Avatar';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

const STATE_ICONS = { live: liveIcon, silence: liveOffIcon, standstill: alertIcon };

function LiveRideCard({ share: { sessionId, rider, alert } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const state = alert ?? 'live';
  return (
    <Touchable
      style={[styles.card, styles[state]]}
      onPress={() => navigation.navigate('LiveView', { sessionId })}
    >
      <Column style={styles.ring}>
        <UserAvatar user={rider} />
      </Column>
      <Column isFlexible>
        <AppText variant="subheading" color="onFill" numberOfLines={1}>
          {rider.displayName}
        </AppText>
        <Row gap="xs">
          <Icon icon={STATE_ICONS[state]} size={16} color="onFill" />
          <AppText variant="secondary" color="onFill" style={styles.state}>
            {t(`live.strip.${state}`)}
          </AppText>
        </Row>
      </Column>
      <Icon icon={chevronRightIcon} color="onFill" />
    </Touchable>
  );
}

/** A card for each ride that is being shared with the user, or nothing. */
export function LiveRidesStrip() {
  const { data: shares } = useLiveShares();
  return shares?.length > 0 ? (
    <Column gap="sm">
      {shares.map(share => (
        <LiveRideCard key={share.sessionId} share={share} />
      ))}
    </Column>
  ) : null;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  live: { backgroundColor: colors.accent },
  silence: { backgroundColor: colors.inverseSurface },
  standstill: { backgroundColor: colors.dangerFill },
  ring: { borderWidth: 2, borderColor: colors.onFill, borderRadius: radii.pill },
  state: { flexShrink: 1 },
}));

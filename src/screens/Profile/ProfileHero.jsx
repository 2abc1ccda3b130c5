import stableIcon from '@iconify-icons/mdi/barn';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import editIcon from '@iconify-icons/mdi/pencil-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { UserAvatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { LANDSCAPE_AVATAR_SIZE, LandscapeCard } from '../../components/people/LandscapeCard';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const UNKNOWN_COUNT = '–';

function StableLink({ stable }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.stableLink}
      onPress={() => navigation.push('Stable', { stableId: stable?.id })}
    >
      <Icon icon={stableIcon} size={18} color="onFillSecondary" />
      <AppText variant="control" color="onFillSecondary" numberOfLines={2} style={styles.shrinking}>
        {stable ? `${stable.name} · ${stable.region}` : t('people.stables.find')}
      </AppText>
      <Icon icon={chevronRightIcon} size={18} color="onFillSecondary" />
    </Touchable>
  );
}

function CountLink({ count, labelKey, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const value = count === undefined ? UNKNOWN_COUNT : formatNumber(count);
  const label = t(labelKey, { count: count ?? 0 });
  return (
    <Touchable aria-label={`${value} ${label}`} style={styles.countLink} onPress={onPress}>
      <Row align="baseline" gap="xs">
        <AppText variant="cardNumber" color="onFill">
          {value}
        </AppText>
        <AppText variant="control" color="onFillSecondary">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

function EditButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundIconButton
      variant="overlay"
      icon={editIcon}
      label={t('people.profile.edit')}
      onPress={() => navigation.navigate('ProfileEdit')}
    />
  );
}

export function ProfileHero({ rider, isOwn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const followerBadge = rider.isFollower ? (
    <Row style={styles.badge}>
      <AppText variant="label" color="onFill">
        {t('people.profile.followsYou')}
      </AppText>
    </Row>
  ) : null;

  return (
    <LandscapeCard
      id={rider.id}
      avatar={<UserAvatar user={rider} size={LANDSCAPE_AVATAR_SIZE} />}
      title={rider.displayName}
      cornerControl={isOwn ? <EditButton /> : null}
    >
      {rider.stable || isOwn ? <StableLink stable={rider.stable} /> : null}
      <Row isWrapping style={styles.counts}>
        <CountLink
          count={rider.followerCount}
          labelKey="people.profile.followers"
          onPress={() => navigation.push('Followers', { userId: rider.id })}
        />
        <CountLink
          count={rider.followingCount}
          labelKey="people.profile.following"
          onPress={() => navigation.push('Following', { userId: rider.id })}
        />
        {followerBadge}
      </Row>
    </LandscapeCard>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  stableLink: {
    minHeight: sizes.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -spacing.xs,
    paddingVertical: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  counts: { columnGap: spacing.xl },
  countLink: { minHeight: sizes.target },
  badge: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.pictureOverlay,
  },
}));

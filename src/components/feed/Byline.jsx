import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { UserAvatar } from '../Avatar';
import { HorseAvatar } from '../horses/HorseAvatar';
import { getRiderName } from '../riders/getRiderName';
import { formatSessionTitle } from '../sessions/formatSessionTitle';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

function listSubtitleParts({ kind, publishedAt, author, session, post }, t, formatters) {
  const { formatRelativeDate, formatTime } = formatters;
  const formatMoment = time => `${formatRelativeDate(time)} ${formatTime(time)}`;
  if (session) {
    return [
      formatSessionTitle(t, { ...session, horse: null }),
      session.source === 'manual'
        ? formatRelativeDate(session.localDate)
        : formatMoment(session.startedAt),
      session.visibility === 'private' && t('sessions.visibility.private.name'),
    ];
  }
  return [
    t(`feed.kinds.${kind}`),
    // A horse's merit has a date but no time of day.
    author ? formatMoment(publishedAt) : formatRelativeDate(publishedAt),
    post?.isEdited && t('feed.edited'),
  ];
}

/** Whose item it is, what and when. It opens the rider's profile, or the horse's for a merit. */
export function Byline({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatters = useFormatters();
  // The card is memoized, and "i dag" must become "i går" after midnight.
  useToday();
  const { author, horse } = item;

  function openProfile() {
    if (author) {
      navigation.push('RiderProfile', { userId: author.id });
    } else {
      navigation.push('HorseProfile', { horseId: horse.id });
    }
  }

  return (
    <Touchable role="link" onPress={openProfile} style={styles.byline}>
      {author ? <UserAvatar user={author} /> : <HorseAvatar horse={horse} />}
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {author ? getRiderName(t, author) : horse.name}
        </AppText>
        <AppText variant="secondary">
          {listSubtitleParts(item, t, formatters).filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  byline: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { UserAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { getCategoryIcon } from '../../components/notifications/categoryIcons';
import { Column } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const AVATAR_SIZE = 48;

export function NotificationRow({ notification, isUnread, isDateShown, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { actor, body, category, createdAt, title } = notification;
  const icon = getCategoryIcon(category);
  const time = `${formatRelativeDate(createdAt)} ${formatTime(createdAt)}`;
  const label = [isUnread && t('notifications.unread'), title, body, time].filter(Boolean);

  return (
    <Card aria-label={label.join(', ')} style={styles.card} onPress={onPress}>
      {actor ? (
        <View>
          <UserAvatar user={actor} size={AVATAR_SIZE} />
          <View style={styles.categoryBadge}>
            <Icon icon={icon} size={12} color="onFill" />
          </View>
        </View>
      ) : (
        <IconBadge icon={icon} size={AVATAR_SIZE} />
      )}
      <Column isFlexible style={styles.texts}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
        {body ? (
          <AppText variant="secondary" numberOfLines={3}>
            {body}
          </AppText>
        ) : null}
        <AppText variant="caption" color={isUnread ? 'accentText' : 'secondaryText'}>
          {isDateShown ? time : formatTime(createdAt)}
        </AppText>
      </Column>
      {isUnread ? <View style={styles.unreadMark} /> : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { gap: 2, marginLeft: 2 },
  categoryBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  unreadMark: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
}));

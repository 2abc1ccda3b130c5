import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLikers } from '../../data/engagement/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { UserAvatar } from '../Avatar';
import { Icon } from '../Icon';
import { getRiderName } from '../riders/getRiderName';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

const MAX_AVATAR_COUNT = 3;

/** The latest likers, which open the whole list. */
export function LikersLink({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useUserRuntime();
  const likers = useLikers(item.id).data ?? [];
  if (likers.length === 0) {
    return null;
  }
  const name =
    item.isLiked || likers[0].id === userId ? t('people.you') : getRiderName(t, likers[0]);
  const count = Math.max(item.likeCount, likers.length) - 1;
  return (
    <Touchable
      onPress={() => navigation.push('FeedLikers', { itemId: item.id })}
      style={styles.link}
    >
      <Row>
        {likers.slice(0, MAX_AVATAR_COUNT).map(liker => (
          <View key={liker.id} style={styles.avatar}>
            <UserAvatar user={liker} size={30} />
          </View>
        ))}
      </Row>
      <Column isFlexible>
        <AppText variant="secondary">
          {t(count > 0 ? 'feed.likes.bySeveral' : 'feed.likes.byOne', { name, count })}
        </AppText>
      </Column>
      <Icon icon={chevronRightIcon} size={20} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  link: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    marginRight: -spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.surface,
  },
}));

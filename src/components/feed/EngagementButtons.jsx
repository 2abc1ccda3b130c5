import commentIcon from '@iconify-icons/mdi/comment-outline';
import likedIcon from '@iconify-icons/mdi/heart';
import likeIcon from '@iconify-icons/mdi/heart-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useLike } from '../../data/engagement/hooks';
import { useServices } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useToast } from '../overlays/Toast';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

const PULSE_SCALE = 1.3;
const PULSE_TIMING = { duration: 120 };

function CountButton({ labelGroup, count, children, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(`feed.${labelGroup}.${count > 0 ? 'actionWithCount' : 'action'}`, { count })}
      style={styles.button}
      {...props}
    >
      {children}
      {count > 0 ? (
        <AppText variant="control" color="secondaryText">
          {count}
        </AppText>
      ) : null}
    </Touchable>
  );
}

function LikeButton({ item }) {
  const { vibration } = useServices();
  const { showErrorToast } = useToast();
  const { isLiked, likeCount, toggleLike } = useLike(item, { onError: showErrorToast });
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    toggleLike();
    vibration.playHaptic('selection');
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
  }

  return (
    <CountButton
      role="checkbox"
      aria-checked={isLiked}
      labelGroup="likes"
      count={likeCount}
      onPress={handlePress}
    >
      <Animated.View style={pulse}>
        <Icon
          icon={isLiked ? likedIcon : likeIcon}
          color={isLiked ? 'accentText' : 'secondaryText'}
        />
      </Animated.View>
    </CountButton>
  );
}

/** Like and comment. Without `onComment`, commenting opens the item's screen. */
export function EngagementButtons({ item, onComment }) {
  const navigation = useNavigation();
  const openComments = () => navigation.push('FeedItem', { itemId: item.id, anchor: 'comments' });
  return (
    <Row gap="md">
      <LikeButton item={item} />
      <CountButton
        labelGroup="comments"
        count={item.commentCount}
        onPress={onComment ?? openComments}
      >
        <Icon icon={commentIcon} size={22} color="secondaryText" />
      </CountButton>
    </Row>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  button: {
    minWidth: 52,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
